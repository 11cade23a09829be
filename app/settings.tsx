import { useTranslation } from 'react-i18next';

import { DataSection } from '@/components/settings/DataSection';
import { MeasurementDefaults } from '@/components/settings/MeasurementDefaults';
import { SubscriptionRow } from '@/components/settings/SubscriptionRow';
import { UnitsSection } from '@/components/settings/UnitsSection';
import { NavBar, QueryScreen, Screen, SplitView } from '@/components/ui';
import { useSettings } from '@/hooks/useSettings';

export default function SettingsRoute() {
  const { t } = useTranslation();
  const header = <NavBar title={t('common.settings')} />;

  return (
    <QueryScreen query={useSettings()} header={header}>
      {(settings) => (
        <Screen width="wide" header={header}>
          <SubscriptionRow />
          <SplitView
            start={<MeasurementDefaults settings={settings} />}
            end={
              <>
                <UnitsSection units={settings.units} />
                <DataSection />
              </>
            }
          />
        </Screen>
      )}
    </QueryScreen>
  );
}

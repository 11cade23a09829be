import Volume2 from 'lucide-react-native/icons/volume-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FreqWeightingControl, TimeWeightingControl } from '@/components/setup/WeightingControls';
import { Card, ListGroup, ListRow, Section } from '@/components/ui';
import type { Settings } from '@/core/records';
import { usePremiumGate } from '@/hooks/usePremiumGate';
import { useUpdateSettings } from '@/hooks/useSettings';
import { formatNominalLevel } from '@/lib/calibration/calibration-forms';

import { BackgroundAudioRow } from './BackgroundAudioRow';
import { CalibratorSheet } from './CalibratorSheet';

export function MeasurementDefaults({ settings }: { settings: Settings }) {
  const { t } = useTranslation();
  const { isAllowed } = usePremiumGate();
  const { mutate: updateSettings } = useUpdateSettings();
  const [isCalibratorOpen, setIsCalibratorOpen] = useState(false);
  const freqWeighting = settings.defaultFreqWeighting;

  return (
    <Section title={t('settings.defaults.title')} footnote={t('settings.defaults.footnote')}>
      <Card>
        <FreqWeightingControl
          // Setup also starts from A after a lapse. The stored choice returns with a renewal.
          value={isAllowed({ type: 'useWeighting', freqWeighting }) ? freqWeighting : 'A'}
          onChange={(defaultFreqWeighting) => updateSettings({ defaultFreqWeighting })}
        />
        <TimeWeightingControl
          value={settings.defaultTimeWeighting}
          onChange={(defaultTimeWeighting) => updateSettings({ defaultTimeWeighting })}
        />
      </Card>
      <ListGroup>
        <ListRow
          icon={Volume2}
          title={t('settings.calibrator.title')}
          subtitle={settings.calibratorModel}
          value={t('calibration.decibels', {
            value: formatNominalLevel(settings.calibratorLevelDb),
          })}
          onPress={() => setIsCalibratorOpen(true)}
        />
        <BackgroundAudioRow isEnabled={settings.isBackgroundAudioEnabled} />
      </ListGroup>
      {isCalibratorOpen && (
        <CalibratorSheet settings={settings} onClose={() => setIsCalibratorOpen(false)} />
      )}
    </Section>
  );
}

import { useTranslation } from 'react-i18next';

import { LiveLayout } from '@/components/live/LiveLayout';
import { goBack, NavBar, Screen } from '@/components/ui';
import { useLiveExit } from '@/hooks/useLiveExit';
import { useRecorderState } from '@/hooks/useRecorder';
import { ThemeProvider } from '@/providers/ThemeProvider';

export default function LiveRoute() {
  const { t } = useTranslation();
  const measurement = useRecorderState((state) => state.measurement);
  useLiveExit(goBack);

  return (
    <ThemeProvider scheme="dark">
      <Screen
        width="wide"
        isScrollable={false}
        hasBanner={false}
        header={
          <NavBar title={measurement?.name} leading="minimize" leadingLabel={t('live.minimize')} />
        }
      >
        {measurement && <LiveLayout measurement={measurement} />}
      </Screen>
    </ThemeProvider>
  );
}

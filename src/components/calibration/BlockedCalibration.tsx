import { router } from 'expo-router';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, NavBar, Screen } from '@/components/ui';

export function BlockedCalibration() {
  const { t } = useTranslation();
  return (
    <Screen header={<NavBar title={t('calibration.title')} />}>
      <EmptyState
        icon={AudioLines}
        title={t('calibration.blocked.title')}
        message={t('calibration.blocked.message')}
      >
        <Button label={t('calibration.blocked.action')} onPress={() => router.navigate('/live')} />
      </EmptyState>
    </Screen>
  );
}

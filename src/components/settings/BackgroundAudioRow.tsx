import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/ui';
import { useUpdateSettings } from '@/hooks/useSettings';

export function BackgroundAudioRow({ isEnabled }: { isEnabled: boolean }) {
  const { t } = useTranslation();
  const { mutate: updateSettings } = useUpdateSettings();
  return (
    <SwitchRow
      icon={Smartphone}
      title={t('setup.checks.background')}
      subtitle={t(`setup.checks.${isEnabled ? 'backgroundOn' : 'backgroundOff'}`)}
      isOn={isEnabled}
      onChange={(isBackgroundAudioEnabled) => updateSettings({ isBackgroundAudioEnabled })}
    />
  );
}

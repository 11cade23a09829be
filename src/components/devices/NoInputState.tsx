import MicOff from 'lucide-react-native/icons/mic-off';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';

export function NoInputState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={MicOff}
      tone="neutral"
      title={t('devices.noInput.title')}
      message={t('devices.noInput.message')}
    />
  );
}

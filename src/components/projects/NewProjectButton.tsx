import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { usePremiumGate } from '@/hooks/usePremiumGate';

interface NewProjectButtonProps {
  projectCount: number;
  variant: 'primary' | 'floating';
}

export function NewProjectButton({ projectCount, variant }: NewProjectButtonProps) {
  const { t } = useTranslation();
  const { isAllowed, runGated } = usePremiumGate();
  const action = { type: 'createProject', projectCount } as const;
  return (
    <Button
      variant={variant}
      icon={Plus}
      label={t('projects.newProject')}
      isLocked={!isAllowed(action)}
      onPress={() => runGated(action, () => router.navigate('/projects/new'))}
    />
  );
}

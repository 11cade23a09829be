import type { ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, goBack, Screen } from '@/components/ui';

/** Replaces a route that threw while rendering. The other routes and the recorder keep running. */
export function ScreenErrorBoundary({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <Screen hasBanner={false}>
      <EmptyState
        icon={CircleAlert}
        tone="danger"
        title={t('common.errors.crashTitle')}
        message={t('common.errors.crash')}
      >
        <Button icon={RotateCw} label={t('common.retry')} onPress={retry} />
        <Button variant="link" label={t('common.back')} onPress={goBack} />
      </EmptyState>
    </Screen>
  );
}

import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsShort } from '@/hooks/useIsShort';
import { getErrorMessage } from '@/lib/errors';
import { spacing, type Tone } from '@/theme';

import { Button } from './Button';
import { IconBadge, type IconComponent } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: IconComponent;
  tone?: Tone;
  /** Replaces icon. */
  illustration?: ReactNode;
  /** The way forward: one or two Buttons. */
  children?: ReactNode;
}

/** Centres itself in the free space. Also serves denied and locked states. */
export function EmptyState({
  title,
  message,
  icon,
  tone = 'accent',
  illustration,
  children,
}: EmptyStateProps) {
  const isShort = useIsShort();
  const picture = illustration ?? (icon && <IconBadge icon={icon} tone={tone} size={64} />);
  return (
    <Column align="center" justify="center" gap="xl" style={styles.container}>
      {!isShort && picture}
      <Column gap="sm" style={styles.text}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="textMuted" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {children ? (
        <Column gap="xs" style={styles.actions}>
          {children}
        </Column>
      ) : null}
    </Column>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): unknown }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CircleAlert}
      tone="danger"
      title={t('common.errors.loadTitle')}
      message={getErrorMessage(error, t('common.errors.load'))}
    >
      <Button variant="secondary" icon={RotateCw} label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

export function NotFoundState({ title }: { title?: string }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={title ?? t('common.notFound.page')}
      message={t(title ? 'common.notFound.deleted' : 'common.notFound.outdatedLink')}
    >
      <Button label={t('common.goToProjects')} onPress={() => router.dismissTo('/')} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingHorizontal: spacing.sm, paddingVertical: spacing.xxl },
  text: { maxWidth: 300 },
  actions: { minWidth: 170, maxWidth: '100%' },
});

import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton, PageHeader } from '@/components/ui';
import { spacing } from '@/theme';

/** The header of a tab: the app's name, the tab's title and the way to Settings. */
export function TabHeader({ title }: { title: string }) {
  const { t } = useTranslation();
  return (
    <PageHeader
      eyebrow={t('common.appName')}
      title={title}
      style={styles.header}
      trailing={
        <IconButton
          variant="outlined"
          icon={Settings}
          label={t('common.settings')}
          onPress={() => router.navigate('/settings')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: spacing.xl, paddingRight: spacing.lg, paddingVertical: spacing.md },
});

import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';

/** Reports records that failed validation; renders nothing when count is 0. */
export function UnreadableNotice({ count }: { count: number }) {
  const { t } = useTranslation();
  if (count === 0) return null;
  return (
    <Notice
      title={t('projects.unreadable.title', { count })}
      message={t('projects.unreadable.message', { count })}
    />
  );
}

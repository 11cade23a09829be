import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { formatBytes } from '@/core/format/bytes';
import { formatDuration } from '@/core/format/durations';
import type { StorageCheck } from '@/lib/recording/storage-check';

/** Renders nothing when there is enough storage. */
export function StorageWarning({ status, freeBytes, capacityS }: StorageCheck) {
  const { t } = useTranslation();
  if (status === 'ok') return null;
  const size = formatBytes(freeBytes);
  const duration = formatDuration(capacityS - (capacityS % 60));
  return <Notice message={t(`setup.checks.storage.${status}`, { size, duration })} />;
}

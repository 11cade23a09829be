import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Section } from '@/components/ui';
import { formatBytes } from '@/core/format/bytes';
import { useStorageUsage } from '@/hooks/useStoredData';

import { DeleteAllRow } from './DeleteAllRow';

export function DataSection() {
  const { t } = useTranslation();
  const { data: usage } = useStorageUsage();

  return (
    <Section title={t('settings.data.title')} footnote={t('settings.data.footnote')}>
      <ListGroup>
        <ListRow
          icon={HardDrive}
          title={t('settings.data.storage')}
          subtitle={
            usage?.freeBytes === undefined
              ? undefined
              : t('settings.data.free', { size: formatBytes(usage.freeBytes) })
          }
          value={usage && formatBytes(usage.usedBytes)}
        />
        <ListRow
          icon={ArchiveRestore}
          title={t('backup.restore.action')}
          onPress={() => router.navigate('/restore')}
        />
        <DeleteAllRow />
      </ListGroup>
    </Section>
  );
}

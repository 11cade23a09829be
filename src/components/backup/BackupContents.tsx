import Activity from 'lucide-react-native/icons/activity';
import Camera from 'lucide-react-native/icons/camera';
import Crosshair from 'lucide-react-native/icons/crosshair';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, PageHeader, Section } from '@/components/ui';
import { formatBytes } from '@/core/format/bytes';
import type { ProjectRecords } from '@/lib/backup/backup-format';

interface BackupContentsProps {
  records: ProjectRecords;
  sizeBytes: number;
  footnote: string;
}

export function BackupContents({ records, sizeBytes, footnote }: BackupContentsProps) {
  const { t } = useTranslation();
  const rows = [
    { key: 'measurements', icon: Activity, value: String(records.measurements.length) },
    { key: 'mediaItems', icon: Camera, value: String(records.mediaItems.length) },
    { key: 'calibrations', icon: Crosshair, value: String(records.calibrations.length) },
    { key: 'size', icon: HardDrive, value: formatBytes(sizeBytes) },
  ] as const;
  return (
    <>
      <PageHeader eyebrow={records.project.client} title={records.project.name} />
      <Section title={t('backup.contents.title')} footnote={footnote}>
        <ListGroup>
          {rows.map(({ key, icon, value }) => (
            <ListRow key={key} icon={icon} title={t(`backup.contents.${key}`)} value={value} />
          ))}
        </ListGroup>
      </Section>
    </>
  );
}

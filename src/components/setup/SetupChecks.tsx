import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MicrophoneChecks } from '@/components/devices/MicrophoneChecks';
import { BackgroundAudioRow } from '@/components/settings/BackgroundAudioRow';
import { Button, ListGroup, ListRow, Section } from '@/components/ui';
import { formatBytes } from '@/core/format/bytes';
import type { MicrophoneConnection } from '@/hooks/useConnectedMicrophone';
import { type Permission, usePermission } from '@/hooks/usePermission';
import { useSettings } from '@/hooks/useSettings';
import type { StorageCheck } from '@/lib/recording/storage-check';

const PASSED = { icon: Check, tone: 'success' } as const;
const WARNING = { icon: TriangleAlert, tone: 'warning' } as const;

interface SetupChecksProps {
  connection: MicrophoneConnection;
  /** A failed check is left to StorageWarning. */
  storage: StorageCheck | undefined;
}

export function SetupChecks({ connection, storage }: SetupChecksProps) {
  const { t } = useTranslation();
  const location = usePermission('locationSource');
  const camera = usePermission('camera');
  const { data: settings } = useSettings();
  const isMissing = ({ status }: Permission) => status !== undefined && status !== 'granted';

  return (
    <Section title={t('setup.checks.title')}>
      <ListGroup>
        <MicrophoneChecks connection={connection} />
        {location.status === 'granted' && (
          <ListRow
            {...PASSED}
            title={t('setup.checks.location.granted')}
            subtitle={t('setup.checks.location.grantedDetail')}
          />
        )}
        {isMissing(location) && <MissingPermissionRow kind="location" permission={location} />}
        {isMissing(camera) && <MissingPermissionRow kind="camera" permission={camera} />}
        {storage?.status === 'ok' && (
          <ListRow
            {...PASSED}
            title={t('setup.checks.storage.free', { size: formatBytes(storage.freeBytes) })}
            subtitle={t('setup.checks.storage.ok')}
          />
        )}
        {settings && <BackgroundAudioRow isEnabled={settings.isBackgroundAudioEnabled} />}
      </ListGroup>
    </Section>
  );
}

interface MissingPermissionRowProps {
  kind: 'location' | 'camera';
  permission: Permission;
}

function MissingPermissionRow({ kind, permission }: MissingPermissionRowProps) {
  const { t } = useTranslation();
  const isDenied = permission.status === 'denied';
  return (
    <ListRow
      {...WARNING}
      title={t(`setup.checks.${kind}.missing`)}
      subtitle={t(`setup.checks.${kind}.missingDetail`)}
      trailing={
        <Button
          variant="link"
          size="small"
          label={t(isDenied ? 'setup.checks.settings' : 'setup.checks.allow')}
          aria-label={t(`setup.checks.${kind}.allow`)}
          style={styles.link}
          onPress={isDenied ? permission.openSettings : permission.request}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ link: { justifyContent: 'flex-end' } });

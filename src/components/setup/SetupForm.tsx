import { zodResolver } from '@hookform/resolvers/zod';
import Play from 'lucide-react-native/icons/play';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, FormTextField, NavBar, Notice, Screen, SplitView } from '@/components/ui';
import { useConnectedMicrophone } from '@/hooks/useConnectedMicrophone';
import { useIsWide } from '@/hooks/useIsWide';
import { useStartMeasurement } from '@/hooks/useMeasurementSetup';
import { usePermission } from '@/hooks/usePermission';
import { useMeasurementInProgress } from '@/hooks/useRecorder';
import { getErrorMessage } from '@/lib/errors';
import type { SetupDefaults } from '@/lib/recording/setup-defaults';
import { getPlannedDurationS, setupFormSchema } from '@/lib/recording/setup-form';
import { checkStorage } from '@/lib/recording/storage-check';
import { useDependencies } from '@/providers/DependenciesProvider';

import { DurationFields } from './DurationFields';
import { OptionFields } from './OptionFields';
import { SetupChecks } from './SetupChecks';
import { StorageWarning } from './StorageWarning';
import { WeightingFields } from './WeightingFields';

interface SetupFormProps {
  projectId: string;
  defaults: SetupDefaults;
}

export function SetupForm({ projectId, defaults: { values, metadata, previous } }: SetupFormProps) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(setupFormSchema),
    defaultValues: values,
  });
  const plannedDurationS = getPlannedDurationS(useWatch({ control, name: 'duration' }));
  const freeBytes = useDependencies().dataFiles.getFreeBytes();
  const storage = freeBytes === undefined ? undefined : checkStorage(freeBytes, plannedDurationS);
  const isWide = useIsWide();
  const connection = useConnectedMicrophone(previous?.deviceId);
  const microphonePermission = usePermission('audioInput');
  const { startMeasurement, isStarting, error } = useStartMeasurement();
  const otherMeasurement = useMeasurementInProgress();

  const isDenied = microphonePermission.status === 'denied';
  const blockedReason = getBlockedReason();

  function getBlockedReason(): string | undefined {
    if (otherMeasurement && !isStarting) return t('setup.inProgress');
    if (isDenied || connection.canMeasure || connection.query.isPending) return undefined;
    if (connection.microphone) return t('setup.startFailures.offsetMissing');
    return t(connection.units.length > 1 ? 'setup.unitMissing' : 'setup.inputMissing');
  }

  const handleStart = handleSubmit((fields) => {
    const deviceId = connection.microphone?.device.id;
    if (deviceId) startMeasurement({ ...fields, projectId, deviceId, metadata });
  });

  const footer = (
    <>
      {blockedReason && <Notice message={blockedReason} />}
      {error && !blockedReason && <Notice tone="danger" message={getErrorMessage(error)} />}
      {storage && !blockedReason && <StorageWarning {...storage} />}
      <Button
        label={t('setup.start')}
        icon={Play}
        isBusy={isStarting}
        isDisabled={isDenied || !connection.canMeasure || blockedReason !== undefined}
        onPress={handleStart}
      />
    </>
  );

  return (
    <Screen width="wide" header={<NavBar title={t('setup.title')} />} footer={footer}>
      {isDenied && (
        <Notice
          tone="danger"
          title={t('setup.microphoneDenied.title')}
          message={t('setup.microphoneDenied.message')}
          action={{
            label: t('common.openSystemSettings'),
            onPress: microphonePermission.openSettings,
          }}
        />
      )}
      <SplitView
        start={
          <>
            <FormTextField
              control={control}
              name="name"
              label={t('setup.name')}
              hint={previous && t('setup.series')}
              selectTextOnFocus
              returnKeyType="done"
            />
            <WeightingFields control={control} />
            <DurationFields control={control} />
            {isWide && <OptionFields control={control} />}
          </>
        }
        end={
          <>
            <SetupChecks connection={connection} storage={storage} />
            {!isWide && <OptionFields control={control} />}
          </>
        }
      />
    </Screen>
  );
}

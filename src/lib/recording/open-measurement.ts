import { MIN_SAMPLE_RATE, PRE_ROLL_BLOCK_COUNT } from '@/core/dsp/level-meter';
import { BLOCK_DURATION_S } from '@/core/dsp/meter-block';
import { getMeasuringChain } from '@/core/microphones/device-status';
import type { Measurement, Tier } from '@/core/records';
import { t } from '@/i18n';
import type { Dependencies } from '@/lib/dependencies';
import { resolveMicrophone, saveCaptureFormat } from '@/lib/devices/connected-microphone';
import { readCurrentTier } from '@/lib/entitlement/current-tier';
import { type GatedAction, isActionAllowed } from '@/lib/entitlement/limits';
import { UserFacingError } from '@/lib/errors';
import type { AudioCapture, CaptureListener, CaptureStartFailure } from '@/services';

export type MeasurementRequest = Pick<
  Measurement,
  | 'projectId'
  | 'deviceId'
  | 'name'
  | 'freqWeighting'
  | 'timeWeighting'
  | 'plannedDurationS'
  | 'startDelayS'
  | 'limitDb'
  | 'metadata'
>;

export type StartFailure = CaptureStartFailure | 'offsetMissing' | 'premiumRequired';

export class MeasurementStartError extends UserFacingError {
  constructor(readonly failure: StartFailure) {
    super(t(`setup.startFailures.${failure}`));
  }
}

export interface OpenMeasurement {
  measurement: Measurement;
  capture: AudioCapture;
  levelOffsetDb: number;
  isBackgroundAudioEnabled: boolean;
}

/** Returns the first action of request that tier does not allow. */
export function findLockedAction(
  tier: Tier,
  { freqWeighting, plannedDurationS = 0, limitDb }: MeasurementRequest,
): GatedAction | undefined {
  const actions: GatedAction[] = [
    { type: 'useWeighting', freqWeighting },
    { type: 'measureFor', durationS: plannedDurationS },
  ];
  if (limitDb !== undefined) actions.push({ type: 'editAssessment' });
  return actions.find((action) => !isActionAllowed(tier, action));
}

/** Opens the capture and saves the measurement as running. A failure leaves neither behind. */
export async function openMeasurement(
  dependencies: Dependencies,
  request: MeasurementRequest,
  listener: CaptureListener,
): Promise<OpenMeasurement> {
  const { audioInput, records, clock, idGenerator, region } = dependencies;
  const project = await records.projects.get(request.projectId);
  const { isBackgroundAudioEnabled } = await records.settings.get();
  const tierAtStart = await readCurrentTier(dependencies);
  if (findLockedAction(tierAtStart, request)) throw new MeasurementStartError('premiumRequired');
  const microphone = await resolveMicrophone(dependencies, request.deviceId);
  if (!microphone) throw new MeasurementStartError('inputMismatch');
  if (microphone.isOffsetMissing) throw new MeasurementStartError('offsetMissing');

  const { input, device } = microphone;
  const backgroundNotification = isBackgroundAudioEnabled
    ? { title: t('live.notificationTitle', { name: request.name }), text: project.name }
    : undefined;
  const result = await audioInput.startCapture(
    { input, channelIndex: device.channelIndex, backgroundNotification },
    listener,
  );
  if (result.status === 'failed') throw new MeasurementStartError(result.failure);

  const { capture } = result;
  const leadInS = PRE_ROLL_BLOCK_COUNT * BLOCK_DURATION_S + (request.startDelayS ?? 0);
  const startedAt = new Date(clock.getNow().getTime() + leadInS * 1000).toISOString();
  try {
    if (capture.sampleRate < MIN_SAMPLE_RATE) throw new MeasurementStartError('sampleRateTooLow');
    await saveCaptureFormat(dependencies, device, capture);
    const { levelOffsetDb, ...deviceFields } = getMeasuringChain(microphone, capture);
    const measurement = await records.measurements.save({
      ...request,
      ...deviceFields,
      id: idGenerator.createId(),
      state: 'running',
      tierAtStart,
      startedAt,
      timeZone: region.getTimeZone(),
      spanS: 0,
      durationS: 0,
      overloadCount: 0,
      excludedRanges: [],
    });
    return { measurement, capture, levelOffsetDb, isBackgroundAudioEnabled };
  } catch (error) {
    await capture.stop();
    throw error;
  }
}

/** Adds the current position when a fix arrives, which can be after the measurement has ended. */
export async function saveStartPosition(
  { locationSource, records }: Pick<Dependencies, 'locationSource' | 'records'>,
  measurementId: string,
): Promise<void> {
  const location = await locationSource.getPosition();
  if (!location || !(await records.measurements.find(measurementId))) return;
  await records.measurements.update(measurementId, (stored) => ({ ...stored, location }));
}

import { useTranslation } from 'react-i18next';

import { DeviceClassBadge } from '@/components/levels';
import { Pill, Row } from '@/components/ui';
import type { DeviceClass } from '@/core/records';
import { useRecorderState } from '@/hooks/useRecorder';

import { PHASE_TONES } from './phase-tones';

interface StatusPillsProps {
  deviceClass: DeviceClass;
  isDense: boolean;
}

export function StatusPills({ deviceClass, isDense }: StatusPillsProps) {
  const { t } = useTranslation();
  const phase = useRecorderState((state) => state.phase);
  const overloadCount = useRecorderState(({ live }) => live?.overloadCount ?? 0);

  return (
    <Row isWrapping justify="space-between" gap="xs" aria-live="polite">
      <Row gap="xs">
        <Pill label={t(`live.phases.${phase}`)} tone={PHASE_TONES[phase]} isDense={isDense} />
        <DeviceClassBadge deviceClass={deviceClass} isDense={isDense} />
      </Row>
      {overloadCount > 0 ? (
        <Pill
          label={t('live.overload', { count: overloadCount })}
          tone="danger"
          isDense={isDense}
        />
      ) : (
        <Pill label={t('live.noOverload')} isDense={isDense} />
      )}
    </Row>
  );
}

import type { ReactNode } from 'react';

import { DeviceClassBadge } from '@/components/levels';
import { Column, Row, Text } from '@/components/ui';
import { formatTimeSpan } from '@/core/format/times';
import type { Measurement } from '@/core/records';

interface MeasurementCaptionProps {
  measurement: Measurement;
  /** Follows the time span. */
  detail?: string;
  children?: ReactNode;
}

/** Names the measurement that a screen's figures belong to. */
export function MeasurementCaption({ measurement, detail, children }: MeasurementCaptionProps) {
  return (
    <Column gap="xs">
      {/* A name that does not fit beside the badge takes the whole width above it. */}
      <Row isWrapping justify="space-between" gap="xs">
        <Text role="heading" variant="rowTitle">
          {measurement.name}
        </Text>
        <DeviceClassBadge deviceClass={measurement.deviceClass} />
      </Row>
      <Row isWrapping gap="md" rowGap="xxs">
        <Text variant="caption" color="textMuted">
          {formatTimeSpan(measurement, measurement.spanS)}
        </Text>
        {detail ? (
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        ) : null}
      </Row>
      {children}
    </Column>
  );
}

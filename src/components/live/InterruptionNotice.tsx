import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import type { Measurement } from '@/core/records';
import { describeInterruption } from '@/lib/recording/interruption-text';

/** Renders nothing for a measurement that was not interrupted. */
export function InterruptionNotice({ measurement }: { measurement: Measurement }) {
  const { t } = useTranslation();
  const description = describeInterruption(measurement);
  if (!description) return null;
  const { title, cause } = description;
  return (
    <Notice
      title={title}
      message={measurement.durationS > 0 ? t('interruptions.message', { cause }) : cause}
    />
  );
}

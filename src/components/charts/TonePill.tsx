import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/ui';

/** Names the highlighted bars of a BandChart; renders nothing without tones. */
export function TonePill({ tonesHz }: { tonesHz: readonly number[] }) {
  const { t } = useTranslation();
  if (tonesHz.length === 0) return null;
  const label = t('charts.tones', { count: tonesHz.length, frequencies: tonesHz.join(', ') });
  return <Pill tone="warning" isUppercase={false} label={label} />;
}

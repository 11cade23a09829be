import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { ListGroup, Notice, SwitchRow } from '@/components/ui';
import type { LimitComparison } from '@/lib/assessment/interval-table';

interface LimitFilterProps {
  comparison: LimitComparison;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** Counts the intervals over the limit, with a switch that hides the others. */
export function LimitFilter({ comparison: { outcome, text }, ...switchProps }: LimitFilterProps) {
  const { t } = useTranslation();
  if (outcome !== 'exceeded') {
    return <Notice tone={outcome === 'met' ? 'success' : 'warning'} message={text} />;
  }
  return (
    <ListGroup>
      <SwitchRow
        icon={TriangleAlert}
        tone="danger"
        title={text}
        subtitle={t('assessment.intervals.showExceededOnly')}
        {...switchProps}
      />
    </ListGroup>
  );
}

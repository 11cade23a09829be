import { useTranslation } from 'react-i18next';

import { MoreValuesRow } from '@/components/results/MoreValuesRow';
import { ListGroup, Section } from '@/components/ui';
import type { Measurement } from '@/core/records';
import { useSourceAssessment } from '@/hooks/useSourceAssessment';
import { hasSeveralIntervals } from '@/lib/assessment/interval-table';

import { IntervalsSummaryRow } from './IntervalsSummaryRow';
import { SourceSummaryRow } from './SourceSummaryRow';

/** The Analysis group of Results. A row appears only where it applies. */
export function AnalysisSection({ measurement }: { measurement: Measurement }) {
  const { t } = useTranslation();
  const { data } = useSourceAssessment(measurement.id);
  const { results, spanS, sourceAssessment } = measurement;
  if (!results) return null;
  const hasLevel = results.laeq !== undefined;
  const canAssess = hasLevel && Boolean(data?.candidates.length);

  return (
    <Section title={t('results.analysis.title')}>
      <ListGroup>
        {(sourceAssessment || canAssess) && (
          <SourceSummaryRow measurement={measurement} assessment={data?.assessment} />
        )}
        {hasLevel && hasSeveralIntervals(spanS) && (
          <IntervalsSummaryRow measurement={measurement} />
        )}
        <MoreValuesRow measurement={measurement} />
      </ListGroup>
    </Section>
  );
}

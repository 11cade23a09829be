import { router } from 'expo-router';
import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui';
import type { Measurement } from '@/core/records';
import { usePremiumGate } from '@/hooks/usePremiumGate';
import type { SourceAssessmentResult } from '@/lib/assessment/source-assessment';
import { summarizeAssessment } from '@/lib/assessment/source-working';

import { EDIT_ACTION } from './edit-action';

interface SourceSummaryRowProps {
  measurement: Measurement;
  assessment: SourceAssessmentResult | undefined;
}

export function SourceSummaryRow({ measurement, assessment }: SourceSummaryRowProps) {
  const { t } = useTranslation();
  const { isAllowed, runGated } = usePremiumGate();
  // A stored assessment stays readable on every tier.
  const isLocked = !measurement.sourceAssessment && !isAllowed(EDIT_ACTION);
  const openAssessment = () => router.navigate(`/measurements/${measurement.id}/assessment`);

  return (
    <ListRow
      icon={Scale}
      tone={assessment && (assessment.status === 'assessed' ? 'accent' : 'warning')}
      title={t('assessment.source.title')}
      subtitle={
        assessment ? summarizeAssessment(assessment).join(' · ') : t('assessment.source.hint')
      }
      isLocked={isLocked}
      onPress={isLocked ? () => runGated(EDIT_ACTION, openAssessment) : openAssessment}
    />
  );
}

import { router } from 'expo-router';
import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';

import { MeasurementChoiceList } from '@/components/projects/MeasurementChoiceList';
import { Button, Card, Column, EmptyState, IconBadge, Section, Text } from '@/components/ui';
import type { Measurement } from '@/core/records';
import { usePremiumGate } from '@/hooks/usePremiumGate';
import { useMeasurementInProgress } from '@/hooks/useRecorder';
import { useSaveResidual } from '@/hooks/useSourceAssessment';

import { EDIT_ACTION } from './edit-action';

interface ResidualPromptProps {
  measurement: Measurement;
  candidates: readonly Measurement[];
}

/** Asks for the residual, or for a measurement that can be one. */
export function ResidualPrompt({ measurement, candidates }: ResidualPromptProps) {
  const { t } = useTranslation();
  const { isAllowed, runGated } = usePremiumGate();
  const isMeasuring = useMeasurementInProgress() !== undefined;
  const { id, projectId, name } = measurement;
  const { mutate: saveResidual } = useSaveResidual(id);

  if (candidates.length === 0) {
    const setupPath = `/projects/${projectId}/setup?previousMeasurementId=${id}` as const;
    return (
      <EmptyState
        icon={Scale}
        title={t('assessment.residual.noneTitle')}
        message={t('assessment.residual.noneMessage')}
      >
        {!isMeasuring && (
          <Button label={t('results.summary.next')} onPress={() => router.navigate(setupPath)} />
        )}
      </EmptyState>
    );
  }
  return (
    <>
      <Card>
        <IconBadge icon={Scale} tone="accent" size={40} />
        <Column gap="xs">
          <Text role="heading" variant="heading">
            {t('assessment.residual.introTitle')}
          </Text>
          <Text color="textMuted">{t('assessment.residual.introMessage', { name })}</Text>
        </Column>
      </Card>
      <Section title={t('assessment.residual.choose')} footnote={t('assessment.residual.order')}>
        <MeasurementChoiceList
          role="radio"
          measurements={candidates}
          selectedIds={[]}
          isLocked={!isAllowed(EDIT_ACTION)}
          onPress={(residualId) => runGated(EDIT_ACTION, () => saveResidual(residualId))}
        />
      </Section>
    </>
  );
}

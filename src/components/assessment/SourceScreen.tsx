import { useTranslation } from 'react-i18next';

import { NavBar, Notice, QueryScreen, Screen, SplitView } from '@/components/ui';
import type { Measurement } from '@/core/records';
import { useSourceAssessment } from '@/hooks/useSourceAssessment';
import type { AssessedSource } from '@/lib/assessment/source-assessment';
import { getAssessmentWarnings } from '@/lib/assessment/source-working';

import { AssessmentInputs } from './AssessmentInputs';
import { AssessmentMenu } from './AssessmentMenu';
import { RatingCard } from './RatingCard';
import { ResidualPrompt } from './ResidualPrompt';
import { SpectraSection } from './SpectraSection';
import { WorkingSection } from './WorkingSection';

export function SourceScreen({ measurement }: { measurement: Measurement }) {
  const { t } = useTranslation();
  const query = useSourceAssessment(measurement.id);
  const title = t('assessment.source.title');

  return (
    <QueryScreen query={query} title={title} notFoundTitle={t('common.notFound.measurement')}>
      {({ assessment, candidates }) => {
        const menu = <AssessmentMenu measurement={measurement} isVisible={Boolean(assessment)} />;
        const header = <NavBar title={title} trailing={menu} />;
        if (assessment?.status === 'assessed') {
          return (
            <Screen width="wide" header={header}>
              <Outcome measurement={measurement} assessment={assessment} candidates={candidates} />
            </Screen>
          );
        }
        return (
          <Screen header={header}>
            {assessment && <Notice message={t(`assessment.source.${assessment.status}`)} />}
            <ResidualPrompt measurement={measurement} candidates={candidates} />
          </Screen>
        );
      }}
    </QueryScreen>
  );
}

interface OutcomeProps {
  measurement: Measurement;
  assessment: AssessedSource;
  candidates: readonly Measurement[];
}

function Outcome({ measurement, assessment, candidates }: OutcomeProps) {
  return (
    <>
      {getAssessmentWarnings(assessment).map(({ tone, title, detail }) => (
        <Notice key={title} tone={tone} title={title} message={detail} />
      ))}
      <SplitView
        start={
          <>
            <RatingCard measurement={measurement} assessment={assessment} />
            <AssessmentInputs
              measurement={measurement}
              assessment={assessment}
              candidates={candidates}
            />
            <SpectraSection measurement={measurement} residual={assessment.residual} />
          </>
        }
        end={<WorkingSection assessment={assessment} />}
      />
    </>
  );
}

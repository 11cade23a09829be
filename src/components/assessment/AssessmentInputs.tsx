import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MeasurementChoiceList } from '@/components/projects/MeasurementChoiceList';
import { ListGroup, ListRow, Section, Sheet } from '@/components/ui';
import { formatTimeSpan } from '@/core/format/times';
import type { Measurement } from '@/core/records';
import { usePostCalibration } from '@/hooks/usePostCalibration';
import { usePremiumGate } from '@/hooks/usePremiumGate';
import { useSaveCharacterCorrection, useSaveResidual } from '@/hooks/useSourceAssessment';
import type { AssessedSource } from '@/lib/assessment/source-assessment';
import { describeResidual, formatAssessmentValues } from '@/lib/assessment/source-working';

import { CorrectionSheet } from './CorrectionSheet';
import { EDIT_ACTION } from './edit-action';

interface AssessmentInputsProps {
  measurement: Measurement;
  assessment: AssessedSource;
  candidates: readonly Measurement[];
}

/** The two choices that the user makes: the residual and the character correction. */
export function AssessmentInputs({ measurement, assessment, candidates }: AssessmentInputsProps) {
  const { t } = useTranslation();
  const { isAllowed, runGated } = usePremiumGate();
  const { residual, characterCorrectionDb } = assessment;
  const { postCalibration } = usePostCalibration(residual);
  const { mutate: saveResidual } = useSaveResidual(measurement.id);
  const { mutate: saveCorrection } = useSaveCharacterCorrection(measurement.id);
  const [openSheet, setOpenSheet] = useState<'residual' | 'correction'>();
  const closeSheet = () => setOpenSheet(undefined);
  const isLocked = !isAllowed(EDIT_ACTION);
  const correctionText = characterCorrectionDb
    ? `${formatAssessmentValues(assessment).character} ${t('levels.decibelSymbol')}`
    : t('assessment.source.noCorrection');

  return (
    <Section title={t('assessment.source.inputs')}>
      <ListGroup>
        <ListRow
          icon={VolumeOff}
          title={t('assessment.residual.chosen', { name: residual.name })}
          subtitle={describeResidual(
            { measurement: residual, postCalibration },
            formatTimeSpan(residual, residual.spanS),
          )}
          isLocked={isLocked}
          onPress={() => runGated(EDIT_ACTION, () => setOpenSheet('residual'))}
        />
        <ListRow
          icon={SlidersHorizontal}
          title={t('assessment.source.steps.character')}
          value={correctionText}
          isLocked={isLocked}
          onPress={() => runGated(EDIT_ACTION, () => setOpenSheet('correction'))}
        />
      </ListGroup>
      <Sheet
        isOpen={openSheet === 'residual'}
        title={t('assessment.residual.choose')}
        onClose={closeSheet}
      >
        <MeasurementChoiceList
          role="radio"
          measurements={candidates}
          selectedIds={[residual.id]}
          onPress={(residualId) => saveResidual(residualId, { onSuccess: closeSheet })}
        />
      </Sheet>
      {openSheet === 'correction' && (
        <CorrectionSheet
          correctionDb={characterCorrectionDb}
          onSubmit={(correctionDb) => saveCorrection(correctionDb, { onSuccess: closeSheet })}
          onClose={closeSheet}
        />
      )}
    </Section>
  );
}

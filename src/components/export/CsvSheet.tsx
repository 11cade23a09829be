import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, SegmentedControl, Sheet, SwitchRow } from '@/components/ui';
import type { IntervalLengthMin } from '@/core/assessment';
import type { Measurement } from '@/core/records';
import type { HistoryOptions } from '@/lib/csv/history-csv';
import { type CsvOptions, findCsvProblem } from '@/lib/csv/share-csv';

import { INTERVAL_LENGTH_OPTIONS } from './interval-length-options';

const CONTENTS = ['history', 'intervals'] as const;
const STEP_OPTIONS = [
  { value: 0.125, label: '125 ms' },
  { value: 1, label: '1 s' },
] as const;

interface CsvFormProps {
  measurements: readonly Measurement[];
  onShare(options: CsvOptions): void;
}

function CsvForm({ measurements, onShare }: CsvFormProps) {
  const { t } = useTranslation();
  const [content, setContent] = useState<CsvOptions['content']>('history');
  const [stepS, setStepS] = useState<HistoryOptions['stepS']>(1);
  const [hasBands, setHasBands] = useState(false);
  const [lengthMin, setLengthMin] = useState<IntervalLengthMin>(15);
  const options: CsvOptions =
    content === 'history' ? { content, stepS, hasBands } : { content, lengthMin };
  const problem = findCsvProblem(measurements, options);

  return (
    <>
      <SegmentedControl
        label={t('exporting.csv.content')}
        options={CONTENTS.map((value) => ({ value, label: t(`exporting.csv.contents.${value}`) }))}
        value={content}
        onChange={setContent}
      />
      {content === 'history' ? (
        <>
          <SegmentedControl
            label={t('exporting.csv.step')}
            options={STEP_OPTIONS}
            value={stepS}
            onChange={setStepS}
          />
          <SwitchRow
            title={t('exporting.csv.bands')}
            subtitle={t('exporting.csv.bandsDetail')}
            isOn={hasBands}
            onChange={setHasBands}
          />
        </>
      ) : (
        <SegmentedControl
          label={t('exporting.csv.length')}
          options={INTERVAL_LENGTH_OPTIONS}
          value={lengthMin}
          onChange={setLengthMin}
        />
      )}
      {problem && <Notice message={problem} />}
      <Button
        icon={Share}
        label={t('exporting.csv.share')}
        isDisabled={Boolean(problem)}
        onPress={() => onShare(options)}
      />
    </>
  );
}

export function CsvSheet({
  isOpen,
  onClose,
  ...formProps
}: CsvFormProps & { isOpen: boolean; onClose(): void }) {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} title={t('exporting.csv.title')} onClose={onClose}>
      <CsvForm {...formProps} />
    </Sheet>
  );
}

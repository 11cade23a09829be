import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, EqualRow, FormTextField, SegmentedControl, Sheet } from '@/components/ui';
import type { ExcludedRange } from '@/core/records';
import {
  createRangeSchema,
  formatMeasurementBounds,
  type RangeFormContext,
  type RangeFormValues,
} from '@/lib/measurements/range-form';
import {
  formatRangeTime,
  parseRangeTime,
  TIME_BASES,
  type TimeBase,
} from '@/lib/measurements/range-times';

const TIME_FIELD_NAMES = ['fromS', 'toS'] as const;

interface RangeSheetProps extends RangeFormContext {
  title: string;
  onSubmit(range: ExcludedRange): void;
  onClose(): void;
}

/** The typed alternative to dragging, and the range's reason. */
export function RangeSheet({ title, onSubmit, onClose, ...context }: RangeSheetProps) {
  const { t } = useTranslation();
  const { measurement, range } = context;
  const { control, handleSubmit, getValues, setValue, clearErrors, formState } = useForm<
    RangeFormValues,
    unknown,
    ExcludedRange
  >({
    resolver: zodResolver(createRangeSchema(context)),
    defaultValues: {
      timeBase: 'elapsed',
      fromS: formatRangeTime(measurement, range.fromS, 'elapsed'),
      toS: formatRangeTime(measurement, range.toS, 'elapsed'),
      reason: range.reason ?? '',
    },
  });
  const timeBase = useWatch({ control, name: 'timeBase' });

  function changeTimeBase(nextTimeBase: TimeBase) {
    for (const name of TIME_FIELD_NAMES) {
      const offsetS = parseRangeTime(measurement, getValues(name), timeBase, range[name]);
      const isInside = offsetS !== undefined && offsetS >= 0 && offsetS <= measurement.spanS;
      if (isInside) setValue(name, formatRangeTime(measurement, offsetS, nextTimeBase));
    }
    setValue('timeBase', nextTimeBase);
    clearErrors();
  }

  return (
    <Sheet isOpen title={title} isDirty={formState.isDirty} onClose={onClose}>
      <SegmentedControl
        label={t('edit.rangeSheet.timeBase')}
        isLabelHidden
        hint={t('edit.rangeSheet.bounds', formatMeasurementBounds(measurement, timeBase))}
        options={TIME_BASES.map((value) => ({ value, label: t(`edit.rangeSheet.${value}`) }))}
        value={timeBase}
        onChange={changeTimeBase}
      />
      <EqualRow>
        {TIME_FIELD_NAMES.map((name) => (
          <FormTextField
            key={name}
            control={control}
            name={name}
            label={t(`edit.rangeSheet.${name}`)}
            keyboardType="numbers-and-punctuation"
            autoCorrect={false}
            selectTextOnFocus
          />
        ))}
      </EqualRow>
      <FormTextField
        control={control}
        name="reason"
        label={t('edit.rangeSheet.reason')}
        placeholder={t('edit.rangeSheet.reasonPlaceholder')}
        returnKeyType="done"
      />
      <Button label={t('common.done')} onPress={handleSubmit(onSubmit)} />
    </Sheet>
  );
}

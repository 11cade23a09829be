import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui';
import { MAX_NOTE_LENGTH, type Measurement, type MediaItem } from '@/core/records';
import { formatMeasurementBounds } from '@/lib/measurements/range-form';
import { isOffsetEditable, type MediaFormValues } from '@/lib/media/media-form';
import type { MediaEdits } from '@/lib/media/media-items';

interface MediaFieldsProps {
  control: Control<MediaFormValues, unknown, MediaEdits>;
  measurement: Measurement;
  item: MediaItem;
  hasAutoFocus: boolean;
  onSubmit(): void;
}

export function MediaFields({
  control,
  measurement,
  item,
  hasAutoFocus,
  onSubmit,
}: MediaFieldsProps) {
  const { t } = useTranslation();
  const { length } = useWatch({ control, name: 'text' });
  const singleLineProps = { returnKeyType: 'done', onSubmitEditing: () => onSubmit() } as const;
  // No maxLength, which would cut pasted text without a message.
  const noteProps = {
    multiline: true,
    hint: t('capture.sheet.length', { length, maxLength: MAX_NOTE_LENGTH }),
  };

  return (
    <>
      <FormTextField
        control={control}
        name="text"
        label={t(`capture.sheet.fields.${item.type}`)}
        placeholder={t(`capture.sheet.placeholders.${item.type}`)}
        autoFocus={hasAutoFocus}
        {...(item.type === 'note' ? noteProps : singleLineProps)}
      />
      {isOffsetEditable(item) && (
        <FormTextField
          control={control}
          name="time"
          label={t('capture.sheet.time')}
          hint={t('capture.sheet.timeHint', formatMeasurementBounds(measurement, 'elapsed'))}
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
          selectTextOnFocus
          {...singleLineProps}
        />
      )}
    </>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Column, ConfirmDialog, Notice, Sheet } from '@/components/ui';
import { formatElapsed } from '@/core/format/durations';
import type { Measurement, MediaItem } from '@/core/records';
import { useDeleteMediaItem, useSaveMediaItem } from '@/hooks/useMedia';
import { getErrorMessage } from '@/lib/errors';
import {
  createMediaSchema,
  getMediaFormValues,
  isOffsetEditable,
  type MediaFormValues,
} from '@/lib/media/media-form';
import type { MediaEdits } from '@/lib/media/media-items';

import { MarkNameChips } from './MarkNameChips';
import { MediaFields } from './MediaFields';

interface MediaSheetProps {
  measurement: Measurement;
  item: MediaItem;
  /** True when item is not stored yet. */
  isDraft?: boolean;
  notice?: string;
  onClose(): void;
  /** Replaces onClose after a deletion. */
  onDeleted?(): void;
}

/** Writes a note, names a mark or captions a photo, and deletes any of them. */
export function MediaSheet({
  measurement,
  item,
  isDraft = false,
  notice,
  onClose,
  onDeleted = onClose,
}: MediaSheetProps) {
  const { t } = useTranslation();
  const saving = useSaveMediaItem(item, isDraft);
  const deletion = useDeleteMediaItem(item, onDeleted);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const { control, handleSubmit, formState } = useForm<MediaFormValues, unknown, MediaEdits>({
    resolver: zodResolver(createMediaSchema(measurement, item)),
    defaultValues: getMediaFormValues(measurement, item),
  });

  const { type } = item;
  const save = (edits: MediaEdits) => saving.mutate(edits, { onSuccess: onClose });
  const submit = handleSubmit(save);
  const kind = t(`capture.kinds.${type}`);
  const title = isOffsetEditable(item)
    ? kind
    : t('capture.sheet.title', { kind, offset: formatElapsed(item.tOffsetS) });

  return (
    <>
      <Sheet isOpen title={title} isDirty={formState.isDirty} onClose={onClose}>
        {notice ? <Notice tone="accent" message={notice} /> : null}
        {type === 'marker' && <MarkNameChips marker={item} onSelect={(text) => save({ text })} />}
        <MediaFields
          control={control}
          measurement={measurement}
          item={item}
          hasAutoFocus={isDraft}
          onSubmit={submit}
        />
        {saving.error && <Notice tone="danger" message={getErrorMessage(saving.error)} />}
        <Column gap="xs">
          <Button label={t('common.save')} isBusy={saving.isPending} onPress={submit} />
          {!isDraft && (
            <Button
              variant="destructiveLink"
              size="small"
              icon={Trash}
              label={t(`capture.deletion.actions.${type}`)}
              onPress={() => setIsConfirmingDeletion(true)}
            />
          )}
        </Column>
      </Sheet>
      <ConfirmDialog
        isOpen={isConfirmingDeletion}
        icon={Trash}
        title={t(`capture.deletion.titles.${type}`)}
        message={t('capture.deletion.message')}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={() => {
          setIsConfirmingDeletion(false);
          deletion.mutate();
        }}
        onCancel={() => setIsConfirmingDeletion(false)}
      />
    </>
  );
}

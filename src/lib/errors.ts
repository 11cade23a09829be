import { t } from '@/i18n';

import { RecordNotFoundError, UnreadableRecordError } from './storage/record-codec';

/** An error whose message is translated and is shown to the user as it is. */
export class UserFacingError extends Error {}

export function getErrorMessage(
  error: unknown,
  fallbackMessage: string = t('common.errors.action'),
): string {
  if (error instanceof UserFacingError) return error.message;
  if (error instanceof UnreadableRecordError) return t('common.errors.unreadableRecord');
  if (error instanceof RecordNotFoundError) return t('common.errors.missingRecord');
  return fallbackMessage;
}

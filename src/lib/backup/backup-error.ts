import { t } from '@/i18n';
import { UserFacingError } from '@/lib/errors';

export type BackupProblem =
  | 'foreign'
  | 'truncated'
  | 'altered'
  | 'newerFormat'
  | 'unexpectedEntry'
  | 'insufficientStorage'
  | 'tooLarge'
  | 'inProgress';

export class BackupError extends UserFacingError {
  constructor(readonly problem: BackupProblem) {
    super(t(`backup.problems.${problem}`));
  }
}

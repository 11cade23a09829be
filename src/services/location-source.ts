import type { Position } from '@/core/records';

import type { PermissionSource } from './common';

export interface LocationSource extends PermissionSource {
  /** Resolves undefined without permission, on an error or after a timeout. Shows no dialog. */
  getPosition(): Promise<Position | undefined>;
}

import type { ComponentType, Ref } from 'react';

import type { PermissionSource } from './common';

export interface ViewfinderHandle {
  /** Takes a photo without a shutter sound and returns the URI of a temporary file. */
  takePhoto(): Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  onReady(): void;
  onError(): void;
}

export interface Camera extends PermissionSource {
  /** Fills its parent. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

import type { Camera, ViewfinderProps } from '@/services';
import { type ComponentType, createElement, useEffect, useImperativeHandle } from 'react';

import { createFakePermissionSource, type FakePermissionSource } from './fake-permission';

export interface FakeCamera extends Camera, FakePermissionSource {
  /** False makes the viewfinder call onError instead of onReady. */
  isAvailable: boolean;
  /** Makes takePhoto reject. */
  error?: Error;
}

/** createPhoto returns the URI of a temporary file; Scene draws what the viewfinder shows. */
export function createFakeCamera(
  createPhoto: () => Promise<string>,
  Scene: ComponentType,
): FakeCamera {
  async function takePhoto(): Promise<string> {
    if (camera.error) throw camera.error;
    return createPhoto();
  }

  function Viewfinder({ ref, onReady, onError }: ViewfinderProps) {
    useImperativeHandle(ref, () => ({ takePhoto }), []);
    useEffect(() => (camera.isAvailable ? onReady() : onError()), [onReady, onError]);
    return createElement(Scene);
  }

  const camera: FakeCamera = { ...createFakePermissionSource(), isAvailable: true, Viewfinder };
  return camera;
}

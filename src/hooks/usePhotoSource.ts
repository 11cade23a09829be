import { useMemo, useState } from 'react';

import type { MediaItem } from '@/core/records';
import { findPhotoUri } from '@/lib/media/photos';
import { useDependencies } from '@/providers/DependenciesProvider';

/** Props for expo-image's Image; undefined when the file is missing or could not be decoded. */
export function usePhotoSource({ measurementId, fileName }: MediaItem) {
  const dependencies = useDependencies();
  // A URI and not a flag, because a list recycles the component for other photos.
  const [failedUri, setFailedUri] = useState<string>();
  const uri = useMemo(
    () => findPhotoUri(dependencies, { measurementId, fileName }),
    [dependencies, measurementId, fileName],
  );
  if (uri === undefined || uri === failedUri) return undefined;
  return {
    source: { uri },
    recyclingKey: uri,
    // A disk cache would keep a copy of a deleted photo.
    cachePolicy: 'memory',
    onError: () => setFailedUri(uri),
  } as const;
}

export type PhotoSource = NonNullable<ReturnType<typeof usePhotoSource>>;

import type { ImageProcessor, ResizeOptions } from '@/services';
import { fromByteArray } from 'base64-js';
import { strToU8 } from 'fflate';

import type { MemoryVolume } from './memory-volume';

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];
const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47];

/** Returns bytes that the fake image processor accepts; label tells two images apart. */
export function createImageBytes(label = 'image'): Uint8Array {
  return Uint8Array.from([...JPEG_SIGNATURE, ...strToU8(label)]);
}

export interface FakeImageProcessor extends ImageProcessor {
  resizeRequests: ResizeOptions[];
}

/** Checks the file signature and returns the bytes unchanged. */
export function createFakeImageProcessor(volume: MemoryVolume): FakeImageProcessor {
  const resizeRequests: ResizeOptions[] = [];

  function readImage(sourceUri: string, options: ResizeOptions): Uint8Array {
    const bytes = volume.readUri(sourceUri);
    const isImage = [JPEG_SIGNATURE, PNG_SIGNATURE].some((signature) =>
      signature.every((byte, index) => bytes[index] === byte),
    );
    if (!isImage) throw new Error(`sourceUri (${sourceUri}) is not a JPEG or PNG file`);
    resizeRequests.push(options);
    return bytes;
  }

  return {
    resizeRequests,
    resizeToFile: async (sourceUri, options) =>
      volume.createTemporaryFile(`resized.${options.format}`, readImage(sourceUri, options)),
    async resizeToDataUri(sourceUri, options) {
      const base64 = fromByteArray(readImage(sourceUri, options));
      return `data:image/${options.format};base64,${base64}`;
    },
  };
}

import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { ImageProcessor, ResizeOptions } from '@/services';

const JPEG_QUALITY = 0.8;
const SAVE_FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };

async function resizeToFile(sourceUri: string, { maxEdgePx, format }: ResizeOptions) {
  const context = ImageManipulator.manipulate(sourceUri);
  // Decoded bitmaps are too large to leave to the garbage collector.
  const nativeObjects: { release(): void }[] = [context];
  try {
    let image = await context.renderAsync();
    nativeObjects.push(image);
    if (Math.max(image.width, image.height) > maxEdgePx) {
      const size = image.width >= image.height ? { width: maxEdgePx } : { height: maxEdgePx };
      image = await context.resize(size).renderAsync();
      nativeObjects.push(image);
    }
    const { uri } = await image.saveAsync({ format: SAVE_FORMATS[format], compress: JPEG_QUALITY });
    return uri;
  } finally {
    nativeObjects.forEach((nativeObject) => nativeObject.release());
  }
}

export const imageProcessor: ImageProcessor = {
  resizeToFile,
  async resizeToDataUri(sourceUri, options) {
    const file = new File(await resizeToFile(sourceUri, options));
    try {
      return `data:image/${options.format};base64,${await file.base64()}`;
    } finally {
      file.delete();
    }
  },
};

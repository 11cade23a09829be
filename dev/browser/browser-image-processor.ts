import type { ImageProcessor, ResizeOptions } from '@/services';

import type { BrowserVolume } from './browser-volume';

const JPEG_QUALITY = 0.8;

export function createBrowserImageProcessor(volume: BrowserVolume): ImageProcessor {
  async function resizeToDataUri(sourceUri: string, { maxEdgePx, format }: ResizeOptions) {
    const image = Object.assign(new Image(), { src: sourceUri });
    await image.decode();
    const scale = Math.min(1, maxEdgePx / Math.max(image.width, image.height));
    const canvas = Object.assign(document.createElement('canvas'), {
      width: Math.round(image.width * scale),
      height: Math.round(image.height * scale),
    });
    canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
    return canvas.toDataURL(`image/${format}`, JPEG_QUALITY);
  }

  return {
    resizeToDataUri,
    async resizeToFile(sourceUri, options) {
      const response = await fetch(await resizeToDataUri(sourceUri, options));
      return volume.storeTemporaryBlob(`resized.${options.format}`, await response.blob());
    },
  };
}

import { MemoryVolume } from '../stand-ins/memory-volume';

/** Its URIs are blob URLs, which images can load, with the file's path as the fragment. */
export class BrowserVolume extends MemoryVolume {
  private readonly blobUrls = new WeakMap<Uint8Array, string>();

  override getUri(path: string): string {
    const bytes = this.findFile(path);
    if (!bytes) return `blob:missing#${path}`;
    const blobUrl = this.blobUrls.get(bytes) ?? URL.createObjectURL(new Blob([bytes]));
    this.blobUrls.set(bytes, blobUrl);
    return `${blobUrl}#${path}`;
  }

  override getPath(uri: string): string {
    return uri.slice(uri.indexOf('#') + 1);
  }

  async storeTemporaryBlob(fileName: string, blob: Blob): Promise<string> {
    return this.createTemporaryFile(fileName, new Uint8Array(await blob.arrayBuffer()));
  }
}

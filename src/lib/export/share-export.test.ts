import { EXPORTS_DIRECTORY, shareExport } from './share-export';
import { createTestServices, type TestServices } from '../../../dev/stand-ins';

function shareByte(services: TestServices): Promise<void> {
  const write = async (path: string) => services.cacheFiles.appendBytes(path, Uint8Array.of(1));
  return shareExport(services, { fileName: 'a.csv', mimeType: 'text/csv', write });
}

describe('shareExport', () => {
  it('keeps an earlier file of the same name for the app that received it', async () => {
    const services = createTestServices();
    await shareByte(services);
    await shareByte(services);
    expect(services.cacheFiles.listDirectory(EXPORTS_DIRECTORY)).toHaveLength(2);
  });

  it('removes files that are older than a day', async () => {
    const services = createTestServices();
    await shareByte(services);
    services.clock.advanceMs(25 * 3600 * 1000);
    await shareByte(services);
    expect(services.cacheFiles.listDirectory(EXPORTS_DIRECTORY)).toHaveLength(1);
  });

  it('leaves no file when sharing fails', async () => {
    const services = createTestServices();
    services.shareSheet.error = new Error('share failed');
    await expect(shareByte(services)).rejects.toThrow('share failed');
    expect(services.cacheFiles.getSizeBytes('')).toBe(0);
  });
});

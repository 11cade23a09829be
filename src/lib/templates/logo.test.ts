import { getLogoPath } from '@/lib/storage/paths';

import { MAX_LOGO_BYTES, pickLogo, removeUnusedLogos } from './logo';
import { createImageBytes, createTestServices } from '../../../dev/stand-ins';
import { buildTemplateOf } from '../../../tests/support/report-fixtures';

function createServicesWithImage(byteCount: number) {
  const services = createTestServices();
  const bytes = new Uint8Array(byteCount);
  bytes.set(createImageBytes());
  services.documentPicker.document = { name: 'logo.jpg', bytes };
  return services;
}

describe('pickLogo', () => {
  it('stores an image of exactly 20 MB', async () => {
    const services = createServicesWithImage(MAX_LOGO_BYTES);
    const fileName = await pickLogo(services, 'template-1');
    expect(services.dataFiles.listDirectory('templates/template-1')).toEqual([fileName]);
  });

  it('rejects an image over 20 MB without decoding it', async () => {
    const services = createServicesWithImage(MAX_LOGO_BYTES + 1);
    await expect(pickLogo(services, 'template-1')).rejects.toThrow('over 20 MB');
    expect(services.imageProcessor.resizeRequests).toEqual([]);
  });

  it('rejects a file that is not an image and leaves no copy', async () => {
    const services = createTestServices();
    services.documentPicker.document = { name: 'logo.png', bytes: new Uint8Array(8) };
    await expect(pickLogo(services, 'template-1')).rejects.toThrow('not an image');
    expect(services.cacheFiles.getSizeBytes('') + services.dataFiles.getSizeBytes('')).toBe(0);
  });

  it('resolves undefined when the user cancels', async () => {
    expect(await pickLogo(createTestServices(), 'template-1')).toBeUndefined();
  });
});

describe('removeUnusedLogos', () => {
  it('keeps only the saved logo', async () => {
    const services = createTestServices();
    await services.records.templates.save(buildTemplateOf(['cover'], { logoFileName: 'a.png' }));
    for (const fileName of ['a.png', 'b.png']) {
      services.dataFiles.appendBytes(getLogoPath('template-1', fileName), createImageBytes());
    }
    await removeUnusedLogos(services, 'template-1');
    expect(services.dataFiles.listDirectory('templates/template-1')).toEqual(['a.png']);
  });
});

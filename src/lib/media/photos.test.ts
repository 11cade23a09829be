import type { Position } from '@/core/records';
import { RecordNotFoundError } from '@/lib/storage/record-codec';

import { deleteMediaItem, editMediaItem, listMediaItems } from './media-items';
import { capturePhoto, findPhotoUri, importPhoto, STORED_PHOTO_MAX_EDGE_PX } from './photos';
import { createImageBytes, createTestServices, relaunchTestServices } from '../../../dev/stand-ins';
import { buildMeasurement } from '../../../tests/support/record-builders';

const STAMP = { measurementId: 'measurement-1', tOffsetS: 10 };
const POSITION = { lat: 52.4821, lon: -1.8932, accuracyM: 4 };

function waitForPendingWrites() {
  return new Promise((resolve) => setTimeout(resolve));
}

/** The fix stays pending until deliverFix is called. */
async function setUpCamera() {
  const services = createTestServices();
  await services.records.measurements.save(buildMeasurement());
  let resolveFix: (position: Position) => void;
  services.locationSource.getPosition = () => new Promise((resolve) => (resolveFix = resolve));
  const originalUri = services.volume.createTemporaryFile('photo.jpg', createImageBytes());
  return {
    services,
    originalUri,
    takePhoto: () => capturePhoto(services, STAMP, { takePhoto: async () => originalUri }),
    async deliverFix() {
      resolveFix(POSITION);
      await waitForPendingWrites();
    },
    readItems: async () => (await listMediaItems(services, STAMP.measurementId)).records,
  };
}

describe('capturePhoto', () => {
  it('stores a photo that survives a kill while its fix is pending', async () => {
    const { services, takePhoto } = await setUpCamera();
    await takePhoto();
    const relaunched = relaunchTestServices(services);
    const [photo] = (await listMediaItems(relaunched, STAMP.measurementId)).records;
    expect(photo).toMatchObject({ type: 'photo', tOffsetS: 10 });
    expect(findPhotoUri(relaunched, photo)).toBeDefined();
  });

  it('resizes the photo', async () => {
    const { services, takePhoto } = await setUpCamera();
    await takePhoto();
    expect(services.imageProcessor.resizeRequests).toEqual([
      { maxEdgePx: STORED_PHOTO_MAX_EDGE_PX, format: 'jpeg' },
    ]);
  });

  it('removes the full-size original', async () => {
    const { services, originalUri, takePhoto } = await setUpCamera();
    await takePhoto();
    expect(() => services.volume.readUri(originalUri)).toThrow();
    expect(services.cacheFiles.listDirectory('')).toEqual([]);
  });

  it('adds a late fix without losing a caption typed meanwhile', async () => {
    const { services, takePhoto, deliverFix, readItems } = await setUpCamera();
    await editMediaItem(services, await takePhoto(), { caption: 'Chillers' });
    await deliverFix();
    expect(await readItems()).toMatchObject([{ caption: 'Chillers', location: POSITION }]);
  });

  it('keeps the fix when the caption is saved from an older copy of the photo', async () => {
    const { services, takePhoto, deliverFix, readItems } = await setUpCamera();
    const photo = await takePhoto();
    await deliverFix();
    await editMediaItem(services, photo, { caption: 'Chillers' });
    expect(await readItems()).toMatchObject([{ caption: 'Chillers', location: POSITION }]);
  });

  it('does not restore a photo that was deleted before its fix', async () => {
    const { services, takePhoto, deliverFix, readItems } = await setUpCamera();
    await deleteMediaItem(services, await takePhoto());
    await deliverFix();
    expect(await readItems()).toEqual([]);
  });

  it('leaves no file when the record cannot be written', async () => {
    const { services, takePhoto } = await setUpCamera();
    services.writeFaults.failWhen(({ operation }) => operation === 'setItem');
    await expect(takePhoto()).rejects.toThrow('Injected failure');
    expect(services.dataFiles.getSizeBytes('')).toBe(0);
  });

  it('rejects for a deleted measurement', async () => {
    const { services, takePhoto } = await setUpCamera();
    await services.records.measurements.remove(STAMP.measurementId);
    await expect(takePhoto()).rejects.toThrow(RecordNotFoundError);
  });
});

describe('importPhoto', () => {
  it("does not give the file the phone's position", async () => {
    const services = createTestServices();
    await services.records.measurements.save(buildMeasurement());
    services.documentPicker.document = { name: 'site.jpg', bytes: createImageBytes() };
    await importPhoto(services, STAMP);
    await waitForPendingWrites();
    const [photo] = (await listMediaItems(services, STAMP.measurementId)).records;
    expect(photo.location).toBeUndefined();
  });

  it('names the cause for a file that is not an image', async () => {
    const { services } = await setUpCamera();
    services.documentPicker.document = { name: 'site.jpg', bytes: new Uint8Array(8) };
    await expect(importPhoto(services, STAMP)).rejects.toThrow('That image could not be read');
  });

  it('stores nothing when the user cancels', async () => {
    const { services, readItems } = await setUpCamera();
    await importPhoto(services, STAMP);
    expect(await readItems()).toEqual([]);
  });
});

describe('deleteMediaItem', () => {
  it("removes a photo's file and no other", async () => {
    const { services, takePhoto } = await setUpCamera();
    services.documentPicker.document = { name: 'site.jpg', bytes: createImageBytes() };
    const otherPhoto = await importPhoto(services, STAMP);
    await deleteMediaItem(services, await takePhoto());
    expect(services.dataFiles.listDirectory('measurements/measurement-1')).toEqual([
      otherPhoto?.fileName,
    ]);
  });
});

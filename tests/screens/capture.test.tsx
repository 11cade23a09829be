import { act, fireEvent, screen } from '@testing-library/react-native';

import { listMediaItems } from '@/lib/media/media-items';

import { createTestServices, type TestServices } from '../../dev/stand-ins';
import { playAudio, pressStop, readOnlyMeasurement, renderLive } from '../support/live-measurement';
import { fillField, pressControl, settleApp } from '../support/render-app';

async function readItems(services: TestServices) {
  const { id } = await readOnlyMeasurement(services);
  return (await listMediaItems(services, id)).records;
}

async function takePhoto() {
  await pressControl('Photo');
  await pressControl('Take photo');
}

async function unplugMicrophone({ audioInput }: TestServices) {
  act(() => audioInput.interrupt('disconnected'));
  await settleApp();
}

it('acceptance check 7: a photo at 10 s and a note at 20 s appear on the timeline', async () => {
  const { services } = await renderLive();
  await playAudio(services, 10);
  await takePhoto();
  await playAudio(services, 10);
  await pressControl('Note');
  await fillField('Note text', 'Second chiller started');
  await pressControl('Save');
  await playAudio(services, 1);
  await pressStop();

  expect(
    screen.getByRole('button', { name: /^Photo, 00:10, .*53\.79648, −1\.54785$/ }),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: /^Note, 00:20, Second chiller started/ }),
  ).toBeOnTheScreen();
});

describe('Photo', () => {
  it('is stamped at the shutter, and measuring goes on behind the camera', async () => {
    const { services } = await renderLive();
    await pressControl('Photo');
    await playAudio(services, 3);
    await pressControl('Take photo');
    expect(await readItems(services)).toMatchObject([{ type: 'photo', tOffsetS: 3 }]);
  });

  it('is stored without a position when location is denied', async () => {
    const services = createTestServices();
    services.locationSource.permission.status = 'denied';
    await renderLive(services);
    await takePhoto();
    const [photo] = await readItems(services);
    expect(photo.location).toBeUndefined();
  });

  it('is disabled when the camera is denied', async () => {
    const services = createTestServices();
    services.camera.permission.status = 'denied';
    await renderLive(services);
    expect(screen.getByRole('button', { name: 'Photo' })).toBeDisabled();
  });

  it('asks for the camera at Start and never while measuring', async () => {
    const services = createTestServices();
    services.camera.permission.status = 'undetermined';
    await renderLive(services);
    const requestPermission = jest.spyOn(services.camera, 'requestPermission');
    await takePhoto();
    expect(await readItems(services)).toHaveLength(1);
    expect(requestPermission).not.toHaveBeenCalled();
  });

  it('keeps the camera open with a message when the shot fails', async () => {
    const { services } = await renderLive();
    services.camera.error = new Error('Injected failure of takePhoto');
    await takePhoto();
    expect(screen.getByText('The photo could not be taken. Try again.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  it('can retry a camera that did not start', async () => {
    const { services } = await renderLive();
    services.camera.isAvailable = false;
    await pressControl('Photo');
    services.camera.isAvailable = true;
    await pressControl('Try again');
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  it('is added afterwards when the measurement ends behind the camera', async () => {
    const { services } = await renderLive();
    await playAudio(services, 2);
    await pressControl('Photo');
    await unplugMicrophone(services);
    await pressControl('Take photo');
    expect(
      screen.getByRole('button', { name: /^Photo, 00:02, Added afterwards/ }),
    ).toBeOnTheScreen();
  });
});

describe('Note', () => {
  it('is stamped when it was opened', async () => {
    const { services } = await renderLive();
    await playAudio(services, 2);
    await pressControl('Note');
    await playAudio(services, 3);
    await fillField('Note text', 'Fan started');
    await pressControl('Save');
    expect(await readItems(services)).toMatchObject([{ text: 'Fan started', tOffsetS: 2 }]);
  });

  it('can still be saved after the measurement ends underneath', async () => {
    const { services } = await renderLive();
    await playAudio(services, 2);
    await pressControl('Note');
    await fillField('Note text', 'Fan started');
    await playAudio(services, 1);
    await unplugMicrophone(services);
    await pressControl('Save');
    expect(screen.getByRole('button', { name: /^Note, 00:02, Fan started/ })).toBeOnTheScreen();
  });

  it('keeps its text when the save fails', async () => {
    const { services } = await renderLive();
    await pressControl('Note');
    await fillField('Note text', 'Fan started');
    services.writeFaults.failWhen(({ target }) => target.includes('mediaItem'));
    await pressControl('Save');
    expect(screen.getByText(/Check your free storage/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Fan started')).toBeOnTheScreen();
  });

  it('asks before typed text is discarded', async () => {
    await renderLive();
    await pressControl('Note');
    await fillField('Note text', 'Fan started');
    await pressControl('Close');
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('Mark', () => {
  it('is stored at the tap, before it has a name', async () => {
    const { services } = await renderLive();
    await playAudio(services, 2);
    await pressControl('Mark');
    expect(await readItems(services)).toMatchObject([{ type: 'marker', tOffsetS: 2 }]);
  });

  it('takes a name in one tap and keeps its offset', async () => {
    const { services } = await renderLive();
    await playAudio(services, 2);
    await pressControl('Mark');
    await playAudio(services, 3);
    await pressControl('Aircraft');
    expect(await readItems(services)).toMatchObject([{ text: 'Aircraft', tOffsetS: 2 }]);
  });

  it("offers the user's own name for the next mark", async () => {
    const { services } = await renderLive();
    await pressControl('Mark');
    await fillField('Other name', 'Forklift');
    await pressControl('Save');
    await pressControl('Mark');
    await pressControl('Forklift');
    expect(await readItems(services)).toMatchObject([{ text: 'Forklift' }, { text: 'Forklift' }]);
  });

  it('counts a double tap once', async () => {
    const { services } = await renderLive();
    const button = screen.getByRole('button', { name: 'Mark' });
    fireEvent.press(button);
    fireEvent.press(button);
    await settleApp();
    expect(await readItems(services)).toHaveLength(1);
  });
});

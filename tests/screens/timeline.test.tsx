import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Measurement, MediaItem } from '@/core/records';
import { listMediaItems } from '@/lib/media/media-items';
import { getPhotoPath } from '@/lib/storage/paths';

import { createImageBytes } from '../../dev/stand-ins';
import { buildMediaItem } from '../support/record-builders';
import { fillField, pressControl, renderApp } from '../support/render-app';
import { storeMeasurement } from '../support/synthetic-measurement';

const RESULTS_PATH = '/measurements/measurement-1';
const POSITION = { lat: 52.4821, lon: -1.8932, accuracyM: 3.2 };
const NOTE = buildMediaItem({ id: 'note' });
const MARKER = buildMediaItem({ id: 'marker', type: 'marker', tOffsetS: 30, text: 'Vehicle' });

function buildPhoto(id: string, tOffsetS: number): MediaItem {
  return buildMediaItem({ id, type: 'photo', tOffsetS, text: undefined, fileName: `${id}.jpg` });
}

/** Stores a 60 s measurement at 60 dB, with 80 dB from 25 s to 35 s. */
async function storeTimeline(items: MediaItem[] = [], overrides: Partial<Measurement> = {}) {
  const { services, measurement } = await storeMeasurement(
    { spanS: 60, getLevelDb: (offsetS) => (offsetS >= 25 && offsetS < 35 ? 80 : 60) },
    overrides,
  );
  for (const item of items) {
    await services.records.getMediaItems(measurement.id).save(item);
    if (!item.fileName) continue;
    services.dataFiles.appendBytes(getPhotoPath(measurement.id, item.fileName), createImageBytes());
  }
  return {
    services,
    openResults: () => renderApp({ services, initialUrl: RESULTS_PATH }),
    readItems: async () => (await listMediaItems(services, measurement.id)).records,
  };
}

async function renderResults(items?: MediaItem[], overrides?: Partial<Measurement>) {
  const stored = await storeTimeline(items, overrides);
  return { ...stored, ...(await stored.openResults()) };
}

describe('the timeline', () => {
  it('puts the cursor on a tapped item', async () => {
    await renderResults([NOTE, MARKER]);
    await pressControl(/^Mark, 00:30/);
    expect(screen.getByText(/:30 · 80\.0/)).toBeOnTheScreen();
  });

  it('moves the chart of a long measurement to a tapped item', async () => {
    const { services, measurement } = await storeMeasurement({ spanS: 900, getLevelDb: () => 60 });
    await services.records.getMediaItems(measurement.id).save({ ...MARKER, tOffsetS: 600 });
    await renderApp({ services, initialUrl: RESULTS_PATH });

    await pressControl(/^Mark, 10:00/);

    expect(screen.getByLabelText(/^Time history from 22:04:00 to 22:06:00/)).toBeOnTheScreen();
  });

  it('edits a note', async () => {
    await renderResults([NOTE]);
    await pressControl('Edit note at 00:20');
    await fillField('Note text', 'Third chiller started');
    await pressControl('Save');
    expect(screen.getByText('Third chiller started')).toBeOnTheScreen();
  });

  it('deletes a mark from Edit measurement after asking', async () => {
    const { readItems } = await renderResults([NOTE, MARKER]);
    await pressControl('Edit');
    await pressControl('Edit mark at 00:30');
    await pressControl('Delete mark');
    await pressControl('Delete');
    expect(await readItems()).toEqual([NOTE]);
  });

  it('adds a note afterwards at a typed time, and says so', async () => {
    await renderResults();
    await pressControl('Add note');
    await fillField('Note text', 'Window was open');
    await fillField('Elapsed time', '0:15');
    await pressControl('Save');
    const name = /^Note, 00:15, Window was open, Added afterwards/;
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('adds a photo afterwards from a file', async () => {
    const { services } = await renderResults();
    services.documentPicker.document = { name: 'site.jpg', bytes: createImageBytes() };
    await pressControl('Add photo');
    await pressControl('Choose an image file');
    expect(screen.getByRole('button', { name: 'Open photo at 01:00' })).toBeOnTheScreen();
  });

  it('links to system settings for a photo when the camera is denied', async () => {
    const { services } = await renderResults();
    services.camera.permission.status = 'denied';
    await pressControl('Add photo');
    await pressControl('Take photo');
    await pressControl('Open system settings');
    expect(services.systemSettings.openCount).toBe(1);
  });

  it('renders only the visible rows of 500 items', async () => {
    await renderResults(
      Array.from({ length: 500 }, (_, index) => ({ ...MARKER, id: `marker-${index}` })),
    );
    await pressControl('Show all 500');
    expect(screen.getAllByRole('button', { name: /^Mark, / }).length).toBeLessThan(30);
  });

  it('reports an unreadable item and lists the others', async () => {
    const { services, openResults } = await storeTimeline([NOTE]);
    await services.keyValueStore.setItem('levelbook/mediaItem/measurement-1/damaged', '{');
    await openResults();
    expect(screen.getByText(/^1 photo, note or mark could not be read/)).toBeOnTheScreen();
    expect(screen.getByText('Second chiller started')).toBeOnTheScreen();
  });

  it('shows a message in place of a missing photo', async () => {
    const { services, openResults } = await storeTimeline([buildPhoto('first', 10)]);
    services.dataFiles.remove(getPhotoPath('measurement-1', 'first.jpg'));
    await openResults();
    expect(screen.getByText('Photo missing')).toBeOnTheScreen();
  });
});

describe('the photo view', () => {
  const photos = [buildPhoto('first', 10), buildPhoto('second', 40)];

  it('steps over other items to the next photo', async () => {
    await renderResults([...photos, NOTE]);
    await pressControl('Open photo at 00:10');
    await pressControl('Next photo');
    expect(screen.getByText('Photo 2 of 2')).toBeOnTheScreen();
  });

  it('captions a photo', async () => {
    await renderResults(photos);
    await pressControl('Open photo at 00:10');
    await pressControl('Edit');
    await fillField('Caption', 'Chiller bank');
    await pressControl('Save');
    expect(screen.getByText('Chiller bank')).toBeOnTheScreen();
  });

  it('returns to Results after deleting its photo', async () => {
    const { getPathname, readItems } = await renderResults(photos);
    await pressControl('Open photo at 00:10');
    await pressControl('Edit');
    await pressControl('Delete photo');
    await pressControl('Delete');
    expect(getPathname()).toBe(RESULTS_PATH);
    expect(await readItems()).toMatchObject([{ id: 'second' }]);
  });

  it('shows a message for a file that cannot be decoded', async () => {
    await renderResults([{ ...photos[0], caption: 'Chiller bank' }]);
    await pressControl('Open photo at 00:10');
    fireEvent(screen.getByLabelText('Chiller bank'), 'error', { nativeEvent: { error: 'decode' } });
    expect(screen.getByText('Photo missing')).toBeOnTheScreen();
  });

  it('has a not-found state for a deleted photo', async () => {
    const { services } = await storeTimeline();
    await renderApp({ services, initialUrl: `${RESULTS_PATH}/photos/first` });
    expect(screen.getByText('Photo not found')).toBeOnTheScreen();
  });
});

describe('the position card', () => {
  const findMap = () => screen.queryByTestId('position-map', { includeHiddenElements: true });

  it('shows the map, the coordinates and the accuracy rounded up', async () => {
    await renderResults([], { location: POSITION });
    expect(findMap()).not.toBeNull();
    expect(screen.getByText('52.48210, −1.89320')).toBeOnTheScreen();
    expect(screen.getByText('±4 m')).toBeOnTheScreen();
  });

  it('drops the map and keeps the coordinates when offline', async () => {
    const { services } = await renderResults([], { location: POSITION });
    act(() => services.networkStatus.setOnline(false));
    expect(findMap()).toBeNull();
    expect(screen.getByText('52.48210, −1.89320')).toBeOnTheScreen();
  });

  it('shows the coordinates in a build without a map provider', async () => {
    const { services, openResults } = await storeTimeline([], { location: POSITION });
    Object.assign(services, { PositionMap: undefined });
    await openResults();
    expect(screen.getByText('52.48210, −1.89320')).toBeOnTheScreen();
  });

  it('says when no position was recorded', async () => {
    await renderResults();
    expect(screen.getByText('Position not recorded')).toBeOnTheScreen();
  });
});

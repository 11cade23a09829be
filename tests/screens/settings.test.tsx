import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { DEFAULT_SETTINGS, type Tier } from '@/core/records';

import { relaunchTestServices } from '../../dev/stand-ins';
import { startRecording } from '../support/recording';
import { advanceTimers, fillField, pressControl, renderApp } from '../support/render-app';
import { saveMeasurement, setUpProject } from '../support/report-fixtures';

const PERSISTER_THROTTLE_MS = 1000;

async function openSettings(tier: Tier = 'premium') {
  return renderApp({ services: await setUpProject(tier), initialUrl: '/settings' });
}

describe('Settings', () => {
  it.each([
    ['Imperial', 'radio', { units: 'imperial' }],
    ['C', 'radio', { defaultFreqWeighting: 'C' }],
    ['Slow', 'radio', { defaultTimeWeighting: 'S' }],
    [/^Continue with the screen locked/, 'switch', { isBackgroundAudioEnabled: false }],
  ])('stores the choice %s', async (name, role, change) => {
    const { services } = await openSettings();
    await pressControl(name, role);
    expect(await services.records.settings.get()).toEqual({ ...DEFAULT_SETTINGS, ...change });
  });

  it('selects a premium weighting after the purchase that it asked for', async () => {
    await openSettings('free');
    await pressControl('Z, Premium', 'radio');
    await pressControl(/^Subscribe for/);
    expect(screen.getByRole('radio', { name: 'Z' })).toBeChecked();
  });

  it('accepts a calibrator level with a decimal comma', async () => {
    await openSettings();
    await pressControl(/^Reference calibrator/);
    await fillField(/^Calibrator level/, '113,85');
    await pressControl('Save');
    expect(screen.getByText('113.85 dB')).toBeOnTheScreen();
  });

  it('refuses a calibrator level out of range', async () => {
    await openSettings();
    await pressControl(/^Reference calibrator/);
    await fillField(/^Calibrator level/, '940');
    await pressControl('Save');
    expect(screen.getByText('Enter 70 to 140 dB')).toBeOnTheScreen();
  });

  it('shows the size of the stored files', async () => {
    const services = await setUpProject();
    services.dataFiles.appendBytes('measurements/a/photo.jpg', new Uint8Array(3e6));
    await renderApp({ services, initialUrl: '/settings' });
    expect(screen.getByText('3 MB')).toBeOnTheScreen();
  });

  it('opens Restore', async () => {
    const { getPathname } = await openSettings();
    await pressControl('Restore from a backup');
    expect(getPathname()).toBe('/restore');
  });
});

describe('Delete all data', () => {
  async function openProjects() {
    const services = await setUpProject();
    await saveMeasurement(services);
    return renderApp({ services });
  }

  async function deleteAllData(answer = 'Delete all') {
    for (const name of ['Settings', 'Delete all data', answer]) await pressControl(name);
  }

  it('deletes nothing when it is cancelled', async () => {
    const { services } = await openProjects();
    await deleteAllData('Cancel');
    expect(await services.records.projects.listIds()).toEqual(['project-1']);
  });

  it('returns to an empty Projects screen', async () => {
    await openProjects();
    await deleteAllData();
    expect(screen.getByText('No projects yet')).toBeOnTheScreen();
  });

  it('leaves no project name in storage, the query cache included', async () => {
    const { services } = await openProjects();
    await deleteAllData();
    await advanceTimers(2 * PERSISTER_THROTTLE_MS);
    expect([...services.keyValueStore.items.values()].join()).not.toContain('Depot East');
  });

  it('clears the search', async () => {
    await openProjects();
    await fillField(/^Search/, 'Depot');
    await deleteAllData();
    await pressControl('New project');
    await fillField('Name', 'Quarry');
    await pressControl('Create project');
    expect(screen.getByRole('button', { name: /^Quarry/ })).toBeOnTheScreen();
  });

  it('removes the banner of a measurement that was interrupted', async () => {
    const { services, audioInput } = await startRecording();
    audioInput.advance(10);
    await renderApp({ services: relaunchTestServices(services) });
    expect(screen.getByRole('button', { name: /Gatehouse/ })).toBeOnTheScreen();
    await deleteAllData();
    expect(screen.queryByRole('button', { name: /Gatehouse/ })).toBeNull();
  });

  it('is disabled during a measurement', async () => {
    await openProjects();
    for (const name of [/^Depot East/, 'New measurement', 'Start']) await pressControl(name);
    act(() => router.navigate('/settings'));
    expect(await screen.findByRole('button', { name: /^Delete all data/ })).toBeDisabled();
  });

  it('reports a failure and stays on Settings', async () => {
    const { services, getPathname } = await openProjects();
    services.writeFaults.failWhen(({ operation }) => operation === 'remove');
    await deleteAllData();
    expect(screen.getByText(/could not be deleted/)).toBeOnTheScreen();
    expect(getPathname()).toBe('/settings');
  });
});

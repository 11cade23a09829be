import { fireEvent, screen } from '@testing-library/react-native';

import { createTestServices, setTier } from '../../dev/stand-ins';
import { buildMeasurement, buildProject } from '../support/record-builders';
import {
  advanceTimers,
  fillField,
  pressControl,
  renderApp,
  settleApp,
} from '../support/render-app';

async function createServicesWithProjects(...names: string[]) {
  const services = createTestServices();
  for (const [index, name] of names.entries()) {
    await services.records.projects.save(buildProject({ id: `project-${index + 1}`, name }));
  }
  return services;
}

describe('Projects', () => {
  it('acceptance check 1: a fresh install is empty, and lists a new project with 0 measurements', async () => {
    await renderApp();
    expect(screen.getByText('No projects yet')).toBeOnTheScreen();

    await pressControl('New project');
    await fillField('Name', 'Depot East');
    await pressControl('Create project');

    expect(screen.getByRole('button', { name: /^Depot East, 0 measurements/ })).toBeOnTheScreen();
  });

  it('shows the client, the measurement count and the last date', async () => {
    const services = createTestServices();
    await services.records.projects.save(buildProject({ client: 'Northgate' }));
    await services.records.measurements.save(
      buildMeasurement({ startedAt: '2027-01-06T10:00:00.000Z' }),
    );

    await renderApp({ services });

    expect(screen.getByLabelText('Depot East, Northgate, 1 measurement, 6 Jan')).toBeOnTheScreen();
  });

  it('filters the list by the search text', async () => {
    await renderApp({ services: await createServicesWithProjects('Depot East', 'Press shop') });

    await fillField('Search name or client', 'press');

    expect(screen.getByText('Press shop')).toBeOnTheScreen();
    expect(screen.queryByText('Depot East')).toBeNull();
  });

  it('leads from a search without matches back to the whole list', async () => {
    await renderApp({ services: await createServicesWithProjects('Depot East') });
    await fillField('Search name or client', 'harbour');

    await pressControl('Show all projects');

    expect(screen.getByText('Depot East')).toBeOnTheScreen();
  });

  it('reports an unreadable record beside the readable ones', async () => {
    const services = await createServicesWithProjects('Depot East');
    await services.keyValueStore.setItem('levelbook/project/corrupt', '{');

    await renderApp({ services });

    expect(screen.getByText('1 record cannot be read')).toBeOnTheScreen();
    expect(screen.getByText('Depot East')).toBeOnTheScreen();
  });

  it('loads the list on a retry after a failed read', async () => {
    const services = await createServicesWithProjects('Depot East');
    const getAllKeys = jest.spyOn(services.keyValueStore, 'getAllKeys');
    getAllKeys.mockRejectedValue(new Error('Read failed'));
    await renderApp({ services });

    getAllKeys.mockRestore();
    await pressControl('Try again');

    expect(screen.getByText('Depot East')).toBeOnTheScreen();
  });

  it('opens Subscription for a fourth project on the free tier', async () => {
    const { getPathname } = await renderApp({
      services: await createServicesWithProjects('A', 'B', 'C'),
    });

    await pressControl('New project, Premium');

    expect(getPathname()).toBe('/subscription');
  });

  it('opens the form for a fourth project on the premium tier', async () => {
    const services = await createServicesWithProjects('A', 'B', 'C');
    await setTier(services, 'premium');
    const { getPathname } = await renderApp({ services });

    await pressControl('New project');

    expect(getPathname()).toBe('/projects/new');
  });
});

describe('project form', () => {
  it.each([
    ['blank', '  ', 'Enter a name'],
    ['81 characters long', 'x'.repeat(81), 'Use 80 characters or fewer'],
  ])('shows a message at the field when the name is %s', async (_case, name, expectedMessage) => {
    const { services } = await renderApp({ initialUrl: '/projects/new' });

    await fillField('Name', name);
    await pressControl('Create project');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(await services.records.projects.listIds()).toEqual([]);
  });

  it('creates one project on a double tap', async () => {
    const { services } = await renderApp({ initialUrl: '/projects/new' });
    await fillField('Name', 'Depot East');
    const button = screen.getByRole('button', { name: 'Create project' });

    fireEvent.press(button);
    fireEvent.press(button);
    await settleApp();

    expect(await services.records.projects.listIds()).toHaveLength(1);
  });

  it('shows a failed write and keeps the input', async () => {
    const { services } = await renderApp({ initialUrl: '/projects/new' });
    await fillField('Name', 'Depot East');
    await advanceTimers(2000);
    services.writeFaults.failWhen(() => true);

    await pressControl('Create project');

    expect(screen.getByText(/could not be completed/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Depot East');
  });

  it('keeps typed text when the user declines to discard it', async () => {
    await renderApp({ initialUrl: '/projects/new' });
    await fillField('Name', 'Depot East');

    await pressControl('Cancel');
    await pressControl('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Depot East');
  });

  it('leaves when the user discards typed text', async () => {
    const { getPathname } = await renderApp({ initialUrl: '/projects/new' });
    await fillField('Name', 'Depot East');

    await pressControl('Cancel');
    await pressControl('Discard');

    expect(getPathname()).toBe('/');
  });
});

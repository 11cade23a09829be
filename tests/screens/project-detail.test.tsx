import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { Measurement } from '@/core/records';

import { createTestServices } from '../../dev/stand-ins';
import { buildMeasurement, buildProject, buildResults } from '../support/record-builders';
import { fillField, pressControl, renderApp, settleApp } from '../support/render-app';

async function renderProject(...measurements: Measurement[]) {
  const services = createTestServices();
  await services.records.projects.save(buildProject());
  for (const measurement of measurements) await services.records.measurements.save(measurement);
  return renderApp({ services, initialUrl: '/projects/project-1' });
}

async function openMeasurementActions(name: RegExp) {
  fireEvent(screen.getByRole('button', { name }), 'longPress');
  await settleApp();
}

describe('Project detail', () => {
  it('shows the date, duration, class and LAeq of a measurement', async () => {
    await renderProject(buildMeasurement());

    expect(
      screen.getByLabelText(
        'North façade, Today 21:55, 1 min, Class 2, A-weighted equivalent level, 54.8 decibels',
      ),
    ).toBeOnTheScreen();
  });

  it('shows an overloaded LAeq as a lower bound', async () => {
    await renderProject(buildMeasurement({ results: buildResults({ isLowerBound: true }) }));

    expect(screen.getByText('≥54.8')).toBeOnTheScreen();
  });

  it('lists the newest measurement first', async () => {
    await renderProject(
      buildMeasurement({ id: 'old', name: 'Point 1', startedAt: '2027-01-08T10:00:00.000Z' }),
      buildMeasurement({ id: 'new', name: 'Point 2' }),
    );

    expect(screen.getAllByText(/^Point/)[0]).toHaveTextContent('Point 2');
  });

  it('offers no export without measurements', async () => {
    await renderProject();

    expect(screen.getByText('No measurements yet')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Export project')).toBeNull();
  });

  it('shows the new name after an edit', async () => {
    await renderProject();

    await pressControl('More actions');
    await pressControl('Edit project');
    await fillField('Name', 'Depot West');
    await pressControl('Save');

    expect(screen.getByRole('heading', { name: 'Depot West' })).toBeOnTheScreen();
  });

  it('leads from a deleted project to Projects', async () => {
    const { getPathname } = await renderApp({ initialUrl: '/projects/deleted' });
    expect(screen.getByText('Project not found')).toBeOnTheScreen();

    await pressControl('Go to Projects');

    expect(getPathname()).toBe('/');
  });
});

describe('deleting', () => {
  it('deletes a measurement without a swipe', async () => {
    await renderProject(buildMeasurement());

    await openMeasurementActions(/^North façade/);
    await pressControl('Delete measurement');
    await pressControl('Delete');

    expect(screen.getByText('No measurements yet')).toBeOnTheScreen();
  });

  it('keeps a measurement when the confirmation is cancelled', async () => {
    const { services } = await renderProject(buildMeasurement());

    await openMeasurementActions(/^North façade/);
    await pressControl('Delete measurement');
    await pressControl('Cancel');

    expect(await services.records.measurements.listIds()).toHaveLength(1);
  });

  it('deletes a project with its measurements and returns to Projects', async () => {
    const { services } = await renderProject(buildMeasurement());

    await pressControl('More actions');
    await pressControl('Delete project');
    await pressControl('Delete');

    expect(screen.getByText('No projects yet')).toBeOnTheScreen();
    expect(await services.records.measurements.listIds()).toEqual([]);
  });

  it('shows a failed deletion and keeps the project listed', async () => {
    const { services } = await renderProject();
    services.writeFaults.failWhen(() => true);

    await pressControl('More actions');
    await pressControl('Delete project');
    await pressControl('Delete');

    expect(screen.getByText(/could not be completed/)).toBeOnTheScreen();
    expect(screen.getByText('Depot East')).toBeOnTheScreen();
  });
});

describe('while a measurement is running', () => {
  beforeEach(async () => {
    await renderProject();
    await pressControl('New measurement');
    await pressControl('Start');
    act(() => router.dismissTo('/projects/project-1'));
    await settleApp();
  });

  it('disables starting another, with the reason', () => {
    expect(screen.getByRole('button', { name: 'New measurement' })).toBeDisabled();
    expect(screen.getByText(/^Stop the current measurement/)).toBeOnTheScreen();
  });

  it('disables deleting it, with the reason', async () => {
    await openMeasurementActions(/Indicative, Measuring$/);

    expect(screen.getByLabelText('Delete measurement, Stop the measurement first')).toBeDisabled();
  });

  it('disables deleting its project, with the reason', async () => {
    await pressControl('More actions');

    expect(screen.getByLabelText('Delete project, Stop the measurement first')).toBeDisabled();
  });
});

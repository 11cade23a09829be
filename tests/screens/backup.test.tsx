import { screen } from '@testing-library/react-native';

import { createTestServices } from '../../dev/stand-ins';
import { createBackup, setUpBackupSource } from '../support/backup';
import { pressControl, renderApp } from '../support/render-app';

it('shares a project as one zip file', async () => {
  const services = await setUpBackupSource();
  await renderApp({ services, initialUrl: '/projects/project-1' });

  await pressControl('More actions');
  await pressControl('Back up project');
  await pressControl('Share backup');

  expect(services.shareSheet.sharedFiles).toMatchObject([
    { fileName: 'Depot East - Levelbook backup - 2027-01-10.zip', mimeType: 'application/zip' },
  ]);
});

it('restores a project on a fresh install on the free tier', async () => {
  const services = createTestServices();
  const bytes = await createBackup(await setUpBackupSource());
  services.documentPicker.document = { name: 'backup.zip', bytes };
  await renderApp({ services });

  await pressControl('Restore from a backup');
  await pressControl('Choose backup file');
  await pressControl('Restore project');

  expect(screen.getByRole('button', { name: /^Depot East, 2 measurements/ })).toBeOnTheScreen();
});

it('asks before it restores a project that is already there', async () => {
  const services = await setUpBackupSource();
  services.documentPicker.document = { name: 'backup.zip', bytes: await createBackup(services) };
  await renderApp({ services, initialUrl: '/restore' });

  await pressControl('Choose backup file');

  expect(screen.getByRole('button', { name: 'Restore as a copy' })).toBeOnTheScreen();
  expect(await services.records.projects.listIds()).toHaveLength(1);
});

it('says that another file is not a backup', async () => {
  const services = createTestServices();
  services.documentPicker.document = { name: 'report.pdf', bytes: new Uint8Array(500) };
  await renderApp({ services, initialUrl: '/restore' });

  await pressControl('Choose backup file');

  expect(screen.getByText('This file is not a Levelbook backup.')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import type { Tier } from '@/core/records';

import { fillField, pressControl, renderApp, settleApp } from '../support/render-app';
import {
  getReportText,
  saveMeasurement,
  saveMediaItem,
  setUpProject,
} from '../support/report-fixtures';

const EXPORT_URL = '/projects/project-1/export';

async function openExport(tier: Tier = 'premium', query = '') {
  const services = await setUpProject(tier);
  await saveMeasurement(services, { name: 'Chillers off' }, { getLevelDb: () => 46.1 });
  const second = {
    id: 'measurement-2',
    name: 'Chillers on',
    startedAt: '2027-01-10T21:57:00.000Z',
  };
  await saveMeasurement(services, second, { getLevelDb: () => 54.8 });
  await saveMediaItem(services, { type: 'photo', caption: 'Microphone position' });
  await saveMediaItem(services, { type: 'photo', measurementId: second.id, caption: 'Compound' });
  return renderApp({ services, initialUrl: EXPORT_URL + query });
}

describe('Export', () => {
  it('acceptance check 10: shares a full report with both summaries, photos and the calibration statement', async () => {
    const { services } = await openExport();
    await pressControl(/^Full technical report/, 'radio');
    await pressControl('Share PDF');

    const [file] = services.shareSheet.sharedFiles;
    const text = getReportText(file.getText());
    expect(file).toMatchObject({
      fileName: 'Depot East - Sound level report - 2027-01-10.pdf',
      mimeType: 'application/pdf',
    });
    expect(text).toMatch(/1 Chillers off .* LAeq 46\.1 .* 2 Chillers on .* LAeq 54\.8/);
    expect(text).toContain('Calibration statement');
    expect(file.getText().match(/<img src="data:image\/jpeg/g)).toHaveLength(2);
  });

  it('prints the HTML that the preview shows', async () => {
    const { services } = await openExport();
    await pressControl('Preview', 'radio');
    const previewHtml = (await screen.findByTestId('report-preview')).props.html;
    await pressControl('Share PDF');
    expect(services.pdfPrinter.printJobs[0].html).toBe(previewHtml);
  });

  it('prints an edit that was made after the preview', async () => {
    const { services } = await openExport();
    await pressControl('Preview', 'radio');
    await pressControl('Contents', 'radio');
    await saveMediaItem(services, { type: 'note', text: 'Late note' });
    await settleApp();
    await pressControl('Share PDF');
    expect(services.pdfPrinter.printJobs[0].html).toContain('Late note');
  });

  it('selects only the measurement that it was opened for', async () => {
    const { services } = await openExport('premium', '?measurementId=measurement-2');
    await pressControl('Share PDF');
    expect(services.pdfPrinter.printJobs[0].html).not.toContain('Chillers off');
  });

  it('disables sharing when no measurement is selected', async () => {
    await openExport();
    await pressControl('Select none');
    expect(screen.getByRole('button', { name: 'Share PDF' })).toBeDisabled();
  });

  it('shares both measurements in one CSV file at the chosen step', async () => {
    const { services } = await openExport();
    await pressControl('Share CSV');
    await pressControl('125 ms', 'radio');
    await pressControl('Share file');
    const lines = services.shareSheet.sharedFiles[0].getText().trim().split('\r\n');
    expect(lines).toHaveLength(1 + 2 * 60 * 8);
  });

  it('can be retried after a failure', async () => {
    const { services } = await openExport();
    services.pdfPrinter.error = new Error('renderer crashed');
    await pressControl('Share PDF');
    expect(screen.getByText(/The PDF could not be made/)).toBeOnTheScreen();

    services.pdfPrinter.error = undefined;
    await pressControl('Share PDF');
    expect(services.shareSheet.sharedFiles).toHaveLength(1);
  });

  it('shares nothing when printing finishes after Cancel', async () => {
    const { services } = await openExport();
    const { printToFile } = services.pdfPrinter;
    let finishPrinting = () => {};
    services.pdfPrinter.printToFile = (html, layout) =>
      new Promise((resolve) => (finishPrinting = () => resolve(printToFile(html, layout))));
    await pressControl('Share PDF');
    await pressControl('Cancel');
    finishPrinting();
    await settleApp();
    expect(services.shareSheet.sharedFiles).toEqual([]);
    expect(screen.queryByText('Could not export')).toBeNull();
  });

  it('links a missing operator to the measurement’s Edit screen', async () => {
    const { getPathname } = await openExport('premium', '?measurementId=measurement-2');
    await pressControl(/^Operator missing/);
    expect(getPathname()).toBe('/measurements/measurement-2/edit');
  });

  it('saves one operator to every measurement that has none', async () => {
    const { services } = await openExport();
    await pressControl(/^Operator missing/);
    await fillField('Operator', 'Night team');
    await pressControl('Save');
    const { records } = await services.records.measurements.list();
    expect(records.map(({ metadata }) => metadata.operator)).toEqual(['Night team', 'Night team']);
  });

  it('offers a first measurement in an empty project', async () => {
    await renderApp({ services: await setUpProject(), initialUrl: EXPORT_URL });
    expect(await screen.findByText('Nothing to export yet')).toBeOnTheScreen();
  });
});

describe('Export on the free tier', () => {
  it.each([
    [/^Full technical report/, 'radio'],
    [/^Share CSV/, 'button'],
  ])('opens Subscription for %s', async (name, role) => {
    const { getPathname } = await openExport('free');
    await pressControl(name, role);
    expect(getPathname()).toBe('/subscription');
  });

  it('uses the Short summary when a link names a premium template', async () => {
    const { services } = await openExport('free', '?templateId=full-report');
    await pressControl('Share PDF');
    expect(services.pdfPrinter.printJobs[0].html).not.toContain('Method and definitions');
  });
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { Tier } from '@/core/records';
import { getEnabledSectionKeys } from '@/lib/templates/built-in-templates';

import { createImageBytes, setTier, type TestServices } from '../../dev/stand-ins';
import { fillField, pressControl, renderApp, settleApp } from '../support/render-app';
import {
  buildTemplateOf,
  saveMeasurement,
  saveMediaItem,
  setUpProject,
} from '../support/report-fixtures';

const EDITOR_URL = '/templates/template-1';

async function openTemplates(initialUrl = '/templates', tier: Tier = 'premium') {
  const services = await setUpProject(tier);
  await services.records.templates.save(buildTemplateOf(['summary', 'chart', 'photos']));
  await saveMeasurement(services);
  await saveMediaItem(services, { type: 'photo', caption: 'Microphone position' });
  return renderApp({ services, initialUrl });
}

const readTemplate = ({ records }: TestServices) => records.templates.get('template-1');

async function duplicateFullReport() {
  await pressControl('Actions for Full technical report');
  await pressControl(/^Duplicate/);
}

async function runHandleAction(name: RegExp, actionName: string) {
  const handle = screen.getByRole('button', { name });
  fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName } });
  await settleApp();
}

async function sharePdf(services: TestServices, templateName: RegExp) {
  await pressControl(templateName, 'radio');
  await pressControl('Share PDF');
  return services.shareSheet.sharedFiles.at(-1)?.getText();
}

describe('Templates', () => {
  it('acceptance check 11: a duplicate with photos disabled gives a PDF without photos', async () => {
    const { services } = await openTemplates();
    await duplicateFullReport();
    await pressControl('Photos', 'switch');
    await pressControl('Save');
    act(() => router.navigate('/projects/project-1/export'));

    const original = await sharePdf(services, /^Full technical report,/);
    const custom = await sharePdf(services, /^Full technical report copy/);

    const photoSection = /<img|Photos|Microphone position/;
    expect(original).toMatch(photoSection);
    expect(custom).not.toMatch(photoSection);
    expect(custom).toContain('Calibration statement');
  });

  it('duplicates on the free tier only after a purchase', async () => {
    await openTemplates('/templates', 'free');
    await duplicateFullReport();
    await pressControl(/^Subscribe for/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Full technical report copy');
  });

  it('renames a template', async () => {
    await openTemplates();
    await pressControl('Actions for Council');
    await pressControl('Rename');
    await fillField('Name', ' Planning ');
    await pressControl('Save');
    expect(screen.getByRole('button', { name: /^Planning,/ })).toBeOnTheScreen();
  });

  it('deletes a template after a confirmation', async () => {
    await openTemplates();
    await pressControl('Actions for Council');
    await pressControl('Delete');
    await pressControl('Delete');
    expect(screen.queryByText('Council')).toBeNull();
  });

  it('offers no change to a built-in template', async () => {
    await openTemplates('/templates/full-report');
    expect(screen.getByRole('switch', { name: 'Photos' })).toBeDisabled();
    expect(screen.queryByRole('button', { name: /^(Save|Move)/ })).toBeNull();
  });

  it('reports a template that does not exist', async () => {
    await openTemplates('/templates/deleted');
    expect(screen.getByText('Template not found')).toBeOnTheScreen();
  });
});

describe('the template editor', () => {
  it('moves a section by an accessibility action', async () => {
    const { services } = await openTemplates(EDITOR_URL);
    await runHandleAction(/^Move Photos/, 'moveUp');
    await pressControl('Save');
    const keys = getEnabledSectionKeys(await readTemplate(services));
    expect(keys).toEqual(['summary', 'photos', 'chart']);
  });

  it("moves a section by its handle's menu", async () => {
    await openTemplates(EDITOR_URL);
    await runHandleAction(/^Move Photos/, 'activate');
    await pressControl('Move to the top');
    expect(screen.getByLabelText('Move Photos, position 1 of 10')).toBeOnTheScreen();
  });

  it('refuses a template without sections', async () => {
    const { getPathname } = await openTemplates(EDITOR_URL);
    for (const name of ['Summary table', 'Chart', 'Photos']) await pressControl(name, 'switch');
    await pressControl('Save');
    expect(screen.getByText('Switch on at least one section.')).toBeOnTheScreen();
    expect(getPathname()).toBe(EDITOR_URL);
  });

  it('previews an unsaved header text and logo', async () => {
    const { services } = await openTemplates(EDITOR_URL);
    services.documentPicker.document = { name: 'logo.jpg', bytes: createImageBytes() };
    await fillField('Header text', 'Eastside Acoustics');
    await pressControl('Add a logo');
    await pressControl('Preview');
    const { html } = (await screen.findByTestId('report-preview')).props;
    expect(html).toMatch(/<img src="data:image\/png.*Eastside Acoustics/s);
  });

  it('reports a logo that is not an image', async () => {
    const { services } = await openTemplates(EDITOR_URL);
    services.documentPicker.document = { name: 'logo.png', bytes: new Uint8Array(8) };
    await pressControl('Add a logo');
    expect(screen.getByText(/not an image/)).toBeOnTheScreen();
  });

  it('saves the removal of a logo', async () => {
    const { services } = await openTemplates();
    services.documentPicker.document = { name: 'logo.jpg', bytes: createImageBytes() };
    for (const name of [/^Council/, 'Add a logo', 'Save']) await pressControl(name);
    for (const name of [/^Council/, 'Change the logo', 'Remove the logo', 'Save']) {
      await pressControl(name);
    }
    expect((await readTemplate(services)).logoFileName).toBeUndefined();
    expect(services.dataFiles.getSizeBytes('templates')).toBe(0);
  });

  it('leaves no logo file after the changes are discarded', async () => {
    const { services } = await openTemplates();
    services.documentPicker.document = { name: 'logo.jpg', bytes: createImageBytes() };
    for (const name of [/^Council/, 'Add a logo', 'Back', 'Discard']) await pressControl(name);
    expect(services.dataFiles.getSizeBytes('templates')).toBe(0);
  });

  it('keeps the input after a failed save', async () => {
    const { services } = await openTemplates(EDITOR_URL);
    await fillField('Header text', 'Eastside');
    services.writeFaults.failWhen(() => true);
    await pressControl('Save');
    expect(screen.getByText(/could not be completed/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Header text')).toHaveDisplayValue('Eastside');
  });

  it('saves after a renewal what was typed before a lapse', async () => {
    const { services } = await openTemplates(EDITOR_URL);
    await fillField('Header text', 'Eastside');
    await setTier(services, 'free');
    await settleApp();
    await pressControl('Save');
    await pressControl(/^Subscribe for/);
    expect((await readTemplate(services)).headerText).toBe('Eastside');
  });
});

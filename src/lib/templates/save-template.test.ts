import { MAX_NAME_LENGTH } from '@/core/records';
import { deleteTemplate } from '@/lib/storage/deletion';
import { getLogoPath } from '@/lib/storage/paths';
import { RecordNotFoundError } from '@/lib/storage/record-codec';

import { FULL_TEMPLATE } from './built-in-templates';
import { duplicateTemplate, updateTemplate } from './save-template';
import { getTemplateFormValues } from './template-form';
import { createImageBytes, createTestServices } from '../../../dev/stand-ins';
import { buildTemplateOf } from '../../../tests/support/report-fixtures';

async function saveTemplateWithLogo() {
  const services = createTestServices();
  const template = buildTemplateOf(['cover'], { logoFileName: 'logo.png' });
  await services.records.templates.save(template);
  services.dataFiles.appendBytes(getLogoPath(template.id, 'logo.png'), createImageBytes());
  return { services, template };
}

describe('duplicateTemplate', () => {
  it('gives each copy an unused name', async () => {
    const services = createTestServices();
    const first = await duplicateTemplate(services, FULL_TEMPLATE);
    const second = await duplicateTemplate(services, FULL_TEMPLATE);
    expect([first.name, second.name]).toEqual([
      'Full technical report copy',
      'Full technical report copy 2',
    ]);
  });

  it('shortens a name of the maximum length', async () => {
    const source = buildTemplateOf(['cover'], { name: 'x'.repeat(MAX_NAME_LENGTH) });
    const { name } = await duplicateTemplate(createTestServices(), source);
    expect(name).toMatch(/^x{75} copy$/);
  });

  it("keeps the copy's logo when the source is deleted", async () => {
    const { services, template } = await saveTemplateWithLogo();
    const copy = await duplicateTemplate(services, template);
    await deleteTemplate(services, template.id);
    expect(services.dataFiles.listDirectory(`templates/${copy.id}`)).toEqual([copy.logoFileName]);
  });

  it('leaves no file when the record cannot be written', async () => {
    const { services, template } = await saveTemplateWithLogo();
    services.writeFaults.failWhen(({ operation }) => operation === 'setItem');
    await expect(duplicateTemplate(services, template)).rejects.toThrow('Injected failure');
    expect(services.dataFiles.listDirectory('templates')).toEqual([template.id]);
  });
});

describe('updateTemplate', () => {
  it('rejects a built-in template', async () => {
    const values = getTemplateFormValues(FULL_TEMPLATE);
    await expect(updateTemplate(createTestServices(), FULL_TEMPLATE.id, values)).rejects.toThrow(
      RecordNotFoundError,
    );
  });
});

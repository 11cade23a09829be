import { createProject, projectFormSchema, updateProject } from './save-project';
import { createTestServices } from '../../../dev/stand-ins';
import { buildProject } from '../../../tests/support/record-builders';

function parseDetails(name: string) {
  return projectFormSchema.parse({ name, client: '', siteText: '', notes: '' });
}

it('refuses a fourth project on the free tier', async () => {
  const services = createTestServices();
  for (const name of ['A', 'B', 'C']) await createProject(services, parseDetails(name));

  await expect(createProject(services, parseDetails('D'))).rejects.toThrow('keeps 3 projects');
});

it('removes a field that the user has cleared', async () => {
  const services = createTestServices();
  const { id } = await services.records.projects.save(buildProject({ client: 'Northgate' }));

  await updateProject(services, id, parseDetails('Depot East'));

  expect(await services.records.projects.get(id)).not.toHaveProperty('client');
});

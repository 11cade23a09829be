import { RecordNotFoundError, UnreadableRecordError } from './record-codec';
import { createTestServices } from '../../../dev/stand-ins';
import { buildProject } from '../../../tests/support/record-builders';

const PROJECT_KEY = 'levelbook/project/project-1';

it('stores a record under its own key with the format version', async () => {
  const { records, keyValueStore } = createTestServices();
  await records.projects.save(buildProject());
  expect(JSON.parse(await keyValueStore.getItem(PROJECT_KEY))).toEqual({
    formatVersion: 1,
    ...buildProject(),
  });
});

it('refuses to store a record that it could not read back', async () => {
  const { records } = createTestServices();
  await expect(records.projects.save(buildProject({ name: '' }))).rejects.toThrow();
  expect(await records.projects.listIds()).toEqual([]);
});

it('applies concurrent updates to one record in turn', async () => {
  const { records } = createTestServices();
  await records.projects.save(buildProject());
  await Promise.all([
    records.projects.update('project-1', (project) => ({ ...project, client: 'Northgate' })),
    records.projects.update('project-1', (project) => ({ ...project, notes: 'Gate 4' })),
  ]);
  expect(await records.projects.get('project-1')).toMatchObject({
    client: 'Northgate',
    notes: 'Gate 4',
  });
});

it('does not bring a removed record back through an update', async () => {
  const { records } = createTestServices();
  await expect(records.projects.update('project-1', (project) => project)).rejects.toThrow(
    RecordNotFoundError,
  );
});

describe.each([
  ['truncated JSON', '{"formatVersion":1,"id":'],
  ['a missing field', '{"formatVersion":1,"id":"project-1"}'],
  ['a newer format version', JSON.stringify({ formatVersion: 2, ...buildProject() })],
])('a record with %s', (_description, json) => {
  it('is reported and hides no other record', async () => {
    const { records, keyValueStore } = createTestServices();
    await keyValueStore.setItem(PROJECT_KEY, json);
    await records.projects.save(buildProject({ id: 'project-2' }));
    expect(await records.projects.list()).toEqual({
      records: [buildProject({ id: 'project-2' })],
      unreadableIds: ['project-1'],
    });
  });

  it('is left untouched by an update', async () => {
    const { records, keyValueStore } = createTestServices();
    await keyValueStore.setItem(PROJECT_KEY, json);
    await expect(records.projects.update('project-1', () => buildProject())).rejects.toThrow(
      UnreadableRecordError,
    );
    expect(await keyValueStore.getItem(PROJECT_KEY)).toBe(json);
  });
});

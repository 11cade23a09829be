import { createTestServices, relaunchTestServices } from '.';

it('reads across appends', () => {
  const { dataFiles } = createTestServices();
  for (const byte of [1, 2, 3, 4, 5]) dataFiles.appendBytes('a/b', Uint8Array.of(byte));
  expect(dataFiles.readBytes('a/b', 1, 100)).toEqual(Uint8Array.of(2, 3, 4, 5));
});

it('lists each entry of a directory once', () => {
  const { dataFiles } = createTestServices();
  for (const path of ['a/b/1', 'a/b/2', 'a/c', 'ab']) dataFiles.appendBytes(path, Uint8Array.of(0));
  expect(dataFiles.listDirectory('a')).toEqual(['b', 'c']);
});

it('moves a file between stores on import', async () => {
  const { dataFiles, cacheFiles } = createTestServices();
  cacheFiles.appendBytes('source', Uint8Array.of(7));
  await dataFiles.importFile(cacheFiles.getUri('source'), 'target');
  expect([cacheFiles.exists('source'), dataFiles.getSizeBytes('target')]).toEqual([false, 1]);
});

it('writes part of a failing append', () => {
  const { dataFiles, writeFaults } = createTestServices();
  writeFaults.failWhen(() => true);
  writeFaults.partialAppendFraction = 0.5;
  expect(() => dataFiles.appendBytes('a', new Uint8Array(10))).toThrow('appendBytes(a)');
  expect(dataFiles.getSizeBytes('a')).toBe(5);
});

it('hides writes of the killed process from the relaunched one', () => {
  const killed = createTestServices();
  killed.dataFiles.appendBytes('a', Uint8Array.of(1));
  const relaunched = relaunchTestServices(killed);
  killed.dataFiles.appendBytes('a', Uint8Array.of(2));
  expect(relaunched.dataFiles.getSizeBytes('a')).toBe(1);
});

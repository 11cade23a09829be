const ENTRY_SOURCE = '/index.tsx';
const DEVELOPMENT_DIRECTORIES = ['/dev/', '/tests/', '/e2e/', '/bench/'];

/** sources comes from a source map, in which Metro writes paths from the repository root. */
export function findDevelopmentSources(sources: readonly string[]): string[] {
  // Without this check, a change in Metro's path format would let every bundle pass.
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`sources must include the production entry (${ENTRY_SOURCE})`);
  }
  return sources.filter((source) =>
    DEVELOPMENT_DIRECTORIES.some((directory) => source.startsWith(directory)),
  );
}

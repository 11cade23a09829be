import { findDevelopmentSources } from './bundle-sources';

it('finds a file from dev/', () => {
  const sources = ['/index.tsx', '/src/AppRoot.tsx', '/dev/billing.fake.ts'];
  expect(findDevelopmentSources(sources)).toEqual(['/dev/billing.fake.ts']);
});

it("ignores a dependency's own dev directory", () => {
  expect(findDevelopmentSources(['/index.tsx', '/node_modules/a/dev/b.js'])).toEqual([]);
});

it('throws when the paths do not start at the repository root', () => {
  expect(() => findDevelopmentSources(['../index.tsx', '../dev/a.ts'])).toThrow('/index.tsx');
});

import { buildSearchKey, searchProjects } from './search-projects';
import { buildProject } from '../../../tests/support/record-builders';

const ITEMS = [
  buildProject({ name: 'Café façade', client: "O'Brien Ltd", siteText: '3 Mill Lane' }),
  buildProject({ name: 'Depot (East)' }),
].map((project) => ({ name: project.name, searchKey: buildSearchKey(project) }));

function searchNames(searchText: string): string[] {
  return searchProjects(ITEMS, searchText).map(({ name }) => name);
}

describe('searchProjects', () => {
  it.each([
    ['letter case and accents', 'CAFE FACADE'],
    ['word order and spaces', ' ltd   café '],
    ['the shape of an apostrophe', 'o’brien'],
  ])('ignores %s', (_case, searchText) => {
    expect(searchNames(searchText)).toEqual(['Café façade']);
  });

  it('searches the site address', () => {
    expect(searchNames('mill')).toEqual(['Café façade']);
  });

  it('treats punctuation as text', () => {
    expect(searchNames('(east')).toEqual(['Depot (East)']);
  });

  it('requires every word', () => {
    expect(searchNames('depot mill')).toEqual([]);
  });

  it('returns every item for blank text', () => {
    expect(searchNames(' ')).toHaveLength(ITEMS.length);
  });
});

import deburr from 'lodash/deburr';

import type { Project } from '@/core/records';

/** Drops letter case, accents and apostrophes, which the iPhone keyboard types curled. */
function normalizeText(text: string): string {
  return deburr(text.normalize('NFKD')).toLowerCase().replace(/['‘’]/g, '');
}

export function buildSearchKey({ name, client, siteText }: Project): string {
  return normalizeText([name, client, siteText].join(' '));
}

/** Returns the items whose searchKey holds every word of searchText, in any order. */
export function searchProjects<Item extends { searchKey: string }>(
  items: readonly Item[],
  searchText: string,
): Item[] {
  const words = normalizeText(searchText).split(/\s+/);
  return items.filter(({ searchKey }) => words.every((word) => searchKey.includes(word)));
}

import uniqBy from 'lodash/uniqBy';

import type { MediaItem } from '@/core/records';
import { t } from '@/i18n';

const PRESET_KEYS = ['vehicle', 'aircraft', 'train', 'voices', 'animal', 'wind'] as const;
const MAX_OWN_NAME_COUNT = 3;

/** Returns the preset names, then the user's latest own names among items (in timeline order). */
export function listMarkNames(items: readonly MediaItem[]): string[] {
  const presetNames: string[] = PRESET_KEYS.map((key) => t(`capture.markNames.${key}`));
  const usedNames = items.flatMap(({ type, text }) => (type === 'marker' && text ? [text] : []));
  const names = uniqBy([...presetNames, ...usedNames.reverse()], (name) => name.toLowerCase());
  return names.slice(0, presetNames.length + MAX_OWN_NAME_COUNT);
}

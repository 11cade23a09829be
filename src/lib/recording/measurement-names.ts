import { MAX_NAME_LENGTH } from '@/core/records';

// A separate number at the end, so that "Position 09" counts on and "Height 1.5" does not.
const TRAILING_NUMBER = /^(.*[^\d.,:]|)(\d{1,6})$/s;

function incrementName(name: string): string {
  const [, prefix = `${name} `, digits = '1'] = TRAILING_NUMBER.exec(name) ?? [];
  const suffix = String(Number(digits) + 1).padStart(digits.length, '0');
  const maxPrefixLength = MAX_NAME_LENGTH - suffix.length;
  if (prefix.length <= maxPrefixLength) return prefix + suffix;
  return `${prefix.slice(0, maxPrefixLength - 1)} ${suffix}`;
}

/** Returns name, or the first higher-numbered name that is not among usedNames. */
export function findUnusedName(name: string, usedNames: readonly string[]): string {
  const usedNameSet = new Set(usedNames);
  let candidate = name;
  while (usedNameSet.has(candidate)) candidate = incrementName(candidate);
  return candidate;
}

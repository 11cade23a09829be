import compact from 'lodash/compact';

const NO_BREAK_SPACE = '\u00A0';

/** Joins short details with " · ", so that a line breaks between two of them and not inside one. */
export function joinDetails(details: readonly (string | false | undefined)[]): string {
  return compact(details)
    .map((detail) => detail.replaceAll(' ', NO_BREAK_SPACE))
    .join(' · ');
}

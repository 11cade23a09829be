import escape from 'lodash/escape';

/** Markup that is safe to insert as it is. */
export class Html {
  constructor(readonly markup: string) {}
}

/** false and undefined render as nothing, so that `condition && html` works. */
export type Content = Html | string | number | false | undefined | readonly Content[];

function renderContent(content: Content): string {
  if (content === false || content === undefined) return '';
  if (content instanceof Html) return content.markup;
  if (typeof content === 'object') return content.map(renderContent).join('');
  return escape(String(content));
}

/** Template tag that escapes every interpolated value that is not already Html. */
export function html(strings: TemplateStringsArray, ...values: Content[]): Html {
  return new Html(strings.map((text, index) => text + renderContent(values[index])).join(''));
}

/** Returns text as a quoted CSS string that cannot end the string or the style element. */
export function quoteCssString(text: string): string {
  const escaped = text
    .replace(/\s+/g, ' ')
    .replace(/["\\<>\u0000-\u001f]/g, (character) => `\\${character.charCodeAt(0).toString(16)} `);
  return `"${escaped}"`;
}

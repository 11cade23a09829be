import escape from 'lodash/escape';

/** Trusted markup with content between its strings. It is serialised once, by toMarkup. */
export class Html {
  constructor(
    readonly strings: readonly string[],
    readonly values: readonly Content[] = [],
  ) {}
}

/** false and undefined render as nothing, so that `condition && html` works. */
export type Content = Html | string | number | false | undefined | readonly Content[];

/** Template tag. Every interpolated value that is not Html is escaped. */
export function html(strings: TemplateStringsArray, ...values: Content[]): Html {
  return new Html(strings, values);
}

function appendContent(chunks: string[], content: Content): void {
  if (content === false || content === undefined) return;
  if (content instanceof Html) {
    content.strings.forEach((markup, index) => {
      chunks.push(markup);
      appendContent(chunks, content.values[index]);
    });
  } else if (typeof content === 'object') {
    content.forEach((item) => appendContent(chunks, item));
  } else {
    chunks.push(escape(String(content)));
  }
}

/** Joins the whole tree at once, so that megabytes of photos are not copied at every level. */
export function toMarkup(content: Content): string {
  const chunks: string[] = [];
  appendContent(chunks, content);
  return chunks.join('');
}

/** Returns text as a quoted CSS string that cannot end the string or the style element. */
export function quoteCssString(text: string): string {
  const escaped = text
    .replace(/\s+/g, ' ')
    .replace(/["\\<>\u0000-\u001f]/g, (character) => `\\${character.charCodeAt(0).toString(16)} `);
  return `"${escaped}"`;
}

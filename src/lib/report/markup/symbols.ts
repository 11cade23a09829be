import { type Content, html, type Html } from './html';

// Matches a symbol written as L_Aeq in a translated string.
const SYMBOL_PATTERN = /\bL_(\w+)/;

export function renderSymbol(subscript: string): Html {
  return html`<span class="symbol">L<sub>${subscript}</sub></span>`;
}

/** Draws each L_subscript of a translated string as a symbol. Not for text that users type. */
export function renderWithSymbols(text: string): Content {
  return text.split(SYMBOL_PATTERN).map((part, index) => (index % 2 ? renderSymbol(part) : part));
}

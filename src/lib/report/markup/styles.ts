import { t } from '@/i18n';
import type { PageLayout } from '@/services';

import { Html, quoteCssString } from './html';
import { colors } from './paper-colors';

const FONT_FAMILY = "-apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif";

// More than the tallest letterhead, and too little for a letterhead and a measurement's heading.
const FIRST_PAGE_ALLOWANCE_PT = 56;

// WebKit, which prints on iOS, honours break-inside on blocks but not on table rows, and ignores
// break-after. So a row is a flex block, and a heading reserves the space of the rows below it.
// Only Chromium repeats a table's header and footer on each page, so iOS gets plain blocks, and a
// .page-start with the letterhead before a measurement.
const PAGINATION_CSS = `
.page-start { break-before: page; }
.unbroken, header, footer, thead, tr, dl, h3, .notice, .remark { break-inside: avoid; }
.breakable > h3::after { content: ''; display: block; height: 96px; margin-bottom: -96px; }
article > .unbroken:first-child:not(:has(section)) { break-after: avoid; }
table, thead, tbody { display: block; }
tr { display: flex; }
@supports not (-webkit-touch-callout: none) {
  .frame, table { display: table; width: 100%; table-layout: fixed; border-spacing: 0; }
  header, thead { display: table-header-group; }
  main, tbody { display: table-row-group; }
  footer { display: table-footer-group; }
  .page-start { display: none; }
  .first-page { min-height: var(--first-page-height); }
  article.short { break-inside: avoid; }
}
`;

const TEXT_CSS = `
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-text-size-adjust: 100%; -webkit-print-color-adjust: exact; }
body { font: 11.5px/1.45 ${FONT_FAMILY}; font-variant-numeric: tabular-nums; color: ${colors.text};
  overflow-wrap: anywhere; }
h1 { font-size: 24px; line-height: 1.15; letter-spacing: -0.02em; }
h2 { font-size: 18px; line-height: 1.25; letter-spacing: -0.01em; }
h3 { font-size: 12.5px; margin-bottom: 5px; }
section { padding-top: 14px; }
sub { font-size: 0.76em; line-height: 0; vertical-align: baseline; position: relative; top: 0.26em; }
.symbol, .nowrap { white-space: nowrap; }
.typed { white-space: pre-wrap; }
.muted, .remark, dt, th, figcaption { color: ${colors.textMuted}; }
.remark { font-size: 10.5px; padding-top: 6px; }
.detail { display: block; font-size: 10px; color: ${colors.textMuted}; }
.flag { color: ${colors.warning}; font-weight: 600; }
.scope { margin-left: 6px; font-weight: 400; color: ${colors.textMuted}; }
.exceeded { color: ${colors.danger}; }
sup { font-size: 0.76em; line-height: 0; }
`;

const BLOCK_CSS = `
tr, dl { border-bottom: 1px solid ${colors.border}; }
thead tr { border-bottom-color: ${colors.textMuted}; align-items: flex-end; }
th, td { display: block; min-width: 0; padding: 4px 0; }
th, dt { font-size: 10.5px; font-weight: 600; }
.text { text-align: left; padding-right: 8px; }
.numeric { text-align: right; white-space: nowrap; }
.numeric + .text { padding-left: 20px; }
dl { display: flex; }
.fact { display: flex; align-items: baseline; padding: 4px 12px 4px 0; }
.columns-1 { width: 100%; }
.columns-2 { width: 50%; }
dt { flex: 0 0 124px; padding-right: 8px; }
dd { flex: 1; min-width: 0; }
article > .dense { padding-top: 8px; }
.dense td { padding-top: 2px; padding-bottom: 2px; }
dl + table { margin-top: 6px; }
.notice { margin-top: 6px; padding: 5px 10px; border-left: 3px solid; font-size: 11px; }
.notice.neutral { background: ${colors.fill}; border-color: ${colors.textMuted}; }
.notice.warning { background: ${colors.warningTint}; color: ${colors.warning}; }
.notice.danger { background: ${colors.dangerTint}; color: ${colors.danger}; }
.badge { flex: none; margin-left: 16px; padding: 3px 10px; border-radius: 10px; font-size: 10px;
  font-weight: 700; letter-spacing: 0.05em; text-transform: uppercase; }
.class-1 { color: ${colors.success}; background: ${colors.successTint}; }
.class-2 { color: ${colors.accent}; background: ${colors.accentTint}; }
.class-indicative { color: ${colors.warning}; background: ${colors.warningTint}; }
`;

const PART_CSS = `
.letterhead { display: flex; align-items: center; padding-bottom: 8px; border-bottom: 1.5px solid; }
.letterhead img { display: block; max-height: 40px; max-width: 150px; margin-right: 12px; }
.letterhead strong { flex: 1; }
.letterhead .muted { max-width: 50%; padding-left: 16px; text-align: right; }
.title { padding: 18px 0 10px; }
.kicker { margin-bottom: 4px; font-size: 10.5px; font-weight: 600; letter-spacing: 0.08em;
  text-transform: uppercase; color: ${colors.textMuted}; }
.site { margin-top: 4px; font-size: 13px; color: ${colors.textMuted}; }
.cover .title { padding: 72px 0 32px; }
.cover .title::before { content: ''; display: block; width: 52px; height: 6px; margin-bottom: 20px;
  background: ${colors.accentSolid}; }
.cover h1 { font-size: 38px; }
.cover .site { font-size: 15px; }
.cover ~ section { padding-top: 22px; }
body { counter-reset: measurement; }
article { padding-top: 16px; counter-increment: measurement; counter-reset: section; }
article h3 { counter-increment: section; }
article h3::before { content: counter(measurement) '.' counter(section); margin-right: 8px;
  color: ${colors.accent}; }
article + article, article + section { padding-top: 28px; }
.heading { display: flex; align-items: center; justify-content: space-between; }
h2 .number { margin-right: 6px; color: ${colors.accent}; }
.period { margin: 2px 0 8px; font-size: 11px; color: ${colors.textMuted}; }
section.summary, section.position { padding-top: 6px; }
.levels { display: flex; padding: 9px 14px 7px; border-radius: 8px; background: ${colors.fill}; }
.levels > div { flex: 1; white-space: nowrap; }
.levels .symbol { display: block; font-weight: 600; color: ${colors.textMuted}; }
.levels .unit { font-size: 10px; color: ${colors.textMuted}; }
.levels strong { font-size: 19px; }
.levels > div:first-child strong { color: ${colors.accent}; }
svg.chart { display: block; width: 100%; font-size: 10px; }
.legend { padding-top: 2px; font-size: 10px; color: ${colors.textMuted}; }
.legend > span { display: inline-block; margin-right: 14px; }
.legend svg { margin-right: 5px; vertical-align: -1px; }
.band-table { padding-top: 4px; font-size: 9.5px; }
.band-table th, .band-table td { padding: 2px 0; font-size: inherit; }
.photos { display: flex; justify-content: space-between; }
.unbroken + .unbroken > .photos:first-child { padding-top: 12px; }
.photos figure { width: 49%; }
.photo { display: flex; align-items: center; justify-content: center; aspect-ratio: 4 / 3;
  position: relative;
  border-radius: 6px; overflow: hidden; background: ${colors.fill}; color: ${colors.textMuted}; }
.photo img { position: absolute; width: 100%; height: 100%; object-fit: contain; }
figcaption { padding-top: 4px; font-size: 10.5px; }
figcaption strong { color: ${colors.text}; font-weight: 600; }
.signature { display: flex; padding-top: 56px; }
.signature span { flex: 1; margin-right: 24px; padding-top: 4px; border-top: 1px solid; font-size: 10.5px; }
footer p { padding-top: 14px; font-size: 10px; text-align: center; color: ${colors.textMuted}; }
`;

/** Chromium prints the margin boxes; WebKit has none and ignores them. */
function getPageCss({ widthPt, heightPt, marginsPt }: PageLayout, footerText: string): string {
  const margins = `${marginsPt.top}pt ${marginsPt.right}pt ${marginsPt.bottom}pt ${marginsPt.left}pt`;
  const marginBoxStyle = `font: 9px ${FONT_FAMILY}; color: ${colors.textMuted};`;
  // A forced break after .first-page would leave a page nearly empty when it runs over.
  const firstPageHeightPt = heightPt - marginsPt.top - marginsPt.bottom - FIRST_PAGE_ALLOWANCE_PT;
  return `
:root { --first-page-height: ${firstPageHeightPt}pt; }
@page { size: ${widthPt}pt ${heightPt}pt; margin: ${margins};
  @bottom-left { content: ${quoteCssString(footerText)}; ${marginBoxStyle} }
  @bottom-right { content: ${quoteCssString(`${t('report.page')} `)} counter(page) ' / ' counter(pages);
    width: 64pt; ${marginBoxStyle} }
}
@media screen {
  body { background: ${colors.border}; }
  .sheet { width: ${widthPt}pt; min-height: ${heightPt}pt; margin: 20px auto; padding: ${margins};
    background: ${colors.card}; box-shadow: 0 1px 6px rgba(0, 0, 0, 0.15); }
}
`;
}

export function renderStyles(layout: PageLayout, footerText: string): Html {
  const css = TEXT_CSS + BLOCK_CSS + PART_CSS + PAGINATION_CSS + getPageCss(layout, footerText);
  return new Html(['<style>', css, '</style>']);
}

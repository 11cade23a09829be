import type { PageLayout } from '@/services';

// Regions whose paper size is US Letter in Unicode CLDR's measurement data.
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

const MARGINS_PT = { top: 40, right: 48, bottom: 52, left: 48 };
const A4: PageLayout = { widthPt: 595, heightPt: 842, marginsPt: MARGINS_PT };
const LETTER: PageLayout = { widthPt: 612, heightPt: 792, marginsPt: MARGINS_PT };

export function getPageLayout(regionCode: string | undefined): PageLayout {
  return LETTER_REGION_CODES.includes(regionCode ?? '') ? LETTER : A4;
}

/** In points (1/72 inch). */
const A4 = { width: 595, height: 842 };
const LETTER = { width: 612, height: 792 };

/** The regions whose paper size in Unicode CLDR is US Letter. */
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getPageSize(region: string) {
  return LETTER_REGIONS.includes(region) ? LETTER : A4;
}

import { DEFAULT_SETTINGS, type Language } from '../../domain/model';
import type { PageSize } from '../../platform/pdfRenderer';
import { getColors } from '../../theme/colors';

export const PAPER_COLORS = getColors(DEFAULT_SETTINGS.themeColor, 'light');

/** The iOS family, then Android's. The content security policy allows no bundled font. */
const SCRIPT_FONTS: Partial<Record<Language, string>> = {
  ja: '"Hiragino Sans", "Noto Sans CJK JP"',
  ko: '"Apple SD Gothic Neo", "Noto Sans CJK KR"',
  'zh-Hans': '"PingFang SC", "Noto Sans CJK SC"',
  'zh-Hant': '"PingFang TC", "Noto Sans CJK TC"',
  th: 'Thonburi, "Noto Sans Thai"',
};
const LATIN_FONTS = '-apple-system, Roboto, "Helvetica Neue", Arial';

export function createReportStyles(
  language: Language,
  { width, height }: PageSize,
): string {
  const { text, textMuted, border } = PAPER_COLORS;
  const scriptFonts = SCRIPT_FONTS[language];
  const fonts = [LATIN_FONTS, scriptFonts, 'sans-serif'].filter(Boolean);
  // Thai stacks marks above and below the line, and CJK glyphs fill the em square.
  const lineHeight = scriptFonts ? 1.55 : 1.35;
  const gridLineHeight = scriptFonts ? 1.35 : 1.2;
  return `
@page { size: ${width}pt ${height}pt; margin: 28pt; }
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { padding: 0 1pt; color: ${text}; font: 9pt/${lineHeight} ${fonts.join(', ')}; overflow-wrap: break-word; }
:lang(ko) { word-break: keep-all; }
section { margin-bottom: 14pt; page-break-inside: avoid; }
section.summary { margin: 0; page-break-inside: auto; page-break-after: always; }
header { display: flex; flex-wrap: wrap; align-items: baseline; justify-content: space-between; column-gap: 12pt; padding-bottom: 3pt; margin-bottom: 5pt; border-bottom: 1.2pt solid; page-break-after: avoid; }
h1 { font-size: 12pt; }
.summary h1 { font-size: 18pt; }
h2 { margin: 10pt 0 2pt; font-size: 9.5pt; page-break-after: avoid; }
p { margin-bottom: 3pt; }
.lead { font-size: 13pt; font-weight: 700; }
.footnote { margin: 4pt 0 0; color: ${textMuted}; font-size: 7.5pt; page-break-before: avoid; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
th { font-weight: 400; text-align: left; }
tr { page-break-inside: avoid; }

.facts { display: flex; margin: 8pt 0; border: 0.6pt solid ${textMuted}; border-radius: 5pt; }
.facts div { flex: 1; padding: 5pt 9pt; }
.facts div + div { border-left: 0.6pt solid ${border}; }
.facts dt { color: ${textMuted}; font-size: 8pt; }
.facts dd { font-size: 13pt; font-weight: 700; }

.list th { width: 28%; color: ${textMuted}; }
.list th, .list td { padding: 1.5pt 6pt 1.5pt 0; vertical-align: top; }
.list td { white-space: pre-wrap; }

.items { margin-top: 6pt; font-size: 8.5pt; }
.items tr { border-bottom: 0.5pt solid ${border}; }
.items thead tr { border-bottom: 0.6pt solid ${text}; }
.items thead th { vertical-align: bottom; font-weight: 700; font-size: 9.5pt; }
.items thead td { width: 12%; padding: 0 2pt 1pt; vertical-align: bottom; color: ${textMuted}; font-size: 7pt; }
.items thead td.chart { width: 17%; }
.items td { text-align: center; }
.items tbody th { padding: 0.7pt 0; }
.emphasized tbody { font-weight: 700; }
.bars { display: flex; align-items: flex-end; height: 11pt; }
.bars i { flex: 1; margin-left: 0.7pt; background: ${textMuted}; opacity: 0.45; }
.bars i.premenstrual { background: ${text}; opacity: 1; }

.grid { margin-bottom: 4pt; font-size: 7pt; line-height: ${gridLineHeight}; page-break-inside: avoid; }
.grid col.label { width: 20%; }
.grid col.result { width: 5.5%; }
.grid col.result:last-child { width: 2%; }
.grid td { text-align: center; white-space: nowrap; }
.grid .values td.day { border: 0.5pt solid ${PAPER_COLORS.surface}; }
.grid .title th { padding-top: 3pt; font-weight: 700; }
.grid .axis { color: ${textMuted}; }
.grid .axis td { padding-top: 1pt; font-size: 6pt; }
.grid .axis td.day { letter-spacing: -0.3pt; }
.grid .axis td:not(.day) { white-space: normal; }
.grid .marks i { display: block; height: 4.5pt; background: ${text}; }
.grid .bands td { font-weight: 700; white-space: normal; vertical-align: bottom; }
.grid .bands td:not(:empty) { border-bottom: 1pt solid; }
.legend { font-size: 7pt; color: ${textMuted}; page-break-before: avoid; }
.legend span { display: inline-block; margin-right: 7pt; }
.legend b { display: inline-block; width: 11pt; margin-right: 3pt; color: ${text}; font-weight: 400; text-align: center; }
`;
}

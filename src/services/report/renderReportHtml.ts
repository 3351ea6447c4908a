import type { PageSize } from '../../platform/pdfRenderer';
import { getCellColors } from './cellColors';
import type {
  ChartBar,
  GridBlock,
  GridRow,
  Intensity,
  ReportBlock,
  ReportDocument,
  ReportPart,
  TableBlock,
} from './reportDocument';
import { createReportStyles, PAPER_COLORS } from './reportStyles';

/** The web view that prints the report has JavaScript enabled. */
const CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'";

/** Keeps the bar of a known day with no symptom visible, unlike that of an unknown day. */
const MIN_BAR_PERCENT = 6;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

/** The only function that puts text into the markup. `attributes` must hold no user text. */
function renderText(tag: string, text: string, attributes = ''): string {
  return `<${tag}${attributes && ` ${attributes}`}>${escapeHtml(text)}</${tag}>`;
}

function renderEach<Item>(
  items: readonly Item[],
  renderItem: (item: Item) => string,
): string {
  return items.map(renderItem).join('');
}

function renderCellStyle(intensity: Intensity): string {
  if (intensity === null) {
    return '';
  }
  const { backgroundColor, color } = getCellColors(PAPER_COLORS, intensity);
  return `style="background:${backgroundColor};color:${color}"`;
}

function renderBar({ intensity, isPremenstrual }: ChartBar): string {
  const percent =
    intensity === null
      ? 0
      : Math.max(MIN_BAR_PERCENT, Math.round(intensity * 100));
  return `<i class="${isPremenstrual ? 'premenstrual' : ''}" style="height:${percent}%"></i>`;
}

function renderTable(table: TableBlock): string {
  const { title, isEmphasized, columns, chartLabel } = table;
  const header = [
    renderText('th', title),
    renderEach(columns, column => renderText('td', column)),
    chartLabel ? renderText('td', chartLabel, 'class="chart"') : '',
  ].join('');
  const rows = renderEach(table.rows, ({ label, values, bars }) => {
    const chart = chartLabel
      ? `<td><div class="bars">${renderEach(bars, renderBar)}</div></td>`
      : '';
    return `<tr>${renderText('th', label)}${renderEach(values, value => renderText('td', value))}${chart}</tr>`;
  });
  return `<table class="items ${isEmphasized ? 'emphasized' : ''}"><thead><tr>${header}</tr></thead><tbody>${rows}</tbody></table>`;
}

function renderGridRow(
  { kind, label, cells, results }: GridRow,
  dayCount: number,
): string {
  const header = renderText(
    'th',
    label,
    kind === 'title' ? `colspan="${dayCount + 1}"` : '',
  );
  const days = renderEach(cells, ({ text, intensity }) =>
    kind === 'marks'
      ? `<td>${intensity === null ? '' : '<i></i>'}</td>`
      : renderText('td', text, `class="day" ${renderCellStyle(intensity)}`),
  );
  return `<tr class="${kind}">${header}${days}${renderEach(results, result => renderText('td', result))}</tr>`;
}

function renderGrid(grid: GridBlock): string {
  const { dayCount, resultColumnCount, resultLabel } = grid;
  const columns = `<col class="label"><col span="${dayCount}">${'<col class="result">'.repeat(resultColumnCount)}`;
  const bands = renderEach(grid.bands, band =>
    renderText('td', band.label, `colspan="${band.dayCount}"`),
  );
  const resultBand =
    resultColumnCount > 0
      ? renderText('td', resultLabel, `colspan="${resultColumnCount}"`)
      : '';
  const rows = renderEach(grid.rows, row => renderGridRow(row, dayCount));
  return `<table class="grid"><colgroup>${columns}</colgroup><tr class="bands"><td></td>${bands}${resultBand}</tr>${rows}</table>`;
}

function renderBlock(block: ReportBlock): string {
  switch (block.type) {
    case 'heading':
      return renderText('h2', block.text);
    case 'lead':
    case 'paragraph':
    case 'footnote':
      return renderText('p', block.text, `class="${block.type}"`);
    case 'facts':
      return `<dl class="facts">${renderEach(
        block.entries,
        ({ label, text }) =>
          `<div>${renderText('dt', label)}${renderText('dd', text)}</div>`,
      )}</dl>`;
    case 'list':
      return `<table class="list">${renderEach(
        block.entries,
        ({ label, text }) =>
          `<tr>${renderText('th', label)}${renderText('td', text)}</tr>`,
      )}</table>`;
    case 'legend':
      return `<p class="legend">${renderEach(
        block.entries,
        ({ label, cell }) =>
          `<span>${renderText('b', cell.text, renderCellStyle(cell.intensity))}${renderText('label', label)}</span>`,
      )}</p>`;
    case 'table':
      return renderTable(block);
    case 'grid':
      return renderGrid(block);
  }
}

function renderPart(
  { title, subtitle, blocks }: ReportPart,
  className: 'summary' | 'detail',
): string {
  return `<section class="${className}"><header>${renderText('h1', title)}${renderText('div', subtitle)}</header>${renderEach(blocks, renderBlock)}</section>`;
}

export function renderReportHtml(
  { language, summary, details }: ReportDocument,
  pageSize: PageSize,
): string {
  return `<!DOCTYPE html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
${renderText('title', summary.title)}
<style>${createReportStyles(language, pageSize)}</style>
</head>
<body>
${renderPart(summary, 'summary')}
${renderEach(details, part => renderPart(part, 'detail'))}
</body>
</html>`;
}

import type { Language } from '../../domain/model';
import type { WindowClassification } from '../../domain/pattern';

// The report as localized text and layout blocks. The preview and the PDF both draw it,
// so they cannot differ in content. All text is unescaped.

export interface LabeledText {
  label: string;
  text: string;
}

/** A position on an item's scale, from 0 (absent) to 1 (its maximum). Null is an unknown day. */
export type Intensity = number | null;

export interface ChartBar {
  intensity: Intensity;
  isPremenstrual: boolean;
}

export interface TableRow {
  label: string;
  /** One for each of the table's `columns`. */
  values: string[];
  /** Empty in a table without a `chartLabel`. */
  bars: ChartBar[];
}

export interface TableBlock {
  type: 'table';
  title: string;
  isEmphasized: boolean;
  columns: string[];
  chartLabel: string | null;
  rows: TableRow[];
}

export interface GridCell {
  text: string;
  intensity: Intensity;
}

export interface GridRow {
  /** `title` names the rows below it, `axis` numbers the days, and `marks` flags some of them. */
  kind: 'title' | 'axis' | 'marks' | 'values';
  label: string;
  cells: GridCell[];
  /** Up to one for each of the grid's `resultColumnCount` columns, after the days. */
  results: string[];
  /** What the mark in `results` stands for. */
  classification?: WindowClassification;
}

export interface GridBlock {
  type: 'grid';
  dayCount: number;
  resultColumnCount: number;
  /** Labels that stand above runs of days. Together they cover `dayCount` days. */
  bands: { label: string; dayCount: number }[];
  resultLabel: string;
  rows: GridRow[];
  /** Returns one of `rows` in words. It is a function because only the visible part of the preview needs it. */
  describeRow(row: GridRow): string;
}

export type ReportBlock =
  | { type: 'heading' | 'lead' | 'paragraph' | 'footnote'; text: string }
  | { type: 'facts' | 'list'; entries: LabeledText[] }
  | { type: 'legend'; entries: { label: string; cell: GridCell }[] }
  | TableBlock
  | GridBlock;

export interface ReportPart {
  title: string;
  subtitle: string;
  blocks: ReportBlock[];
}

export interface ReportDocument {
  language: Language;
  summary: ReportPart;
  /** One part for each cycle or month, then the method. */
  details: ReportPart[];
}

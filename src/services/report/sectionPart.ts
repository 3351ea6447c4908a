import { countDays } from '../../domain/date';
import {
  countLoggedDays,
  type Report,
  type ReportSection,
} from '../../domain/report';
import type { Localization } from '../../i18n/localization';
import {
  createGridBlocks,
  isSectionCompared,
  RESULT_MARKS,
  UNKNOWN_CELL,
} from './gridBlocks';
import type { ReportBlock, ReportPart } from './reportDocument';
import { describeSpan, getSpanTitle } from './reportText';

const MARKED_RESULTS = [
  'elevatedCleared',
  'elevatedPersistent',
  'insufficientData',
] as const;

/** It shows no number, because a high day starts at a different value on each scale. */
const HIGH_DAY_CELL = { text: '\u00a0', intensity: 1 };

function createGridCaptions(
  { t }: Localization,
  report: Report,
  section: ReportSection,
): ReportBlock[] {
  const entries = [
    { label: t('pattern.notLogged'), cell: UNKNOWN_CELL },
    { label: t('report.grid.lowestValue'), cell: { text: '0', intensity: 0 } },
    { label: t('report.grid.highValue'), cell: HIGH_DAY_CELL },
  ];
  const blocks: ReportBlock[] = [{ type: 'legend', entries }];
  if (isSectionCompared(report, section)) {
    entries.push(
      ...MARKED_RESULTS.map(classification => ({
        label: t(`pattern.classifications.${classification}`),
        cell: { text: RESULT_MARKS[classification], intensity: null },
      })),
    );
  } else if (section.period) {
    blocks.push({ type: 'footnote', text: t('report.grid.notCompared') });
  }
  if (section.ratingCount > 0) {
    blocks.push({
      type: 'footnote',
      text: t('report.grid.lateRatings', {
        lateCount: section.lateRatingCount,
        totalCount: section.ratingCount,
      }),
    });
  }
  return blocks;
}

function createNoteBlocks(
  { t, formatDate }: Localization,
  { notes }: ReportSection,
): ReportBlock[] {
  const entries = notes.map(({ date, text }) => ({
    label: formatDate(date, 'shortDate'),
    text,
  }));
  return entries.length === 0
    ? []
    : [
        { type: 'heading', text: t('report.grid.notes') },
        { type: 'list', entries },
      ];
}

export function createSectionPart(
  localization: Localization,
  report: Report,
  section: ReportSection,
): ReportPart {
  const { t } = localization;
  const grids = createGridBlocks(localization, report, section);
  const loggedDays = t('common.labelWithValue', {
    label: t('report.summary.daysLogged'),
    value: t('report.summary.fraction', {
      part: countLoggedDays(section),
      total: countDays(section.range),
    }),
  });
  const gridBlocks: ReportBlock[] =
    grids.length > 0
      ? [...grids, ...createGridCaptions(localization, report, section)]
      : [{ type: 'paragraph', text: t('report.grid.empty') }];
  return {
    title: getSpanTitle(localization, section),
    subtitle: `${describeSpan(localization, section)} · ${loggedDays}`,
    blocks: [...gridBlocks, ...createNoteBlocks(localization, section)],
  };
}

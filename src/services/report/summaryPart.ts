import { countDays } from '../../domain/date';
import { getOverallVerdict } from '../../domain/pattern';
import { countLoggedDays, getSpanKind, type Report } from '../../domain/report';
import { formatDateRange } from '../../i18n/dateRangeText';
import type { Localization } from '../../i18n/localization';
import { describeTreatmentDates } from '../../i18n/treatmentText';
import type { LabeledText, ReportBlock, ReportPart } from './reportDocument';
import { describeSpanCount, MISSING_VALUE } from './reportText';
import { createComparisonTables, createFrequencyTables } from './summaryTables';

function describeLengths({ t }: Localization, lengths: number[]): string {
  if (lengths.length === 0) {
    return MISSING_VALUE;
  }
  const min = Math.min(...lengths);
  const max = Math.max(...lengths);
  return min === max
    ? t('common.dayCount', { count: min })
    : t('report.summary.lengthRange', { min, max });
}

function listCycleFacts(
  localization: Localization,
  { sections, patterns }: Report,
): LabeledText[] {
  const { t } = localization;
  const cycleLengths = sections
    .filter(({ status }) => status === 'valid' || status === 'irregular')
    .map(({ range }) => countDays(range));
  const periodLengths = sections.flatMap(({ period }) =>
    period?.endDate ? countDays({ ...period, endDate: period.endDate }) : [],
  );
  const comparedStartDates = new Set(
    patterns
      .flatMap(({ cycles }) => cycles)
      .filter(({ classification }) => classification !== 'insufficientData')
      .map(({ period }) => period.startDate),
  );
  return [
    {
      label: t('report.summary.cycleLength'),
      text: describeLengths(localization, cycleLengths),
    },
    {
      label: t('report.summary.periodLength'),
      text: describeLengths(localization, periodLengths),
    },
    {
      label: t('report.summary.cyclesCompared'),
      text: t('report.summary.fraction', {
        part: comparedStartDates.size,
        total: sections.length,
      }),
    },
  ];
}

function createLoggedDaysFact(
  { t }: Localization,
  { sections }: Report,
): LabeledText {
  return {
    label: t('report.summary.daysLogged'),
    text: t('report.summary.fraction', {
      part: sections.reduce((sum, entry) => sum + countLoggedDays(entry), 0),
      total: sections.reduce((sum, { range }) => sum + countDays(range), 0),
    }),
  };
}

function describeFindings({ t }: Localization, { patterns }: Report): string {
  const verdict = getOverallVerdict(patterns);
  if (verdict === 'pattern') {
    const count = patterns.filter(
      pattern => pattern.verdict === 'pattern',
    ).length;
    return t('report.summary.patternCount', { count });
  }
  const hasComparedCycle = patterns.some(
    ({ scorableCount }) => scorableCount > 0,
  );
  return verdict === 'insufficientData' && hasComparedCycle
    ? t('report.summary.tooFewCycles')
    : t(`pattern.verdicts.${verdict}`);
}

function createTableBlocks(
  localization: Localization,
  report: Report,
): ReportBlock[] {
  const comparisonTables = createComparisonTables(localization, report);
  const tables =
    comparisonTables.length > 0
      ? comparisonTables
      : createFrequencyTables(localization, report);
  return tables.length > 0
    ? [
        ...tables,
        { type: 'footnote', text: localization.t('report.summary.scales') },
      ]
    : [];
}

function createTreatmentBlock(
  localization: Localization,
  { treatments }: Report,
): ReportBlock {
  const { t } = localization;
  const entries = treatments.map(treatment => {
    const { name, dose } = treatment;
    return {
      label: describeTreatmentDates(localization, treatment),
      text: dose ? t('report.summary.treatmentWithDose', { name, dose }) : name,
    };
  });
  return entries.length > 0
    ? { type: 'list', entries }
    : { type: 'paragraph', text: t('report.summary.noTreatments') };
}

export function createSummaryPart(
  localization: Localization,
  report: Report,
): ReportPart {
  const { t, formatDate } = localization;
  const { sections, createdDate } = report;
  const kind = getSpanKind(sections);
  const dates = formatDateRange(localization, {
    startDate: sections[0]!.range.startDate,
    endDate: sections.at(-1)!.range.endDate,
  });
  const cycleFacts =
    kind === 'cycle' ? listCycleFacts(localization, report) : [];
  const findings: ReportBlock[] =
    kind === 'cycle'
      ? [
          { type: 'heading', text: t('report.summary.comparisonTitle') },
          { type: 'lead', text: describeFindings(localization, report) },
        ]
      : [{ type: 'lead', text: t('report.summary.noPeriods') }];
  return {
    title: t('report.summary.title'),
    subtitle: `${dates} · ${describeSpanCount(localization, kind, sections.length)}`,
    blocks: [
      { type: 'paragraph', text: t('pattern.notDiagnosis') },
      {
        type: 'facts',
        entries: [...cycleFacts, createLoggedDaysFact(localization, report)],
      },
      ...findings,
      ...createTableBlocks(localization, report),
      { type: 'heading', text: t('pattern.links.treatments') },
      createTreatmentBlock(localization, report),
      {
        type: 'footnote',
        text: t('report.summary.createdOn', {
          date: formatDate(createdDate, 'longDate'),
        }),
      },
    ],
  };
}

import { getSpanKind, type Report } from '../../domain/report';
import type { Localization } from '../../i18n/localization';
import type { ReportBlock, ReportDocument, ReportPart } from './reportDocument';
import { createSectionPart } from './sectionPart';
import { createSummaryPart } from './summaryPart';

function createMethodPart({ t }: Localization, report: Report): ReportPart {
  const createTopic = (title: string, texts: string[]): ReportBlock[] => [
    { type: 'heading', text: title },
    ...texts.map((text): ReportBlock => ({ type: 'paragraph', text })),
  ];
  return {
    title: t('report.method.title'),
    subtitle: t('pattern.notDiagnosis'),
    blocks: [
      ...createTopic(t('report.method.recordTitle'), [
        t('report.method.record'),
        ...(report.includesNotes ? [] : [t('report.method.notesOmitted')]),
      ]),
      ...createTopic(t('report.method.scalesTitle'), [
        t('report.method.levels'),
        t('report.method.ratings'),
      ]),
      ...(getSpanKind(report.sections) === 'cycle'
        ? createTopic(t('report.method.comparisonTitle'), [
            t('report.method.windows'),
            t('report.method.elevated'),
            t('report.method.pattern'),
          ])
        : []),
      ...createTopic(t('report.method.notAskedTitle'), [
        t('report.method.notAsked'),
      ]),
    ],
  };
}

export function createReportDocument(
  localization: Localization,
  report: Report,
): ReportDocument {
  return {
    language: localization.language,
    summary: createSummaryPart(localization, report),
    details: [
      ...report.sections.map(section =>
        createSectionPart(localization, report, section),
      ),
      createMethodPart(localization, report),
    ],
  };
}

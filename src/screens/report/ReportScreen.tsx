import FileText from 'lucide-react-native/icons/file-text';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import ShareIcon from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { DeferredContent } from '../../components/DeferredContent';
import { EmptyState } from '../../components/EmptyState';
import { SwitchRow } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import type { ReportSpan } from '../../domain/report';
import type { ScreenProps } from '../../navigation/routes';
import { LanguageRow } from './LanguageRow';
import { ReportPreview } from './ReportPreview';
import { SpanRow } from './SpanRow';
import { useReport } from './useReport';
import { useReportSpans } from './useReportSpans';

function ReportForm({ availableSpans }: { availableSpans: ReportSpan[] }) {
  const { t } = useTranslation();
  const report = useReport(availableSpans);
  const footer = (
    <Button
      label={t('report.share')}
      icon={ShareIcon}
      isBusy={report.isSharing}
      onPress={report.shareReport}
    />
  );
  return (
    <Screen title={t('report.title')} footer={footer}>
      <RowGroup>
        <SpanRow
          availableSpans={availableSpans}
          selectedSpans={report.spans}
          onChange={report.chooseSpans}
        />
        <LanguageRow
          language={report.reportDocument.language}
          onChange={report.chooseLanguage}
        />
        <SwitchRow
          icon={NotebookPen}
          label={t('report.includeNotes')}
          description={t('report.includeNotesDescription')}
          isOn={report.includesNotes}
          onChange={report.setIncludesNotes}
        />
      </RowGroup>
      <AppText variant="footnote" color="textMuted" align="center">
        {t('report.notice')}
      </AppText>
      <DeferredContent>
        <ReportPreview reportDocument={report.reportDocument} />
      </DeferredContent>
    </Screen>
  );
}

export function ReportScreen({ navigation }: ScreenProps<'Report'>) {
  const { t } = useTranslation();
  const availableSpans = useReportSpans();
  return availableSpans.length > 0 ? (
    <ReportForm availableSpans={availableSpans} />
  ) : (
    <Screen title={t('report.title')}>
      <EmptyState
        icon={FileText}
        title={t('report.emptyTitle')}
        message={t('report.emptyMessage')}
      >
        <Button
          label={t('statistics.empty.action')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Today' })}
        />
      </EmptyState>
    </Screen>
  );
}

import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { ChoiceRow } from '../../components/Row';
import { DividedList } from '../../components/RowGroup';
import { SegmentedControl } from '../../components/SegmentedControl';
import { ESTIMATED_PERIOD_LENGTH } from '../../domain/import';
import { SEVERITIES, type Severity } from '../../domain/model';
import type { LoadedHistory } from '../../services/backup/loadImport';
import { useFormatPeriod } from './useFormatPeriod';
import type { ImportPreviewModel } from './useImportPreview';

const REVIEWED_PERIOD_COUNT = 6;

interface HistoryChoicesProps {
  file: LoadedHistory;
  preview: ImportPreviewModel;
}

/** What another app's file leaves open: missing ends, predicted periods and severity. */
export function HistoryChoices({ file, preview }: HistoryChoicesProps) {
  const { t } = useTranslation();
  const formatPeriod = useFormatPeriod();
  const latestPeriods = preview.newPeriods
    .slice(-REVIEWED_PERIOD_COUNT)
    .reverse();
  return (
    <>
      {file.estimatedEndCount > 0 && preview.canConfirm && (
        <Banner
          icon={Info}
          message={t('backup.preview.estimatedEnds', {
            count: file.estimatedEndCount,
            days: ESTIMATED_PERIOD_LENGTH,
          })}
        />
      )}
      {file.source === 'flo' && latestPeriods.length > 0 && (
        <Card title={t('backup.preview.floTitle')}>
          <AppText variant="footnote" color="textMuted">
            {t('backup.preview.floMessage')}
          </AppText>
          <DividedList>
            {latestPeriods.map(period => (
              <ChoiceRow
                key={period.id}
                role="checkbox"
                label={formatPeriod(period)}
                isSelected={!preview.omittedPeriodIds.includes(period.id)}
                onPress={() => preview.togglePeriod(period.id)}
              />
            ))}
          </DividedList>
        </Card>
      )}
      {preview.additions.symptomEntries.length > 0 && (
        <Card title={t('backup.preview.severityTitle')}>
          <AppText variant="footnote" color="textMuted">
            {t('backup.preview.severityMessage', {
              source: t(`backup.sources.${file.source}`),
            })}
          </AppText>
          <SegmentedControl<Severity>
            label={t('backup.preview.severityTitle')}
            segments={SEVERITIES.map(value => ({
              value,
              label: t(`common.severities.${value}`),
            }))}
            value={preview.severity}
            onChange={preview.setSeverity}
          />
        </Card>
      )}
    </>
  );
}

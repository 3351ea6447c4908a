import { AppText } from '../../components/AppText';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { SKIP_REASONS, type SkippedItem } from '../../domain/import';
import { useLocalization } from '../../hooks/useLocalization';
import { useFormatPeriod } from './useFormatPeriod';

const MAX_LISTED_PERIODS = 5;

export function SkippedList({ skippedItems }: { skippedItems: SkippedItem[] }) {
  const { t, formatInteger } = useLocalization();
  const formatPeriod = useFormatPeriod();

  function describePeriods(items: SkippedItem[]): string | undefined {
    const periods = items.flatMap(item => item.period ?? []);
    const lines = periods.slice(0, MAX_LISTED_PERIODS).map(formatPeriod);
    if (periods.length > lines.length) {
      lines.push(
        t('backup.preview.morePeriods', {
          count: periods.length - lines.length,
        }),
      );
    }
    return lines.join('\n') || undefined;
  }

  if (skippedItems.length === 0) {
    return null;
  }
  return (
    <RowGroup title={t('backup.preview.skippedTitle')}>
      {SKIP_REASONS.map(reason => {
        const items = skippedItems.filter(item => item.reason === reason);
        return (
          items.length > 0 && (
            <Row
              key={reason}
              label={t(`backup.skipReasons.${reason}`)}
              description={describePeriods(items)}
            >
              <AppText variant="heading" color="textMuted">
                {formatInteger(items.length)}
              </AppText>
            </Row>
          )
        );
      })}
    </RowGroup>
  );
}

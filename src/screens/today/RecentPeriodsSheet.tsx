import Droplet from 'lucide-react-native/icons/droplet';
import { Fragment } from 'react';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { DateField } from '../../components/DateTimeField';
import { Divider } from '../../components/Divider';
import { InlineError } from '../../components/InlineError';
import { PeriodEndField } from '../../components/PeriodEndField';
import { Row } from '../../components/Row';
import { useLocalization } from '../../hooks/useLocalization';
import { getFieldError } from '../../hooks/usePeriodWrites';
import { getPeriodDatesText } from '../../i18n/periodText';
import { useRecentPeriodsForm } from './useRecentPeriodsForm';

interface RecentPeriodsSheetProps {
  isVisible: boolean;
  onClose(): void;
}

/** Chosen dates survive closing the sheet, so it needs no question about discarding them. */
export function RecentPeriodsSheet({
  isVisible,
  onClose,
}: RecentPeriodsSheetProps) {
  const localization = useLocalization();
  const { t } = localization;
  const form = useRecentPeriodsForm(onClose);
  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('periods.recentSheet.title')}
      message={t('periods.recentSheet.message')}
      onClose={onClose}
      footer={
        <>
          <InlineError message={form.formErrorMessage} />
          <Button
            label={t('common.actions.save')}
            onPress={() => isVisible && form.saveDrafts()}
          />
          <Button
            variant="plain"
            label={t('common.actions.notNow')}
            onPress={onClose}
          />
        </>
      }
    >
      {form.loggedPeriods.map(period => (
        <Row
          key={period.id}
          icon={Droplet}
          label={getPeriodDatesText(period, localization)}
          description={t('periods.recentSheet.logged')}
        />
      ))}
      {form.rows.map(
        ({ number, draft, labels, error, changeDraft, changeStart }) => (
          <Fragment key={number}>
            <DateField
              label={labels.startDate}
              value={draft?.startDate ?? form.initialPickerDate}
              isEmpty={!draft}
              maximumDate={form.currentDate}
              error={getFieldError(error, 'startDate')}
              onChange={changeStart}
            />
            {draft && (
              <>
                <PeriodEndField
                  label={labels.endDate}
                  draft={draft}
                  error={getFieldError(error, 'endDate')}
                  onChange={endDate => changeDraft({ ...draft, endDate })}
                />
                <Button
                  variant="plain"
                  shape="pill"
                  label={t('periods.recentSheet.skip', { number })}
                  onPress={() => changeDraft(undefined)}
                />
                <Divider />
              </>
            )}
          </Fragment>
        ),
      )}
    </BottomSheet>
  );
}

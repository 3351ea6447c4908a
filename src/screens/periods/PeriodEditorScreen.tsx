import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { DateField } from '../../components/DateTimeField';
import { FormScreen } from '../../components/FormScreen';
import { PeriodEndField } from '../../components/PeriodEndField';
import { PeriodEndSheet } from '../../components/PeriodEndSheet';
import { getFieldError } from '../../hooks/usePeriodWrites';
import type { ScreenProps } from '../../navigation/routes';
import { PeriodDayStrip } from './PeriodDayStrip';
import { usePeriodForm } from './usePeriodForm';

export function PeriodEditorScreen({ route }: ScreenProps<'PeriodEditor'>) {
  const { t } = useTranslation();
  const form = usePeriodForm(route.params);
  const { draft, error, formExit } = form;
  const { id } = draft;
  const deletion =
    id === undefined
      ? undefined
      : {
          label: t('periods.editor.delete'),
          title: t('periods.editor.deleteTitle'),
          message: t('periods.editor.deleteMessage'),
          onConfirm: () => form.deletePeriod(id),
        };

  return (
    <FormScreen
      title={t(`periods.actions.${deletion ? 'edit' : 'add'}`)}
      formExit={formExit}
      deletion={deletion}
      error={getFieldError(error)}
      onSave={form.saveDraft}
    >
      <Card>
        <DateField
          label={t('periods.editor.start')}
          value={draft.startDate}
          maximumDate={form.currentDate}
          error={getFieldError(error, 'startDate')}
          onChange={form.changeStart}
        />
        <PeriodEndField
          label={t('periods.editor.end')}
          draft={draft}
          error={getFieldError(error, 'endDate')}
          onChange={form.changeEnd}
        />
      </Card>
      <PeriodDayStrip period={draft} currentDate={form.currentDate} />
      <PeriodEndSheet sheet={form.endSheet} onSaved={formExit.exitForm} />
    </FormScreen>
  );
}

import { useTranslation } from 'react-i18next';
import { DateField } from '../../components/DateTimeField';
import { FormScreen } from '../../components/FormScreen';
import { SwitchRow } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { TextField } from '../../components/TextField';
import { getLaterDate } from '../../domain/date';
import {
  MAX_TREATMENT_DOSE_LENGTH,
  MAX_TREATMENT_NAME_LENGTH,
} from '../../domain/model';
import type { TreatmentDraft } from '../../domain/treatment';
import { useAppStoreApi } from '../../hooks/useAppStore';
import { useForm } from '../../hooks/useForm';
import { useTreatments } from '../../hooks/useTreatments';
import type { ScreenProps } from '../../navigation/routes';

export function TreatmentEditorScreen({
  route: { params },
}: ScreenProps<'TreatmentEditor'>) {
  const { t } = useTranslation();
  const { currentDate, saveTreatment, deleteTreatment } =
    useAppStoreApi().getState();
  const treatment = useTreatments().find(
    ({ id }) => id === params?.treatmentId,
  );
  const { values, problem, formExit, changeValues, submitForm, writeAndExit } =
    useForm(
      (): TreatmentDraft =>
        treatment ?? {
          name: '',
          dose: '',
          startDate: currentDate,
          endDate: null,
        },
      draft => saveTreatment(draft, treatment?.id),
    );

  return (
    <FormScreen
      title={treatment ? t('treatments.editTitle') : t('treatments.newTitle')}
      formExit={formExit}
      onSave={submitForm}
      deletion={
        treatment && {
          label: t('treatments.delete'),
          title: t('treatments.deleteTitle'),
          message: t('treatments.deleteMessage'),
          onConfirm: () => writeAndExit(() => deleteTreatment(treatment.id)),
        }
      }
    >
      <TextField
        label={t('treatments.name')}
        placeholder={t('treatments.namePlaceholder')}
        maxLength={MAX_TREATMENT_NAME_LENGTH}
        error={problem === 'nameRequired' ? t('treatments.nameRequired') : null}
        value={values.name}
        onChangeText={name => changeValues({ name })}
      />
      <TextField
        label={t('treatments.dose')}
        placeholder={t('treatments.dosePlaceholder')}
        maxLength={MAX_TREATMENT_DOSE_LENGTH}
        value={values.dose}
        onChangeText={dose => changeValues({ dose })}
      />
      <DateField
        label={t('treatments.startDate')}
        value={values.startDate}
        onChange={startDate => changeValues({ startDate })}
      />
      <RowGroup>
        <SwitchRow
          label={t('treatments.ongoing')}
          isOn={values.endDate === null}
          onChange={isOngoing =>
            changeValues({
              endDate: isOngoing
                ? null
                : getLaterDate(values.startDate, currentDate),
            })
          }
        />
      </RowGroup>
      {values.endDate !== null && (
        <DateField
          label={t('treatments.endDate')}
          error={
            problem === 'endBeforeStart' ? t('treatments.endBeforeStart') : null
          }
          value={values.endDate}
          onChange={endDate => changeValues({ endDate })}
        />
      )}
    </FormScreen>
  );
}

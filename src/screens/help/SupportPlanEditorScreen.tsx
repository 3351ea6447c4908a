import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/FormScreen';
import { TextField } from '../../components/TextField';
import {
  MAX_CONTACT_NAME_LENGTH,
  MAX_CONTACT_PHONE_LENGTH,
  MAX_SUPPORT_PLAN_LENGTH,
} from '../../domain/model';
import { useAppStore } from '../../hooks/useAppStore';
import { useForm } from '../../hooks/useForm';
import { useSupportPlan } from './useSupportPlan';

export function SupportPlanEditorScreen() {
  const { t } = useTranslation();
  const savedPlan = useSupportPlan();
  const saveSupportPlan = useAppStore(state => state.saveSupportPlan);
  const { values, problem, formExit, changeValues, submitForm } = useForm(
    () => savedPlan,
    saveSupportPlan,
  );

  return (
    <FormScreen
      title={t('help.plan.title')}
      formExit={formExit}
      onSave={submitForm}
    >
      <TextField
        autoCapitalize="words"
        label={t('help.plan.contactName')}
        placeholder={t('help.plan.contactPlaceholder')}
        maxLength={MAX_CONTACT_NAME_LENGTH}
        value={values.contactName}
        onChangeText={contactName => changeValues({ contactName })}
      />
      <TextField
        inputMode="tel"
        label={t('help.plan.contactPhone')}
        maxLength={MAX_CONTACT_PHONE_LENGTH}
        error={problem === 'invalidPhone' ? t('help.plan.invalidPhone') : null}
        value={values.contactPhone}
        onChangeText={contactPhone => changeValues({ contactPhone })}
      />
      <TextField
        multiline
        label={t('help.plan.planText')}
        placeholder={t('help.plan.planPlaceholder')}
        maxLength={MAX_SUPPORT_PLAN_LENGTH}
        value={values.planText}
        onChangeText={planText => changeValues({ planText })}
      />
    </FormScreen>
  );
}

import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { hasSupportPlan } from '../../domain/model';
import { CallRow } from './CallRow';
import { useSupportPlan } from './useSupportPlan';

export function SupportPlanCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plan = useSupportPlan();
  const { contactName, contactPhone, planText } = plan;
  const isEmpty = !hasSupportPlan(plan);
  return (
    <Card title={t('help.plan.title')}>
      {isEmpty && <AppText color="textMuted">{t('help.plan.empty')}</AppText>}
      {contactPhone !== '' && (
        <CallRow
          name={contactName || t('help.plan.unnamedContact')}
          phoneNumber={contactPhone}
        />
      )}
      {contactPhone === '' && contactName !== '' && (
        <AppText variant="label">{contactName}</AppText>
      )}
      {planText !== '' && <AppText>{planText}</AppText>}
      <Button
        variant="secondary"
        icon={Pencil}
        label={isEmpty ? t('help.plan.write') : t('help.plan.edit')}
        onPress={() => navigation.navigate('SupportPlanEditor')}
      />
    </Card>
  );
}

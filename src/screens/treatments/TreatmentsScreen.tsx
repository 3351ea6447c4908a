import Pill from 'lucide-react-native/icons/pill';
import Plus from 'lucide-react-native/icons/plus';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LinkRow } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { useLocalization } from '../../hooks/useLocalization';
import { useTreatments } from '../../hooks/useTreatments';
import { describeTreatmentDates } from '../../i18n/treatmentText';
import type { ScreenProps } from '../../navigation/routes';

export function TreatmentsScreen({ navigation }: ScreenProps<'Treatments'>) {
  const localization = useLocalization();
  const { t } = localization;
  const treatments = [...useTreatments()].reverse();
  const addButton = (
    <Button
      icon={Plus}
      label={t('treatments.add')}
      onPress={() => navigation.navigate('TreatmentEditor')}
    />
  );

  if (treatments.length === 0) {
    return (
      <Screen title={t('treatments.title')}>
        <EmptyState
          icon={Pill}
          title={t('treatments.emptyTitle')}
          message={t('treatments.emptyMessage')}
        >
          {addButton}
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen title={t('treatments.title')} footer={addButton}>
      <RowGroup>
        {treatments.map(treatment => (
          <LinkRow
            key={treatment.id}
            icon={Pill}
            label={treatment.name}
            value={treatment.dose || undefined}
            description={describeTreatmentDates(localization, treatment)}
            onPress={() =>
              navigation.navigate('TreatmentEditor', {
                treatmentId: treatment.id,
              })
            }
          />
        ))}
      </RowGroup>
      <AppText variant="footnote" color="textMuted" align="center">
        {t('treatments.note')}
      </AppText>
    </Screen>
  );
}

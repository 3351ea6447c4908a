import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Droplet from 'lucide-react-native/icons/droplet';
import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { PeriodEndSheet } from '../../components/PeriodEndSheet';
import { QuestionSheet } from '../../components/QuestionSheet';
import type { DayPeriods } from '../../domain/cycle';
import type { LocalDate } from '../../domain/date';
import type { PeriodRecord } from '../../domain/model';
import { useLocalization } from '../../hooks/useLocalization';
import { usePeriodActions } from '../../hooks/usePeriodActions';
import { useSheet } from '../../hooks/useSheet';
import { useSinglePress } from '../../hooks/useSinglePress';
import { spacing } from '../../theme';

interface DayPeriodButtonsProps extends DayPeriods<PeriodRecord> {
  date: LocalDate;
}

export function DayPeriodButtons({
  date,
  containingPeriod,
  endablePeriod,
  movablePeriod,
}: DayPeriodButtonsProps) {
  const { t, formatDate } = useLocalization();
  const navigation = useNavigation();
  const actions = usePeriodActions();
  const moveSheet = useSheet<PeriodRecord>();
  const periodToMove = moveSheet.subject;

  const pressMainButton = useSinglePress(() => {
    if (containingPeriod) {
      navigation.navigate('PeriodEditor', { periodId: containingPeriod.id });
    } else if (movablePeriod) {
      moveSheet.openSheet(movablePeriod);
    } else {
      actions.startPeriod(date);
    }
  });

  return (
    <View style={styles.buttons}>
      <Button
        variant="secondary"
        icon={containingPeriod ? Pencil : Droplet}
        label={t(`periods.actions.${containingPeriod ? 'edit' : 'markStart'}`)}
        onPress={pressMainButton}
      />
      {endablePeriod && (
        <Button
          variant="secondary"
          icon={Check}
          label={t('periods.actions.markEnd')}
          onPress={() => actions.endPeriod(endablePeriod, date)}
        />
      )}
      {periodToMove && (
        <QuestionSheet
          sheet={moveSheet}
          title={t('periods.moveSheet.title')}
          message={t('periods.moveSheet.message', {
            date: formatDate(periodToMove.startDate, 'dayMonth'),
          })}
          answers={[
            {
              label: t('periods.moveSheet.move', {
                date: formatDate(date, 'dayMonth'),
              }),
              onPress: () => actions.movePeriodStart(periodToMove, date),
            },
            {
              label: t('periods.moveSheet.separate'),
              onPress: () => actions.startPeriod(date),
            },
          ]}
        />
      )}
      <PeriodEndSheet sheet={actions.endSheet} />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm },
});

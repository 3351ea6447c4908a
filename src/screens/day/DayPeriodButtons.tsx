import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Droplet from 'lucide-react-native/icons/droplet';
import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, View } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { PeriodEndSheet } from '../../components/PeriodEndSheet';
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
  const { subject: periodToMove, answerSheet } = moveSheet;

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
        <BottomSheet
          isVisible={moveSheet.isVisible}
          title={t('periods.moveSheet.title')}
          message={t('periods.moveSheet.message', {
            date: formatDate(periodToMove.startDate, 'dayMonth'),
          })}
          onClose={moveSheet.closeSheet}
        >
          <Button
            label={t('periods.moveSheet.move', {
              date: formatDate(date, 'dayMonth'),
            })}
            onPress={() =>
              answerSheet(() => actions.movePeriodStart(periodToMove, date))
            }
          />
          <Button
            variant="secondary"
            label={t('periods.moveSheet.separate')}
            onPress={() => answerSheet(() => actions.startPeriod(date))}
          />
          <Button
            variant="plain"
            label={t('common.actions.cancel')}
            onPress={moveSheet.closeSheet}
          />
        </BottomSheet>
      )}
      <PeriodEndSheet sheet={actions.endSheet} />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm },
});

import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Droplet from 'lucide-react-native/icons/droplet';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Share from 'lucide-react-native/icons/share';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { CyclePrompt } from '../../components/CyclePrompt';
import { LongCyclePrompt } from '../../components/LongCyclePrompt';
import { PeriodEndSheet } from '../../components/PeriodEndSheet';
import {
  getCurrentPeriodAction,
  isPeriodDue,
  suggestEndDate,
  type CycleStatus,
} from '../../domain/cycle';
import type { LocalDate } from '../../domain/date';
import type { PeriodRecord } from '../../domain/model';
import { useAppStore, useAppStoreApi } from '../../hooks/useAppStore';
import { useLocalization } from '../../hooks/useLocalization';
import { usePeriodActions } from '../../hooks/usePeriodActions';
import { useSheet } from '../../hooks/useSheet';
import { useSinglePress } from '../../hooks/useSinglePress';
import { spacing } from '../../theme';
import { SamePeriodSheet } from './SamePeriodSheet';

const START_BUTTON = { labelKey: 'start', icon: Droplet } as const;
const END_BUTTON = { labelKey: 'end', icon: Check } as const;
const PERIOD_BUTTONS = {
  start: START_BUTTON,
  askReopen: START_BUTTON,
  edit: { labelKey: 'edit', icon: Pencil },
  end: END_BUTTON,
  askEnd: END_BUTTON,
  confirmEnd: END_BUTTON,
  reopen: { labelKey: 'reopen', icon: RotateCcw },
} as const;

interface ForgottenEndPromptProps {
  period: PeriodRecord;
  onAccept(period: PeriodRecord, endDate: LocalDate): void;
}

function ForgottenEndPrompt({ period, onAccept }: ForgottenEndPromptProps) {
  const { t, formatDate } = useLocalization();
  const endDate = useAppStore(state =>
    suggestEndDate(period.startDate, state.periods, state.currentDate),
  );
  return (
    <CyclePrompt
      message={t('periods.today.stillOpen', {
        date: formatDate(period.startDate, 'dayMonth'),
      })}
      actionLabel={t('periods.endSheet.endedOn', {
        date: formatDate(endDate, 'dayMonth'),
      })}
      onPress={() => onAccept(period, endDate)}
    />
  );
}

/** The period button, the Share button, and at most one question about the periods. */
export function PeriodControls({ status }: { status: CycleStatus }) {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const store = useAppStoreApi();
  const periods = useAppStore(state => state.periods);
  const currentDate = useAppStore(state => state.currentDate);
  const actions = usePeriodActions();
  const samePeriodSheet = useSheet<PeriodRecord>();

  const pressPeriodButton = useSinglePress(() => {
    const { date } = store.getState().syncClock();
    const action = getCurrentPeriodAction(store.getState().periods, date);
    switch (action.type) {
      case 'start':
        return actions.startPeriod(date);
      case 'end':
        return actions.endPeriod(action.period, date);
      case 'reopen':
        return actions.reopenPeriod(action.period);
      case 'askReopen':
        return samePeriodSheet.openSheet(action.period);
      case 'edit':
        return navigation.navigate('PeriodEditor', {
          periodId: action.period.id,
        });
      case 'askEnd':
      case 'confirmEnd':
        return actions.endSheet.openSheet({ openPeriod: action.period });
    }
  });

  const currentAction = getCurrentPeriodAction(periods, currentDate);
  const { labelKey, icon } = PERIOD_BUTTONS[currentAction.type];
  const isProminent =
    currentAction.type === 'start' &&
    status.noPredictionReason !== 'paused' &&
    isPeriodDue(status, currentDate);
  return (
    <>
      <View style={styles.buttons}>
        <Button
          variant={isProminent ? 'primary' : 'secondary'}
          icon={icon}
          label={t(`periods.actions.${labelKey}`)}
          onPress={pressPeriodButton}
          style={styles.periodButton}
        />
        <Button
          variant="secondary"
          icon={Share}
          label={t('periods.actions.share')}
          onPress={() => navigation.navigate('Share')}
          style={styles.shareButton}
        />
      </View>
      {currentAction.type === 'confirmEnd' ? (
        <ForgottenEndPrompt
          period={currentAction.period}
          onAccept={actions.endPeriod}
        />
      ) : (
        <LongCyclePrompt />
      )}
      <PeriodEndSheet sheet={actions.endSheet} />
      <SamePeriodSheet
        sheet={samePeriodSheet}
        onReopen={actions.reopenPeriod}
        onStartSeparate={() =>
          actions.startPeriod(store.getState().syncClock().date)
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // Share keeps its natural width beside the period button, and fills the row once it wraps.
  periodButton: { flexGrow: 100, maxWidth: '100%' },
  shareButton: { flexGrow: 1 },
});

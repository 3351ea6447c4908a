import Droplets from 'lucide-react-native/icons/droplets';
import Plus from 'lucide-react-native/icons/plus';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { LongCyclePrompt } from '../../components/LongCyclePrompt';
import { SectionLabel } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { useScreenContentStyle } from '../../components/ScreenFrame';
import { listCycleIntervals } from '../../domain/cycle';
import { useAppStore } from '../../hooks/useAppStore';
import { useCycleOptions } from '../../hooks/useCycleOptions';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { PeriodCard } from './PeriodCard';
import { PredictionCard } from './PredictionCard';

const INITIAL_ROW_COUNT = 5;

function PeriodList() {
  const { t } = useTranslation();
  const contentStyle = useScreenContentStyle();
  const periods = useAppStore(state => state.periods);
  const options = useCycleOptions();
  const rows = useMemo(() => {
    const intervals = listCycleIntervals(periods, options);
    return periods
      .map((period, index) => ({ period, interval: intervals[index] }))
      .reverse();
  }, [options, periods]);

  return (
    <FlatList
      data={rows}
      keyExtractor={row => row.period.id}
      renderItem={({ item }) => <PeriodCard {...item} />}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={7}
      contentContainerStyle={[contentStyle, styles.list]}
      ListHeaderComponent={
        <View style={styles.header}>
          <PredictionCard />
          <LongCyclePrompt />
          <SectionLabel>{t('periods.list.history')}</SectionLabel>
        </View>
      }
      ListFooterComponent={
        <AppText variant="footnote" color="textMuted" align="center">
          {t('periods.list.footnote')}
        </AppText>
      }
    />
  );
}

export function PeriodsScreen({ navigation }: ScreenProps<'Periods'>) {
  const { t } = useTranslation();
  const hasPeriods = useAppStore(state => state.periods.length > 0);
  const addButton = (
    <Button
      icon={Plus}
      label={t('periods.actions.add')}
      onPress={() => navigation.navigate('PeriodEditor')}
    />
  );
  return (
    <Screen
      title={t('periods.list.title')}
      isScrollable={!hasPeriods}
      footer={hasPeriods && addButton}
      headerAction={
        <IconButton
          icon={SlidersHorizontal}
          label={t('periods.settings.title')}
          onPress={() => navigation.navigate('CycleSettings')}
        />
      }
    >
      {hasPeriods ? (
        <PeriodList />
      ) : (
        <EmptyState
          icon={Droplets}
          title={t('periods.list.emptyTitle')}
          message={t('periods.list.emptyMessage')}
        >
          {addButton}
        </EmptyState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  header: { gap: spacing.md },
});

import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Moon from 'lucide-react-native/icons/moon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DeferredContent } from '../../components/DeferredContent';
import { EmptyState } from '../../components/EmptyState';
import { LinkCard } from '../../components/LinkCard';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TabScreen } from '../../components/TabScreen';
import {
  RANGE_MONTH_COUNTS,
  type RangeMonthCount,
} from '../../domain/statistics';
import { useLocalization } from '../../hooks/useLocalization';
import { usePatternOverview } from '../../hooks/usePatternOverview';
import { describeVerdict } from '../../i18n/patternText';
import { MoodTrendCard } from './MoodTrendCard';
import { PhaseTableCard } from './PhaseTableCard';
import { SymptomDaysCard } from './SymptomDaysCard';
import { useStatistics } from './useStatistics';

function PatternLinkCard() {
  const localization = useLocalization();
  const { t } = localization;
  const navigation = useNavigation();
  const { verdict, patterns } = usePatternOverview();
  return (
    <LinkCard
      icon={Moon}
      tone="pms"
      title={t('pattern.title')}
      description={
        verdict === 'pattern'
          ? describeVerdict(localization, patterns[0])
          : t('statistics.patternInvitation')
      }
      onPress={() => navigation.navigate('Pattern')}
    />
  );
}

function RangeStatistics({ monthCount }: { monthCount: RangeMonthCount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const statistics = useStatistics(monthCount);

  if (statistics === null) {
    return (
      <Card>
        <EmptyState
          icon={ChartColumn}
          title={t('statistics.empty.title')}
          message={t('statistics.empty.message')}
        >
          <Button
            label={t('statistics.empty.action')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Today' })}
          />
        </EmptyState>
      </Card>
    );
  }

  const { angerTrend, happinessTrend, symptomDays, phaseTable } = statistics;
  return (
    <>
      {angerTrend && <MoodTrendCard trend={angerTrend} />}
      {happinessTrend && <MoodTrendCard trend={happinessTrend} />}
      <DeferredContent>
        {symptomDays.length > 0 && (
          <SymptomDaysCard symptomDays={symptomDays} />
        )}
        <PhaseTableCard table={phaseTable} />
      </DeferredContent>
    </>
  );
}

export function StatisticsScreen() {
  const { t } = useTranslation();
  const [monthCount, setMonthCount] = useState<RangeMonthCount>(3);
  return (
    <TabScreen title={t('statistics.title')}>
      <PatternLinkCard />
      <SegmentedControl<RangeMonthCount>
        label={t('statistics.range')}
        segments={RANGE_MONTH_COUNTS.map(count => ({
          value: count,
          label: t('statistics.monthCount', { count }),
        }))}
        value={monthCount}
        onChange={setMonthCount}
      />
      <RangeStatistics monthCount={monthCount} />
    </TabScreen>
  );
}

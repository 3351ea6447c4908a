import { useNavigation } from '@react-navigation/native';
import Droplets from 'lucide-react-native/icons/droplets';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { Button } from '../../components/Button';
import { CheckInRow } from '../../components/CheckInRow';
import { DeferredContent } from '../../components/DeferredContent';
import { IconButton } from '../../components/IconButton';
import { SymptomsCard } from '../../components/SymptomsCard';
import { TabScreen } from '../../components/TabScreen';
import { getDefaultCheckInDate } from '../../domain/date';
import { useAppStore } from '../../hooks/useAppStore';
import { useLocalization } from '../../hooks/useLocalization';
import { BackupHintCard } from './BackupHintCard';
import { CheckInOffer } from './CheckInOffer';
import { CycleSection } from './CycleSection';
import { MoodCard } from './MoodCard';
import { YesterdayRow } from './YesterdayRow';

export function TodayScreen() {
  const { t, formatDate } = useLocalization();
  const navigation = useNavigation();
  const currentDate = useAppStore(state => state.currentDate);
  const isLateNight = useAppStore(state => state.isLateNight);

  return (
    <TabScreen
      title={t('shell.tabs.Today')}
      eyebrow={formatDate(currentDate, 'weekdayDayMonth')}
      headerActions={
        <>
          <Button
            variant="outline"
            shape="pill"
            icon={LifeBuoy}
            label={t('help.title')}
            onPress={() => navigation.navigate('Help')}
          />
          <IconButton
            icon={Droplets}
            label={t('today.openPeriods')}
            onPress={() => navigation.navigate('Periods')}
          />
        </>
      }
    >
      {isLateNight && <YesterdayRow />}
      <CycleSection />
      <MoodCard />
      <CheckInRow
        date={getDefaultCheckInDate(currentDate, isLateNight)}
        label={isLateNight ? t('checkIn.yesterdayTitle') : t('checkIn.title')}
      />
      <DeferredContent>
        <SymptomsCard />
        <BackupHintCard />
        <CheckInOffer />
      </DeferredContent>
    </TabScreen>
  );
}

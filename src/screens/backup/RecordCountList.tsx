import Activity from 'lucide-react-native/icons/activity';
import Bell from 'lucide-react-native/icons/bell';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Droplet from 'lucide-react-native/icons/droplet';
import Heart from 'lucide-react-native/icons/heart';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pill from 'lucide-react-native/icons/pill';
import Settings from 'lucide-react-native/icons/settings';
import Sun from 'lucide-react-native/icons/sun';
import { AppText } from '../../components/AppText';
import type { Icon } from '../../components/icon';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import {
  countRecords,
  RECORD_TABLE_NAMES,
  type DiaryRecords,
  type RecordTableName,
} from '../../domain/backup/diaryRecords';
import { useLocalization } from '../../hooks/useLocalization';

const TABLE_ICONS: Record<RecordTableName, Icon> = {
  periods: Droplet,
  moodEntries: Heart,
  symptomEntries: Activity,
  symptomFreeDays: Sun,
  dayNotes: NotebookPen,
  checkInRatings: ClipboardCheck,
  treatments: Pill,
  trackingPauses: CirclePause,
  reminders: Bell,
  supportPlan: LifeBuoy,
};

interface RecordCountListProps {
  title: string;
  records: DiaryRecords;
  includesSettings: boolean;
}

export function RecordCountList({
  title,
  records,
  includesSettings,
}: RecordCountListProps) {
  const { t, formatInteger } = useLocalization();
  const counts = countRecords(records);
  return (
    <RowGroup title={title}>
      {RECORD_TABLE_NAMES.filter(name => counts[name] > 0).map(name => (
        <Row
          key={name}
          icon={TABLE_ICONS[name]}
          label={t(`backup.tables.${name}`)}
        >
          <AppText variant="heading">{formatInteger(counts[name])}</AppText>
        </Row>
      ))}
      {includesSettings && (
        <Row
          icon={Settings}
          label={t('backup.preview.settings')}
          description={t('backup.preview.settingsDescription')}
        />
      )}
    </RowGroup>
  );
}

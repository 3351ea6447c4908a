import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { getFirstEntryDate } from '../../database/diaryTables';
import { isBackupHintDue } from '../../domain/backup/backupHint';
import { applyUtcOffset } from '../../domain/date';
import { ENTRY_TABLE_NAMES } from '../../domain/model';
import { useAppStore } from '../../hooks/useAppStore';
import { useDiaryQuery } from '../../hooks/useDiaryQuery';
import { useLocalization } from '../../hooks/useLocalization';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';

/** Renders nothing unless a backup is due. */
export function BackupHintCard() {
  const { t, formatDate } = useLocalization();
  const navigation = useNavigation();
  const updateSettings = useUpdateSettings();
  const settings = useAppStore(state => state.settings);
  const currentDate = useAppStore(state => state.currentDate);
  const firstEntryDate = useDiaryQuery(ENTRY_TABLE_NAMES, getFirstEntryDate);
  const firstPeriodCreatedAt = useAppStore(
    state => state.periods[0]?.createdAt,
  );
  // A diary that holds only periods counts from the day of entering them, since they are often backdated.
  const firstRecordDate =
    firstEntryDate ??
    (firstPeriodCreatedAt === undefined
      ? null
      : applyUtcOffset(firstPeriodCreatedAt, 0).date);

  if (!isBackupHintDue(settings, firstRecordDate, currentDate)) {
    return null;
  }
  return (
    <Banner
      icon={Download}
      title={t('backup.hint.title')}
      message={
        settings.lastExportDate
          ? t('backup.hint.staleMessage', {
              date: formatDate(settings.lastExportDate, 'longDate'),
            })
          : t('backup.hint.firstMessage')
      }
      onDismiss={() => updateSettings({ backupHintDismissedDate: currentDate })}
    >
      <Button
        variant="outline"
        label={t('backup.hint.action')}
        onPress={() => navigation.navigate('Export')}
      />
    </Banner>
  );
}

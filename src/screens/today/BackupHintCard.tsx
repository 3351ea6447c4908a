import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { getFirstEntryDate } from '../../database/diaryTables';
import {
  getFirstRecordDate,
  isBackupHintDue,
} from '../../domain/backup/backupHint';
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
  const firstRecordDate = useAppStore(state =>
    getFirstRecordDate(firstEntryDate, state.periods),
  );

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

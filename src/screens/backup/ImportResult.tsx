import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useAppStore } from '../../hooks/useAppStore';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { RecordCountList } from './RecordCountList';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { ImportOutcome } from './useImportPreview';

export function ImportResult({ outcome }: { outcome: ImportOutcome }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const updateSettings = useUpdateSettings();
  const isFirstLaunch = useAppStore(
    state => !state.settings.privacyNoteDismissed,
  );
  const title = outcome.isBackup
    ? t('backup.result.restoredTitle')
    : t('backup.result.importedTitle');
  useAnnouncement(title);

  function openToday(): void {
    if (isFirstLaunch) {
      // The navigator then replaces the first-launch screens with the tabs.
      updateSettings({ privacyNoteDismissed: true });
    } else {
      navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });
    }
  }

  return (
    <Screen
      title={t('backup.import.title')}
      footer={<Button label={t('common.actions.done')} onPress={openToday} />}
    >
      <EmptyState
        icon={CircleCheck}
        title={title}
        message={t('backup.result.message')}
      />
      <RecordCountList
        title={t('backup.result.addedTitle')}
        records={outcome.addedRecords}
        includesSettings={outcome.mode === 'replace'}
      />
    </Screen>
  );
}

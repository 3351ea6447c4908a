import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { toSearchText } from '../../domain/text';
import { useAppStore } from '../../hooks/useAppStore';
import type { ScreenProps } from '../../navigation/routes';
import { useDeleteAll } from './useDeleteAll';

export function DeleteAllScreen({ navigation }: ScreenProps<'DeleteAll'>) {
  const { t } = useTranslation();
  const deleteAll = useDeleteAll();
  const hasExportedToday = useAppStore(
    state => state.settings.lastExportDate === state.currentDate,
  );
  const [typedText, setTypedText] = useState('');
  const word = t('backup.deleteAll.word');
  const isConfirmed = toSearchText(typedText.trim()) === toSearchText(word);

  return (
    <Screen
      title={t('backup.deleteAll.title')}
      footer={
        <>
          <TextField
            label={t('backup.deleteAll.fieldLabel', { word })}
            value={typedText}
            onChangeText={setTypedText}
            autoCapitalize="characters"
            autoCorrect={false}
            returnKeyType="done"
          />
          <Button
            variant="danger"
            icon={Trash}
            label={t('backup.deleteAll.confirm')}
            disabled={!isConfirmed}
            onPress={deleteAll}
          />
        </>
      }
    >
      <EmptyState
        icon={Trash}
        title={t('backup.deleteAll.heading')}
        message={t('backup.deleteAll.message')}
      />
      <Banner
        icon={Download}
        title={t('backup.deleteAll.exportTitle')}
        message={
          hasExportedToday
            ? t('backup.deleteAll.exportedMessage')
            : t('backup.deleteAll.exportMessage')
        }
      >
        <Button
          variant="outline"
          label={t('backup.export.title')}
          onPress={() => navigation.navigate('Export')}
        />
      </Banner>
    </Screen>
  );
}

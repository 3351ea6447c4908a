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
import { useTheme } from '../../hooks/useTheme';
import type { ScreenProps } from '../../navigation/routes';
import { useDeleteAll } from './useDeleteAll';

export function DeleteAllScreen({ navigation }: ScreenProps<'DeleteAll'>) {
  const { t } = useTranslation();
  const { hasLargeText } = useTheme();
  const deleteAll = useDeleteAll();
  const hasExportedToday = useAppStore(
    state => state.settings.lastExportDate === state.currentDate,
  );
  const [typedText, setTypedText] = useState('');
  const word = t('backup.deleteAll.word');
  const isConfirmed = toSearchText(typedText.trim()) === toSearchText(word);

  // With large text, it would not fit in the footer above the keyboard.
  const confirmation = (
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

        label={t('backup.deleteAll.confirm')}
        disabled={!isConfirmed}
        onPress={deleteAll}
      />
    </>
  );

  return (
    <Screen
      title={t('backup.deleteAll.title')}
      footer={!hasLargeText && confirmation}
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
      {hasLargeText && confirmation}
    </Screen>
  );
}

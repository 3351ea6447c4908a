import { useNavigation } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import type { LocalDate } from '../domain/date';
import { useDayRecords } from '../hooks/useDayRecords';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { LinkRow } from './Row';
import { RowGroup } from './RowGroup';

export function DayNoteCard({ date }: { date: LocalDate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [note] = useDayRecords('dayNotes', date);
  const openEditor = () => navigation.navigate('DayNoteEditor', { date });

  if (!note) {
    return (
      <RowGroup>
        <LinkRow
          icon={NotebookPen}
          label={t('entries.dayNote.add')}
          description={t('entries.dayNote.empty')}
          onPress={openEditor}
        />
      </RowGroup>
    );
  }
  return (
    <Card
      title={t('entries.dayNote.title')}
      accessory={
        <Button
          variant="soft"
          shape="pill"
          icon={Pencil}
          label={t('common.actions.edit')}
          aria-label={t('entries.dayNote.edit')}
          onPress={openEditor}
        />
      }
    >
      <AppText>{note.text}</AppText>
    </Card>
  );
}

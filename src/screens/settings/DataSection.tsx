import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import Upload from 'lucide-react-native/icons/upload';
import { LinkRow } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { useAppStore } from '../../hooks/useAppStore';
import { useLocalization } from '../../hooks/useLocalization';

export function DataSection() {
  const { t, formatDate } = useLocalization();
  const navigation = useNavigation();
  const lastExportDate = useAppStore(state => state.settings.lastExportDate);
  return (
    <RowGroup title={t('settings.sections.data')}>
      <LinkRow
        icon={Download}
        label={t('settings.export')}
        description={
          lastExportDate
            ? t('settings.lastExport', {
                date: formatDate(lastExportDate, 'shortDate'),
              })
            : t('settings.neverExported')
        }
        onPress={() => navigation.navigate('Export')}
      />
      <LinkRow
        icon={Upload}
        label={t('settings.import')}
        onPress={() => navigation.navigate('Import')}
      />
      <LinkRow
        icon={Trash}
        label={t('settings.deleteAll')}
        isDestructive
        onPress={() => navigation.navigate('DeleteAll')}
      />
    </RowGroup>
  );
}

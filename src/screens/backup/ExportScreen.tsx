import Archive from 'lucide-react-native/icons/archive';
import Download from 'lucide-react-native/icons/download';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Table from 'lucide-react-native/icons/table';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useAppStore } from '../../hooks/useAppStore';
import { useLocalization } from '../../hooks/useLocalization';
import { spacing } from '../../theme';
import { useExport } from './useExport';

const FORMATS = [
  { format: 'json', icon: Archive, variant: 'primary' },
  { format: 'csv', icon: Table, variant: 'secondary' },
] as const;

export function ExportScreen() {
  const { t, formatDate } = useLocalization();
  const lastExportDate = useAppStore(state => state.settings.lastExportDate);
  const { activeFormat, startExport } = useExport();

  return (
    <Screen title={t('backup.export.title')}>
      <EmptyState
        icon={Download}
        title={t('backup.export.heading')}
        message={
          lastExportDate
            ? t('backup.export.lastBackup', {
                date: formatDate(lastExportDate, 'longDate'),
              })
            : t('backup.export.noBackup')
        }
      />
      <Banner
        icon={LockOpen}
        title={t('backup.export.warningTitle')}
        message={t('backup.export.warning')}
      />
      {FORMATS.map(({ format, icon, variant }) => (
        <Card key={format} style={{ paddingTop: spacing.sm, gap: spacing.xs }}>
          <Row
            icon={icon}
            label={t(`backup.export.${format}.title`)}
            description={t(`backup.export.${format}.description`)}
          />
          <Button
            variant={variant}
            label={t(`backup.export.${format}.action`)}
            isBusy={activeFormat === format}
            disabled={activeFormat !== null}
            onPress={() => startExport(format)}
          />
        </Card>
      ))}
    </Screen>
  );
}

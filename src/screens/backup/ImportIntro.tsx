import Upload from 'lucide-react-native/icons/upload';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { SOURCE_ICONS } from './sourceIcons';

const SOURCES = Object.keys(SOURCE_ICONS) as (keyof typeof SOURCE_ICONS)[];

export function ImportIntro() {
  const { t } = useTranslation();
  return (
    <>
      <EmptyState
        icon={Upload}
        title={t('backup.import.heading')}
        message={t('backup.import.message')}
      />
      <RowGroup title={t('backup.import.sourcesTitle')}>
        {SOURCES.map(source => (
          <Row
            key={source}
            icon={SOURCE_ICONS[source]}
            label={t(`backup.sources.${source}`)}
            description={t(`backup.sourceHints.${source}`)}
          />
        ))}
      </RowGroup>
    </>
  );
}

import AppWindow from 'lucide-react-native/icons/app-window';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { useAdapters } from '../../hooks/useAdapters';
import { useAttemptOpen } from '../../hooks/useAttemptOpen';
import { SERIES_NAME } from '../../platform/siblingApps';
import { getStorePageUrl, getStoreSearchUrl } from './storeUrls';

export function SiblingAppsSection() {
  const { t } = useTranslation();
  const { links, siblingApps } = useAdapters();
  const attemptOpen = useAttemptOpen();
  const openUrl = (url: string) => attemptOpen(() => links.openUrl(url));
  return (
    <RowGroup title={t('settings.sections.series', { series: SERIES_NAME })}>
      {siblingApps.map(app => (
        <LinkRow
          key={app.playPackage}
          icon={AppWindow}
          label={app.name}
          trailingIcon={ArrowUpRight}
          onPress={() => openUrl(getStorePageUrl(links.appStore, app))}
        />
      ))}
      <LinkRow
        icon={Store}
        label={t(`settings.searchStore.${links.appStore}`)}
        trailingIcon={ArrowUpRight}
        onPress={() => openUrl(getStoreSearchUrl(links.appStore, SERIES_NAME))}
      />
    </RowGroup>
  );
}

import { useTranslation } from 'react-i18next';
import { DeferredContent } from '../../components/DeferredContent';
import { TabScreen } from '../../components/TabScreen';
import { AppearanceSection } from './AppearanceSection';
import { DataSection } from './DataSection';
import { GeneralSection } from './GeneralSection';
import { RemindersAndPrivacySection } from './RemindersAndPrivacySection';
import { SiblingAppsSection } from './SiblingAppsSection';
import { TrackingSection } from './TrackingSection';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('settings.title')}>
      <AppearanceSection />
      <RemindersAndPrivacySection />
      <DeferredContent>
        <TrackingSection />
        <DataSection />
        <GeneralSection />
        <SiblingAppsSection />
      </DeferredContent>
    </TabScreen>
  );
}

import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Screen } from '../../components/Screen';
import { CrisisLines } from './CrisisLines';
import { RegionRow } from './RegionRow';
import { SupportPlanCard } from './SupportPlanCard';

export function HelpScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('help.title')}>
      <AppText role="heading" variant="title">
        {t('help.headline')}
      </AppText>
      <AppText color="textMuted">{t('help.introduction')}</AppText>
      <CrisisLines>
        <RegionRow />
      </CrisisLines>
      <SupportPlanCard />
    </Screen>
  );
}

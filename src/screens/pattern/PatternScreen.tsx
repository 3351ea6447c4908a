import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileText from 'lucide-react-native/icons/file-text';
import Pill from 'lucide-react-native/icons/pill';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { DeferredContent } from '../../components/DeferredContent';
import { LinkCard } from '../../components/LinkCard';
import { LinkRow } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import type { PatternItem } from '../../domain/pattern';
import { usePatternOverview } from '../../hooks/usePatternOverview';
import { CycleGridCard } from './CycleGridCard';
import { ProgressCard } from './ProgressCard';
import { SummaryCard } from './SummaryCard';

export function PatternScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { patterns } = usePatternOverview();
  const [selectedItem, setSelectedItem] = useState<PatternItem | null>(null);
  const pattern =
    patterns.find(({ item }) => item === selectedItem) ?? patterns[0];

  return (
    <Screen title={t('pattern.title')}>
      <SummaryCard
        pattern={pattern}
        items={patterns.map(({ item }) => item)}
        onSelectItem={setSelectedItem}
      />
      {pattern.verdict === 'insufficientData' && (
        <ProgressCard pattern={pattern} />
      )}
      <DeferredContent>
        {pattern.knownDayCount > 0 && <CycleGridCard pattern={pattern} />}
        <LinkCard
          icon={FileText}
          title={t('pattern.links.report')}
          description={t('pattern.links.reportDescription')}
          onPress={() => navigation.navigate('Report')}
        />
        <RowGroup>
          <LinkRow
            icon={ClipboardList}
            label={t('pattern.links.checkIn')}
            description={t('pattern.links.checkInDescription')}
            onPress={() => navigation.navigate('CheckIn')}
          />
          <LinkRow
            icon={Pill}
            label={t('pattern.links.treatments')}
            description={t('pattern.links.treatmentsDescription')}
            onPress={() => navigation.navigate('Treatments')}
          />
        </RowGroup>
        <AppText variant="footnote" color="textMuted" align="center">
          {t('pattern.notDiagnosis')}
        </AppText>
      </DeferredContent>
    </Screen>
  );
}

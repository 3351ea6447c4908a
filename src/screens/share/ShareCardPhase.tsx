import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CycleRing } from '../../components/CycleRing';
import type { CycleStatus } from '../../domain/cycle';
import { useLocalization } from '../../hooks/useLocalization';
import {
  getCountdownText,
  getCycleDayText,
  getPhaseText,
} from '../../i18n/cycleText';
import type { Localization } from '../../i18n/localization';
import type { TextVariant } from '../../theme';

const MAX_HERO_TEXT_LENGTH = 4;
const MAX_TITLE_WORD_LENGTH = 12;

/** Returns the largest variant at which no word of `phaseText` breaks inside the ring. */
function selectPhaseVariant(phaseText: string): TextVariant {
  if (phaseText.length <= MAX_HERO_TEXT_LENGTH) {
    return 'hero';
  }
  const hasLongWord = phaseText
    .split(' ')
    .some(word => word.length > MAX_TITLE_WORD_LENGTH);
  return hasLongWord ? 'heading' : 'title';
}

/** Reasons such as "Needs 3 periods" address the tracker and mean nothing to a recipient. */
function getSubtitle(status: CycleStatus, localization: Localization): string {
  if (
    status.daysUntilPeriod !== null ||
    status.noPredictionReason === 'paused'
  ) {
    return getCountdownText(status, localization).sentence;
  }
  return (
    getCycleDayText(status, localization) ??
    localization.t('share.card.noPrediction')
  );
}

interface ShareCardPhaseProps {
  status: CycleStatus;
  ringSize: number;
}

export function ShareCardPhase({ status, ringSize }: ShareCardPhaseProps) {
  const localization = useLocalization();
  const phaseText = getPhaseText(status, localization);
  return (
    <View
      style={{ flexGrow: 1, alignItems: 'center', justifyContent: 'center' }}
    >
      <CycleRing status={status} size={ringSize}>
        <AppText
          variant={selectPhaseVariant(phaseText)}
          weight="bold"
          align="center"
        >
          {phaseText}
        </AppText>
        <AppText variant="footnote" weight="medium" align="center">
          {getSubtitle(status, localization)}
        </AppText>
      </CycleRing>
    </View>
  );
}

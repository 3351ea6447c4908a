import Activity from 'lucide-react-native/icons/activity';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import Brain from 'lucide-react-native/icons/brain';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Cookie from 'lucide-react-native/icons/cookie';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import MoonStar from 'lucide-react-native/icons/moon-star';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import ScanFace from 'lucide-react-native/icons/scan-face';
import WavesHorizontal from 'lucide-react-native/icons/waves-horizontal';
import Wind from 'lucide-react-native/icons/wind';
import Zap from 'lucide-react-native/icons/zap';
import type { Symptom } from '../domain/model';
import type { Icon } from './icon';

export const SYMPTOM_ICONS: Record<Symptom, Icon> = {
  headache: Brain,
  cramps: Zap,
  lowerBackPain: PersonStanding,
  bloating: CircleDashed,
  breastTenderness: HeartPulse,
  fatigue: BatteryLow,
  acne: ScanFace,
  insomnia: MoonStar,
  anxiety: Wind,
  nausea: WavesHorizontal,
  cravings: Cookie,
  moodSwings: Activity,
};

import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../hooks/useAdapters';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface StepperProps {
  label: string;
  value: number;
  minValue: number;
  maxValue: number;
  formatValue(value: number): string;
  onChange(value: number): void;
}

export function Stepper({
  label,
  value,
  minValue,
  maxValue,
  formatValue,
  onChange,
}: StepperProps) {
  const { t } = useTranslation();
  const { accessibility } = useAdapters();

  function changeValue(nextValue: number): void {
    onChange(nextValue);
    accessibility.announce(formatValue(nextValue));
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon={Minus}
        label={t('common.decrease', { label })}
        disabled={value <= minValue}
        onPress={() => changeValue(value - 1)}
      />
      <AppText variant="heading" align="center" style={styles.value}>
        {formatValue(value)}
      </AppText>
      <IconButton
        icon={Plus}
        label={t('common.increase', { label })}
        disabled={value >= maxValue}
        onPress={() => changeValue(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  value: { flex: 1 },
});

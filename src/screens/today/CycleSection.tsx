import { StyleSheet, View } from 'react-native';
import { useCycleStatus } from '../../hooks/useCycleStatus';
import { spacing } from '../../theme';
import { CycleHero } from './CycleHero';
import { CycleHint } from './CycleHint';
import { PeriodControls } from './PeriodControls';

export function CycleSection() {
  const status = useCycleStatus();
  return (
    <View style={styles.section}>
      <View style={styles.summary}>
        <CycleHero status={status} />
        <CycleHint status={status} />
      </View>
      <PeriodControls status={status} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10 },
  summary: { alignItems: 'center', gap: spacing.xs },
});

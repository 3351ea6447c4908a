import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../theme';
import { AppText } from './AppText';
import { ScreenFrame, type ScreenBodyProps } from './ScreenFrame';

interface TabScreenProps extends ScreenBodyProps {
  title: string;
  /** A small line above the title. */
  eyebrow?: string;
  headerActions?: ReactNode;
}

/** A tab's screen: a large title on the left and its actions on the right. */
export function TabScreen({
  title,
  eyebrow,
  headerActions,
  ...frameProps
}: PropsWithChildren<TabScreenProps>) {
  const header = (
    <View style={styles.header}>
      <View style={styles.titles}>
        {eyebrow !== undefined && (
          <AppText variant="footnote" color="textMuted">
            {eyebrow}
          </AppText>
        )}
        <AppText role="heading" variant="display">
          {title}
        </AppText>
      </View>
      <View style={styles.actions}>{headerActions}</View>
    </View>
  );
  return <ScreenFrame header={header} {...frameProps} />;
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  titles: { flexShrink: 1 },
  actions: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.sm,
  },
});

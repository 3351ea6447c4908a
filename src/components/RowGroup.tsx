import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Divider } from './Divider';

/** Puts a divider between its children. */
export function DividedList({ children }: PropsWithChildren) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

export function SectionLabel({ children }: { children: string }) {
  return (
    <AppText
      role="heading"
      variant="overline"
      color="textMuted"
      style={styles.label}
    >
      {children}
    </AppText>
  );
}

/** A card of rows under an optional section label. */
export function RowGroup({
  title,
  children,
}: PropsWithChildren<{ title?: string }>) {
  return (
    <View style={styles.group}>
      {title !== undefined && <SectionLabel>{title}</SectionLabel>}
      <Card style={styles.card}>
        <DividedList>{children}</DividedList>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  label: { marginTop: spacing.sm },
  card: { paddingVertical: spacing.xs },
});

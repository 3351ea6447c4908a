import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { MIN_TOUCH_SIZE, spacing } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ScreenFrame, type ScreenBodyProps } from './ScreenFrame';

export interface PushedScreenProps extends ScreenBodyProps {
  title: string;
  /** One `IconButton`. */
  headerAction?: ReactNode;
}

/** A pushed screen: a round back button and a centered title. */
export function Screen({
  title,
  headerAction,
  ...frameProps
}: PropsWithChildren<PushedScreenProps>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasLargeText } = useTheme();
  // A large title needs the space that would keep it centered.
  const isCentered = !hasLargeText;
  const header = (
    <View style={styles.header}>
      <IconButton
        icon={ChevronLeft}
        label={t('common.actions.back')}
        onPress={navigation.goBack}
      />
      <AppText
        role="heading"
        variant="heading"
        align={isCentered ? 'center' : 'left'}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={isCentered && styles.action}>{headerAction}</View>
    </View>
  );
  return <ScreenFrame header={header} {...frameProps} />;
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  action: { minWidth: MIN_TOUCH_SIZE },
});

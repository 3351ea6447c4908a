import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import Sun from 'lucide-react-native/icons/sun';
import { memo, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import type { Icon } from '../components/icon';
import { OpaqueSurface } from '../components/ScreenBackground';
import { Touchable } from '../components/Touchable';
import { useTheme } from '../hooks/useTheme';
import { MAX_CONTENT_WIDTH, radius, spacing } from '../theme';
import type { TabRoutes } from './routes';

const TAB_ICONS: Record<keyof TabRoutes, Icon> = {
  Today: Sun,
  Calendar: CalendarDays,
  Statistics: ChartColumn,
  Settings,
};

const CENTER_BUTTON_SIZE = 56;

interface TabProps {
  name: keyof TabRoutes;
  isSelected: boolean;
  onSelect(name: keyof TabRoutes): void;
}

const Tab = memo(({ name, isSelected, onSelect }: TabProps) => {
  const { t } = useTranslation();
  const { colors, fontScale } = useTheme();
  const TabIcon = TAB_ICONS[name];
  const label = t(`shell.tabs.${name}`);
  const color = isSelected ? 'accentStrong' : 'textMuted';
  // Five controls leave no room for enlarged labels, so the icons grow instead.
  const hasLabel = fontScale < 1.15;
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={() => onSelect(name)}
      style={[styles.tab, isSelected && { backgroundColor: colors.accentSoft }]}
    >
      <TabIcon size={hasLabel ? 21 : 28} color={colors[color]} />
      {hasLabel && (
        <AppText
          variant="tabLabel"
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {label}
        </AppText>
      )}
    </Touchable>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  const selectTab = useCallback(
    (name: keyof TabRoutes) => {
      const { routes } = navigation.getState();
      const target = routes.find(route => route.name === name)?.key;
      navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
      navigation.navigate(name);
    },
    [navigation],
  );

  function renderTabs(names: (keyof TabRoutes)[]) {
    return (
      <View role="tablist" style={styles.tabs}>
        <OpaqueSurface>
          {names.map(name => (
            <Tab
              key={name}
              name={name}
              isSelected={state.routeNames[state.index] === name}
              onSelect={selectTab}
            />
          ))}
        </OpaqueSurface>
      </View>
    );
  }

  const barStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    paddingBottom: insets.bottom,
  };
  return (
    <View style={[styles.bar, barStyle]}>
      <View style={styles.controls}>
        {renderTabs(['Today', 'Calendar'])}
        <Touchable
          aria-label={t('entries.addMood')}
          onPress={() => navigation.navigate('MoodEditor')}
          style={[styles.centerButton, { backgroundColor: colors.accent }]}
        >
          <Plus size={26} color={colors.textOnAccent} />
        </Touchable>
        {renderTabs(['Statistics', 'Settings'])}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  controls: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: spacing.xs,
    padding: 6,
  },
  tabs: { flex: 1, flexDirection: 'row' },
  tab: {
    flex: 1,
    minHeight: 50,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: spacing.md,
  },
  centerButton: {
    width: CENTER_BUTTON_SIZE,
    height: CENTER_BUTTON_SIZE,
    marginTop: -18,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    boxShadow: '0 6px 14px rgba(0, 0, 0, 0.16)',
  },
});

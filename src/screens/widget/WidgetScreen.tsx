import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { SwitchRow } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import {
  areWidgetDetailsHidden,
  getWidgetSummary,
  type WidgetSize,
} from '../../domain/widget';
import { useAppStore } from '../../hooks/useAppStore';
import { useTheme } from '../../hooks/useTheme';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { radius, spacing } from '../../theme';
import { AddWidgetSteps } from './AddWidgetSteps';
import { useWidgetTimeline } from './useWidgetTimeline';
import { WidgetPreview } from './WidgetPreview';

const SIZES: WidgetSize[] = ['small', 'medium'];

export function WidgetScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const settings = useAppStore(state => state.settings);
  const updateSettings = useUpdateSettings();
  const timeline = useWidgetTimeline();
  const entry = timeline.entries[0] ?? null;
  const isHiddenByLock =
    settings.widgetDetailsHidden === null && settings.appLockEnabled;

  return (
    <Screen title={t('widget.title')}>
      <View style={[styles.previews, { backgroundColor: colors.surfaceMuted }]}>
        {SIZES.map(size => (
          <View key={size} style={styles.preview}>
            <WidgetPreview
              timeline={timeline}
              entry={entry}
              size={size}
              label={t('common.labelWithValue', {
                label: t(`widget.sizes.${size}`),
                value: getWidgetSummary(timeline, entry, size),
              })}
            />
            <AppText aria-hidden variant="caption" color="textMuted">
              {t(`widget.sizes.${size}`)}
            </AppText>
          </View>
        ))}
      </View>
      <RowGroup>
        <SwitchRow
          icon={EyeOff}
          label={t('widget.hideDetails')}
          description={t(
            isHiddenByLock ? 'widget.hiddenByLock' : 'widget.hideDetailsHint',
          )}
          isOn={areWidgetDetailsHidden(settings)}
          onChange={isOn => updateSettings({ widgetDetailsHidden: isOn })}
        />
      </RowGroup>
      <AddWidgetSteps />
    </Screen>
  );
}

const styles = StyleSheet.create({
  previews: {
    gap: spacing.md,
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.card,
  },
  preview: { alignItems: 'center', gap: 6 },
});

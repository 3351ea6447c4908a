import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useAccessibilityState } from '../hooks/useAccessibilityState';
import { useAppStore } from '../hooks/useAppStore';
import { useTheme } from '../hooks/useTheme';
import { AboutScreen } from '../screens/about/AboutScreen';
import { LicensesScreen } from '../screens/about/LicensesScreen';
import { DeleteAllScreen } from '../screens/backup/DeleteAllScreen';
import { ExportScreen } from '../screens/backup/ExportScreen';
import { ImportScreen } from '../screens/backup/ImportScreen';
import { CheckInScreen } from '../screens/checkIn/CheckInScreen';
import { DayDetailScreen } from '../screens/day/DayDetailScreen';
import { DayNoteEditorScreen } from '../screens/day/DayNoteEditorScreen';
import { HelpScreen } from '../screens/help/HelpScreen';
import { SupportPlanEditorScreen } from '../screens/help/SupportPlanEditorScreen';
import { MoodEditorScreen } from '../screens/mood/MoodEditorScreen';
import { PatternScreen } from '../screens/pattern/PatternScreen';
import { CycleSettingsScreen } from '../screens/periods/CycleSettingsScreen';
import { PeriodEditorScreen } from '../screens/periods/PeriodEditorScreen';
import { PeriodsScreen } from '../screens/periods/PeriodsScreen';
import { ReminderEditorScreen } from '../screens/reminders/ReminderEditorScreen';
import { RemindersScreen } from '../screens/reminders/RemindersScreen';
import { ReportScreen } from '../screens/report/ReportScreen';
import { BackgroundPhotoScreen } from '../screens/settings/BackgroundPhotoScreen';
import { LanguageScreen } from '../screens/settings/LanguageScreen';
import { ShareScreen } from '../screens/share/ShareScreen';
import { TreatmentEditorScreen } from '../screens/treatments/TreatmentEditorScreen';
import { TreatmentsScreen } from '../screens/treatments/TreatmentsScreen';
import { WelcomeScreen } from '../screens/welcome/WelcomeScreen';
import { WidgetScreen } from '../screens/widget/WidgetScreen';
import type { StackRoutes } from './routes';
import { TabNavigator } from './TabNavigator';
import { useTodayLink } from './useTodayLink';

const Stack = createNativeStackNavigator<StackRoutes>();

function useNavigationTheme() {
  const { colors, colorScheme } = useTheme();
  return useMemo(() => {
    const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, background: colors.background },
    };
  }, [colorScheme, colors]);
}

/** With `getComponent`, Metro's inline requires evaluate a screen's modules only when it first opens. */
export function RootNavigator() {
  const navigationRef = useTodayLink();
  const theme = useNavigationTheme();
  const { isReduceMotionEnabled } = useAccessibilityState();
  const isFirstLaunch = useAppStore(
    state => !state.settings.privacyNoteDismissed,
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: isReduceMotionEnabled ? 'none' : 'default',
        }}
      >
        {isFirstLaunch ? (
          <Stack.Screen name="Welcome" getComponent={() => WelcomeScreen} />
        ) : (
          <Stack.Group>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="About" getComponent={() => AboutScreen} />
            <Stack.Screen
              name="BackgroundPhoto"
              getComponent={() => BackgroundPhotoScreen}
            />
            <Stack.Screen name="CheckIn" getComponent={() => CheckInScreen} />
            <Stack.Screen
              name="CycleSettings"
              getComponent={() => CycleSettingsScreen}
            />
            <Stack.Screen
              name="DayDetail"
              getComponent={() => DayDetailScreen}
            />
            <Stack.Screen
              name="DayNoteEditor"
              getComponent={() => DayNoteEditorScreen}
            />
            <Stack.Screen
              name="DeleteAll"
              getComponent={() => DeleteAllScreen}
            />
            <Stack.Screen name="Export" getComponent={() => ExportScreen} />
            <Stack.Screen name="Help" getComponent={() => HelpScreen} />
            <Stack.Screen name="Language" getComponent={() => LanguageScreen} />
            <Stack.Screen name="Licenses" getComponent={() => LicensesScreen} />
            <Stack.Screen
              name="MoodEditor"
              getComponent={() => MoodEditorScreen}
            />
            <Stack.Screen name="Pattern" getComponent={() => PatternScreen} />
            <Stack.Screen
              name="PeriodEditor"
              getComponent={() => PeriodEditorScreen}
            />
            <Stack.Screen name="Periods" getComponent={() => PeriodsScreen} />
            <Stack.Screen
              name="ReminderEditor"
              getComponent={() => ReminderEditorScreen}
            />
            <Stack.Screen
              name="Reminders"
              getComponent={() => RemindersScreen}
            />
            <Stack.Screen name="Report" getComponent={() => ReportScreen} />
            <Stack.Screen name="Share" getComponent={() => ShareScreen} />
            <Stack.Screen
              name="SupportPlanEditor"
              getComponent={() => SupportPlanEditorScreen}
            />
            <Stack.Screen
              name="TreatmentEditor"
              getComponent={() => TreatmentEditorScreen}
            />
            <Stack.Screen
              name="Treatments"
              getComponent={() => TreatmentsScreen}
            />
            <Stack.Screen name="Widget" getComponent={() => WidgetScreen} />
          </Stack.Group>
        )}
        <Stack.Screen
          name="Import"
          navigationKey={isFirstLaunch ? 'firstLaunch' : 'diary'}
          getComponent={() => ImportScreen}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

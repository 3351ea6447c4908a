import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { LocalDate } from '../domain/date';

export type TabRoutes = {
  Today: undefined;
  Calendar: undefined;
  Statistics: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  DayDetail: { date: LocalDate };
  DayNoteEditor: { date: LocalDate };
  /** Edits `entryId`, or adds an entry on `date`, which defaults to today. */
  MoodEditor:
    { entryId?: string; date?: LocalDate; focusNote?: boolean } | undefined;
  Periods: undefined;
  /** Edits `periodId`, or adds a period that starts on `startDate`. */
  PeriodEditor: { periodId?: string; startDate?: LocalDate } | undefined;
  CycleSettings: undefined;
  CheckIn: { date?: LocalDate; focus?: 'lowMood' } | undefined;
  Help: undefined;
  SupportPlanEditor: undefined;
  Pattern: undefined;
  Report: undefined;
  Treatments: undefined;
  TreatmentEditor: { treatmentId?: string } | undefined;
  Share: undefined;
  Reminders: undefined;
  ReminderEditor: { reminderId?: string } | undefined;
  BackgroundPhoto: undefined;
  Language: undefined;
  Widget: undefined;
  Export: undefined;
  Import: undefined;
  DeleteAll: undefined;
  About: undefined;
  Licenses: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}

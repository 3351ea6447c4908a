import { createStore, type StoreApi } from 'zustand';
import type { AppRuntime } from '../services/initializeApp';
import { createDiarySlice, type DiarySlice } from './slices/diarySlice';
import {
  createBackgroundPhotoSlice,
  type BackgroundPhotoSlice,
} from './slices/backgroundPhotoSlice';
import { createBackupSlice, type BackupSlice } from './slices/backupSlice';
import { createCheckInSlice, type CheckInSlice } from './slices/checkInSlice';
import { createDayNoteSlice, type DayNoteSlice } from './slices/dayNoteSlice';
import { createLockSlice, type LockSlice } from './slices/lockSlice';
import { createMoodSlice, type MoodSlice } from './slices/moodSlice';
import { createPeriodSlice, type PeriodSlice } from './slices/periodSlice';
import {
  createReminderSlice,
  type ReminderSlice,
} from './slices/reminderSlice';
import {
  createSupportPlanSlice,
  type SupportPlanSlice,
} from './slices/supportPlanSlice';
import { createSymptomSlice, type SymptomSlice } from './slices/symptomSlice';
import { createToastSlice, type ToastSlice } from './slices/toastSlice';
import {
  createTreatmentSlice,
  type TreatmentSlice,
} from './slices/treatmentSlice';

export type AppState = DiarySlice &
  BackgroundPhotoSlice &
  BackupSlice &
  CheckInSlice &
  DayNoteSlice &
  LockSlice &
  MoodSlice &
  PeriodSlice &
  ReminderSlice &
  SupportPlanSlice &
  SymptomSlice &
  ToastSlice &
  TreatmentSlice;

export type AppStore = StoreApi<AppState>;

export function createAppStore(runtime: AppRuntime): AppStore {
  return createStore<AppState>((set, get) => {
    const diary = createDiarySlice(set, get, runtime);
    return {
      ...diary,
      ...createBackgroundPhotoSlice(set, get, diary),
      ...createBackupSlice(set, get, diary),
      ...createCheckInSlice(set, get, diary),
      ...createDayNoteSlice(set, get, diary),
      ...createLockSlice(set, get, diary),
      ...createMoodSlice(set, get, diary),
      ...createPeriodSlice(set, get, diary),
      ...createReminderSlice(set, get, diary),
      ...createSupportPlanSlice(set, get, diary),
      ...createSymptomSlice(set, get, diary),
      ...createToastSlice(set, get, diary),
      ...createTreatmentSlice(set, get, diary),
    };
  });
}

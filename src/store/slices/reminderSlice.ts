import type { SliceCreator } from './sliceCreator';

export interface ReminderSlice {}

export const createReminderSlice: SliceCreator<ReminderSlice> = () => ({});

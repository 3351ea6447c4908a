import type { SliceCreator } from './sliceCreator';

export interface DayNoteSlice {}

export const createDayNoteSlice: SliceCreator<DayNoteSlice> = () => ({});

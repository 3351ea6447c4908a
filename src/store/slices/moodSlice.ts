import type { SliceCreator } from './sliceCreator';

export interface MoodSlice {}

export const createMoodSlice: SliceCreator<MoodSlice> = () => ({});

import type { SliceCreator } from './sliceCreator';

export interface PeriodSlice {}

export const createPeriodSlice: SliceCreator<PeriodSlice> = () => ({});

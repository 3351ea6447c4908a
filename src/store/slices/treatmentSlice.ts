import type { SliceCreator } from './sliceCreator';

export interface TreatmentSlice {}

export const createTreatmentSlice: SliceCreator<TreatmentSlice> = () => ({});

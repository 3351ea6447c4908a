import type { SliceCreator } from './sliceCreator';

export interface SymptomSlice {}

export const createSymptomSlice: SliceCreator<SymptomSlice> = () => ({});

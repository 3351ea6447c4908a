import type { SliceCreator } from './sliceCreator';

export interface SupportPlanSlice {}

export const createSupportPlanSlice: SliceCreator<
  SupportPlanSlice
> = () => ({});

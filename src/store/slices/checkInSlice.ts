import type { SliceCreator } from './sliceCreator';

export interface CheckInSlice {}

export const createCheckInSlice: SliceCreator<CheckInSlice> = () => ({});

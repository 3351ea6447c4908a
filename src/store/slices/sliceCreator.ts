import type { DiarySlice } from './diarySlice';

/** A slice sees its own state and the diary slice, which keeps slices free of import cycles. */
export type SliceCreator<Slice, Dependencies = unknown> = (
  set: (changes: Partial<Slice>) => void,
  get: () => DiarySlice & Slice & Dependencies,
  diary: DiarySlice,
) => Slice;

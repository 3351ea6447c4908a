import type { SliceCreator } from './sliceCreator';

export interface BackupSlice {}

export const createBackupSlice: SliceCreator<BackupSlice> = () => ({});

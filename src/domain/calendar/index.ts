export * from './daySummary';
export * from './monthGrid';

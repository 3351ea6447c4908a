export * from './checkIn';
export * from './diary';
export * from './entry';
export * from './period';
export * from './reminder';
export * from './settings';
export * from './supportPlan';
export * from './treatment';

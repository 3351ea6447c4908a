export * from './analysis';
export * from './classification';
export * from './dailyValues';
export * from './items';
export * from './overview';
export * from './windows';

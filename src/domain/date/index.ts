export * from './lateNight';
export * from './localDate';
export * from './zonedTime';

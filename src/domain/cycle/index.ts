export * from './averages';
export * from './cycleIntervals';
export * from './cycleMarks';
export * from './cycleOptions';
export * from './cycleStatus';
export * from './periodEditing';
export * from './periodValidation';
export * from './phaseHistory';
export { sortPeriods, type CyclePeriod } from './periodSearch';

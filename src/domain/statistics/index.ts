export * from './angerTrend';
export * from './phaseTable';
export * from './statisticsRange';
export * from './symptomDays';

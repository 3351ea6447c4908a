export * from './moodTrend';
export * from './phaseTable';
export * from './statisticsRange';
export * from './symptomDays';

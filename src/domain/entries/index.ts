export * from './moodEntry';
export * from './severity';

export * from './cycleWindow';
export * from './nextOccurrence';
export * from './notificationPlan';
export * from './reminderDraft';

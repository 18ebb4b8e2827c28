export * from './planReminders';
export * from './reminderScheduler';

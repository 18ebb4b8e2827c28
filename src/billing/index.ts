export * from './formatLimitStatus';
export * from './formatMinutes';
export * from './purchaseRecovery';
export * from './StoreBilling';

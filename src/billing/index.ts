export * from './formatLimitStatus';
export * from './formatMinutes';
export * from './payers';
export * from './purchaseRecovery';
export * from './StoreBilling';

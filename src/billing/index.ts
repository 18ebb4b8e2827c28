export * from './formatMinutes';
export * from './purchaseRecovery';
export * from './StoreBilling';

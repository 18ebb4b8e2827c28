export * from './billingError';
export * from './contracts';
export * from './entitlement';
export * from './ledgerEntry';
export * from './plans';

export * from './billingError';
export * from './contracts';
export * from './entitlement';
export * from './ledgerEntry';
export * from './limits';
export * from './payer';
export * from './plans';
export * from './usage';

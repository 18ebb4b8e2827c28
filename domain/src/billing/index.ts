export * from './entitlement';
export * from './ledgerEntry';

export * from './contracts';
export * from './invitation';
export * from './organization';
export * from './organizationError';
export * from './permissions';
export * from './pool';
export * from './poolRulesForm';
export * from './units';

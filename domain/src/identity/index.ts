export * from './duplicates';
export * from './identityKeys';
export * from './IdentityIndex';

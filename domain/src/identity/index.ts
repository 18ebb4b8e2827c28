export * from './identityKeys';
export * from './IdentityIndex';

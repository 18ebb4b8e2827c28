export * from './accountFiles';
export * from './findChildren';
export { DATABASE_DIRECTORY } from './Journal';
export type * from './localDatabase';
export * from './mediaPaths';
export * from './openLocalDatabase';
export * from './storageErrors';
export * from './syncQueue';

export * from './accountFiles';
export { DATABASE_DIRECTORY } from './Journal';
export type * from './localDatabase';
export * from './mediaPaths';
export * from './openLocalDatabase';
export * from './syncQueue';

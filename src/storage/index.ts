export type * from './localDatabase';
export * from './mediaPaths';

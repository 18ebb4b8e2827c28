export * from './accountErrors';
export * from './adoptLocalData';
export * from './exportEverything';
export * from './storedAccount';

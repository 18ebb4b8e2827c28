export * from './accountErrors';
export * from './adoptLocalData';
export * from './storedAccount';

export * from './accountErrors';
export * from './adoptLocalData';
export * from './deletedAccounts';
export * from './exportEverything';
export * from './openAccountDatabase';
export * from './signInDraft';
export * from './storedAccount';

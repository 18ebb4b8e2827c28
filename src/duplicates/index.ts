export * from './deferredLookups';
export * from './findDuplicates';
export * from './mergeClients';
export * from './planMerge';

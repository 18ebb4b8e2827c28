export * from './children';
export * from './collections';
export * from './contracts';
export * from './definitions';
export * from './documents';
export * from './mergeRecords';
export * from './mergeText';
export * from './schemaEvolution';

export * from './collections';
export * from './contracts';
export * from './definitions';
export * from './documents';
export * from './mergeRecords';
export * from './mergeText';

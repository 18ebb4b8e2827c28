export * from './assistantMessage';
export * from './attachmentText';
export * from './conditions';
export * from './contracts';
export * from './queryField';
export * from './queryTables';
export * from './recordQuery';
export * from './selection';

export * from './assistantMessage';
export * from './attachmentText';
export * from './contracts';
export * from './selection';

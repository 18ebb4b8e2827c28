export * from './NoteResults';
export * from './outputGeneration';
export * from './ProcessingQueue';
export * from './processingRequest';
export * from './restoredResults';

export * from './ProcessingPanel';

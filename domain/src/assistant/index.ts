export * from './assistantMessage';

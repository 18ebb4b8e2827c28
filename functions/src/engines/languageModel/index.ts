export * from './configuration';
export * from './languageModel';

export type { TextRequest } from './chatCompletion';
export * from './chunks';
export * from './configuration';
export * from './figures';
export * from './languageModel';
export * from './languageModelError';
export * from './quotations';
export { estimateTokenCount, truncateToTokens } from './tokens';
export * from './transcriptLines';

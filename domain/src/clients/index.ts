export * from './client';
export * from './followUp';
export * from './suggestionDecision';

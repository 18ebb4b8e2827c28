export * from './parseTerms';
export * from './vocabulary';

export * from './documentTexts';
export * from './formatProductFacts';
export * from './productChanges';
export * from './productList';

export * from './documentTexts';
export * from './productChanges';
export * from './productList';

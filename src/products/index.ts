export * from './productChanges';
export * from './productList';

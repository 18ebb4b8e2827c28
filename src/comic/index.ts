export * from './cast';
export * from './characters';

export * from './fixEverywhere';
export * from './replacements';

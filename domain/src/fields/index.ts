export * from './fieldDef';

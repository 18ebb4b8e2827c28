export { readCsv } from './readCsv';
export * from './table';

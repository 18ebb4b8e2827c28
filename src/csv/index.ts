export { type ColumnMapping, type CsvColumn, inferColumnMapping } from './csvColumns';
export { type CsvTarget, getCsvTarget } from './csvTarget';
export * from './exportCsv';
export * from './importCsv';
export type { ValueFormats } from './parseCell';
export * from './parseCsvTable';
export * from './planImport';

export { createContactTable } from './createContactTable';
export { readTables } from './readTables';
export { formatDateSerial } from './spreadsheetNumbers';
export * from './table';

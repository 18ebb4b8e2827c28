export { restoreExport } from './restoreExport';

export { RefusedFilesSheet } from './RefusedFilesSheet';

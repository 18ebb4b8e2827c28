export { DealFields } from './DealFields';
export { DealSheet } from './DealSheet';

export { ActionSheet, type SheetAction } from './ActionSheet';

export {
  canAddField,
  type ColumnMapping,
  hasNameColumn,
  inferColumnMapping,
  NEW_FIELD_TYPES,
  NOTES_KEY,
} from './columnMapping';
export * from './exportCsv';
export type * from './importPlan';
export type { OptionChoices, OptionValue } from './optionValues';
export * from './planImport';
export type { RecordField } from './recordFields';
export * from './RecordImporter';
export { getFieldValue, getRecordTarget, type RecordTarget, type TargetRecord } from './recordTarget';
export * from './sheet';
export type { ValueFormats } from './valueFormats';

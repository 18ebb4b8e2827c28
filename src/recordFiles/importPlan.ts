import type { FieldDef } from '@cuemark/domain';
import type { ColumnMapping } from './columnMapping';
import type { OptionChoices, OptionValue } from './optionValues';
import type { TargetRecord } from './recordTarget';
import type { ValueFormats } from './valueFormats';

/** `add` imports a row as a new record although it matches one. */
export type RowAction = 'add' | 'skip';

/** The user's choices, which override what is inferred. */
export interface ImportChoices {
  mapping: ColumnMapping;
  formats?: Partial<ValueFormats>;
  options?: OptionChoices;
  /** By row number. */
  rowActions?: Record<number, RowAction | undefined>;
}

export interface RowNotice {
  rowNumber: number;
  /** User-facing. */
  reason: string;
}

export interface PlannedRow {
  rowNumber: number;
  record: TargetRecord;
}

export interface UpdatedRow extends PlannedRow {
  storedRecord: TargetRecord;
}

/** Each row of the sheet is in one of the six lists of rows. */
export interface ImportPlan {
  newRows: PlannedRow[];
  updatedRows: UpdatedRow[];
  unchangedRows: PlannedRow[];
  /** About the record of an earlier row, or about one that only its owner can change. */
  duplicateRows: (PlannedRow & RowNotice)[];
  skippedRows: PlannedRow[];
  rejectedRows: RowNotice[];
  /** Cells that are kept in the notes because their field cannot take them. */
  cellNotices: RowNotice[];
  /** The notice of the first cell that each missing format leaves ambiguous. */
  ambiguousFormats: Map<keyof ValueFormats, string>;
  optionValues: OptionValue[];
  newFields: FieldDef[];
  /** The headings of columns that are kept in the notes. */
  noteHeadings: string[];
  /** The headings of columns that have values and are left out. */
  omittedHeadings: string[];
}

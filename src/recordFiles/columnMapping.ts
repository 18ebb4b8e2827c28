import { emailInputSchema, type FieldDef, foldText, phoneInputSchema } from '@cuemark/domain';
import { canEditWorkspaceSettings, createFieldDef } from '../clients';
import {
  createHeadingMatcher,
  hasMeasureUnit,
  type HeadingMatch,
  type HeadingUnit,
  parseHeadingUnit,
  removeEntityPrefix,
} from './headings';
import { acceptsSeveralColumns, createDynamicField, type RecordField } from './recordFields';
import type { RecordTarget } from './recordTarget';
import type { Sheet } from './sheet';

export const NOTES_KEY = 'notes';
/** By the mapping entry that adds a custom field for a column. No field key has a colon. */
export const NEW_FIELD_TYPES = new Map<string | null, 'text' | 'number' | 'date'>([
  ['new:text', 'text'],
  ['new:number', 'number'],
  ['new:date', 'date'],
]);
export const CONTACT_SCHEMAS = { phone: phoneInputSchema, email: emailInputSchema };
const NAME_KEYS = ['name', 'firstName', 'lastName', 'address'];
const HONORIFIC_PATTERN = /^(?:mrs?|ms|mx|miss|dr|prof)\.?$/i;

/** For each column of a sheet: a field's key, a key of `NEW_FIELD_TYPES`, or null to leave the column out. */
export type ColumnMapping = (string | null)[];

export interface MappedColumn {
  index: number;
  heading: string;
  field: RecordField;
  unit: HeadingUnit;
  /** Whether the heading names `field`. */
  isRecognized: boolean;
}

/** Some headings have two meanings, which the values tell apart. */
function checkMatch(match: HeadingMatch | undefined, examples: string[], fields: readonly RecordField[]) {
  if (!match || examples.length === 0) return undefined;
  const { key } = match.field;
  // "Contact" can head a name, a phone number or an e-mail address.
  const isContactColumn = ({ type }: RecordField) =>
    (type === 'phone' || type === 'email') &&
    examples.every((cell) => CONTACT_SCHEMAS[type].safeParse(cell).success);
  const contactField = key === 'name' && match.rank > 0 && fields.find(isContactColumn);
  if (contactField) return { field: contactField, rank: match.rank };
  // Outlook's "Title" is Mr or Ms; Salesforce's is the job.
  if (key === 'jobTitle' && examples.some((cell) => HONORIFIC_PATTERN.test(cell))) return undefined;
  const isMeasure = (cell: string) =>
    /^\d{2,4}(?:[.,]\d+)?$|^\d,\d{3}$/.test(cell) || (/^\d/.test(cell) && hasMeasureUnit(cell));
  // Four digits throughout are more likely postcodes.
  if (key !== 'area' || !examples.every(isMeasure) || examples.every((cell) => /^\d{4}$/.test(cell)))
    return match;
  const field = fields.find((candidate) => candidate.key === 'floorArea');
  return field && { field, rank: Infinity };
}

/** A field with one value gets its best column. Every other column is kept in the notes. */
export function inferColumnMapping({ headings, examples }: Sheet, target: RecordTarget): ColumnMapping {
  const matchHeading = createHeadingMatcher(target);
  const matches = headings.map((heading, index) =>
    checkMatch(matchHeading(heading), examples[index] ?? [], target.fields),
  );
  const hasFirstName = matches.some((match) => match?.field.key === 'firstName');
  return matches.map((match, index) => {
    if (!match) return NOTES_KEY;
    // Beside the parts of a name, "Customer" or "Contact person" is something else.
    if (hasFirstName && match.field.key === 'name' && !/name/i.test(headings[index] ?? '')) return NOTES_KEY;
    const hasBetterColumn = matches.some(
      (other, otherIndex) =>
        other?.field === match.field && (other.rank - match.rank || otherIndex - index) < 0,
    );
    return hasBetterColumn && !acceptsSeveralColumns(match.field) ? NOTES_KEY : match.field.key;
  });
}

export const hasNameColumn = (mapping: ColumnMapping) => NAME_KEYS.some((key) => mapping.includes(key));

/** A new field is labelled with the heading, and labels are unique. */
export function canAddField(
  { headings }: Sheet,
  columnIndex: number,
  { workspace, fields }: RecordTarget,
): boolean {
  const label = foldText(removeEntityPrefix(headings[columnIndex] ?? ''));
  const usedLabels = [
    ...fields.map((field) => field.label),
    ...headings.slice(0, columnIndex).map(removeEntityPrefix),
  ];
  return (
    canEditWorkspaceSettings(workspace) && !usedLabels.some((usedLabel) => foldText(usedLabel) === label)
  );
}

/** Returns the columns that have values, each field's best first, and the custom fields that `mapping` adds. */
export function resolveMapping(sheet: Sheet, target: RecordTarget, mapping: ColumnMapping, now: number) {
  const matchHeading = createHeadingMatcher(target);
  const newFields: FieldDef[] = [];

  function resolveField(key: string | null, label: string): RecordField | undefined {
    const type = NEW_FIELD_TYPES.get(key);
    if (!type) return target.fields.find((field) => field.key === key);
    const values = { label, type, options: [], required: false };
    const fieldDef = createFieldDef(
      target.workspace,
      target.scope,
      values,
      [...target.fieldDefs, ...newFields],
      now,
    );
    newFields.push(fieldDef);
    return createDynamicField(fieldDef);
  }

  const rankedColumns = sheet.headings.flatMap((fullHeading, index) => {
    const heading = removeEntityPrefix(fullHeading);
    const field = sheet.examples[index]?.length ? resolveField(mapping[index] ?? null, heading) : undefined;
    if (!field) return [];
    const match = matchHeading(fullHeading);
    const isRecognized = match?.field === field;
    // A column that the user has mapped comes first.
    const rank = isRecognized ? match.rank : -1;
    return {
      index,
      heading,
      field,
      unit: parseHeadingUnit(heading === field.label ? '' : heading),
      isRecognized,
      rank,
    };
  });
  const columns: MappedColumn[] = rankedColumns.sort(
    (left, right) => left.rank - right.rank || left.index - right.index,
  );
  return { columns, newFields };
}

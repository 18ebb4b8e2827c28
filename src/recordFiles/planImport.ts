import {
  type CalendarDate,
  createClient,
  createClientFormSchema,
  createFieldInputsSchema,
  createId,
  createProduct,
  createProductFormSchema,
  deriveDealFields,
  getClientFormInput,
  getClientStage,
  getFieldInputs,
  getIdentityKeys,
  getProductFormInput,
  MAX_NAME_LENGTH,
  MAX_RECORD_NOTES_LENGTH,
  toCalendarDate,
} from '@cuemark/domain';
import { dequal } from 'dequal';
import { canEditRecord } from '../clients';
import type { ProgressListener, TableRow } from '../tables';
import { mapInSlices } from '../utils/mapInSlices';
import { truncateText } from '../utils/truncateText';
import { applyRow } from './applyRow';
import { hasNameColumn, NOTES_KEY, resolveMapping } from './columnMapping';
import type { ImportChoices, ImportPlan } from './importPlan';
import { OptionResolver } from './optionValues';
import { findShapeProblem, getText, readRow, type RowValues } from './readRow';
import { getDynamicValues, type RecordTarget, type TargetRecord } from './recordTarget';
import { addRowToDraft, type Draft, RowMatcher } from './RowMatcher';
import type { Sheet } from './sheet';
import { detectValueFormats } from './valueFormats';

const BATCH_ROW_COUNT = 25;

/** What an empty form would save, without a name. */
function createBlankRecord({ scope, workspace }: RecordTarget, now: number): TargetRecord {
  const { currency } = workspace;
  const record =
    scope === 'client'
      ? createClient(
          '',
          workspace,
          createClientFormSchema([], currency).parse({ ...getClientFormInput([]), name: scope }),
          now,
        )
      : createProduct(
          '',
          workspace,
          createProductFormSchema([], currency).parse({ ...getProductFormInput([]), name: scope }),
          now,
        );
  return { ...record, name: '' };
}

/** A listing is known by its address or reference, and a contact without a name by its company or way of contact. */
function createRecord(blankRecord: TargetRecord, row: RowValues): TargetRecord {
  const record = applyRow(blankRecord, row);
  const fallbackName =
    'needs' in record
      ? (record.company ?? record.email ?? record.phone ?? '')
      : getText(record.attributes.address ?? record.attributes.reference ?? record.attributes.sku);
  record.name ||= truncateText(fallbackName, MAX_NAME_LENGTH);
  return record;
}

/** Returns a function that names the required fields that a new record lacks. */
function createRequiredFieldCheck({
  fieldSpecs,
}: RecordTarget): (record: TargetRecord) => string | undefined {
  const requiredFields = fieldSpecs.filter(({ required }) => required);
  const schema = createFieldInputsSchema(requiredFields);
  return (record) =>
    schema
      .safeParse(getFieldInputs(requiredFields, getDynamicValues(record)))
      .error?.issues.map(({ message }) => message)
      .join(' ');
}

/** An imported change of a stage or a value counts in the week's figures, like a typed one. */
function completeDeal(draft: Draft, { workspace: { stages } }: RecordTarget, today: CalendarDate): Draft {
  const { storedRecord, record } = draft;
  if (!storedRecord || !('needs' in storedRecord) || !('needs' in record)) return draft;
  const isSameStage = getClientStage(storedRecord, stages) === getClientStage(record, stages);
  const client = isSameStage ? { ...record, stageId: storedRecord.stageId } : record;
  return { ...draft, record: { ...client, ...deriveDealFields(storedRecord, client, today) } };
}

function addDraftToPlan(
  plan: ImportPlan,
  { storedRecord, record }: Draft,
  rowNumber: number,
  { workspace }: RecordTarget,
) {
  if (!storedRecord) plan.newRows.push({ rowNumber, record });
  else if (dequal(storedRecord, record)) plan.unchangedRows.push({ rowNumber, record });
  else if (canEditRecord(workspace, storedRecord)) plan.updatedRows.push({ rowNumber, record, storedRecord });
  else {
    const reason = storedRecord.ownerId
      ? 'Belongs to a colleague, and only they can update it.'
      : 'Already in the pool. Claim this client to update them.';
    plan.duplicateRows.push({ rowNumber, record, reason });
  }
  if (record.notes.length >= MAX_RECORD_NOTES_LENGTH - 1)
    plan.cellNotices.unshift({
      rowNumber,
      reason: `The notes are cut off at ${MAX_RECORD_NOTES_LENGTH} characters.`,
    });
}

/** Works out what importing `sheet` would do. Writes nothing. An error from `onProgress` stops it. */
export async function planImport(
  sheet: Sheet,
  target: RecordTarget,
  choices: ImportChoices,
  now: number,
  onProgress?: ProgressListener,
): Promise<ImportPlan> {
  const { columns, newFields } = resolveMapping(sheet, target, choices.mapping, now);
  const plan: ImportPlan = {
    newRows: [],
    updatedRows: [],
    unchangedRows: [],
    duplicateRows: [],
    skippedRows: [],
    rejectedRows: [],
    cellNotices: [],
    ambiguousFormats: new Map(),
    optionValues: [],
    newFields,
    noteHeadings: columns.flatMap(({ field, isRecognized, heading }) =>
      field.key === NOTES_KEY && !isRecognized ? heading : [],
    ),
    omittedHeadings: sheet.headings.filter(
      (_, index) => !choices.mapping[index] && sheet.examples[index]?.length,
    ),
  };
  if (!hasNameColumn(choices.mapping)) return plan;

  const context = {
    currency: target.workspace.currency,
    formats: { ...(await detectValueFormats(sheet, columns)), ...choices.formats },
    options: new OptionResolver(choices.options ?? {}),
  };
  const blankRecord = createBlankRecord(target, now);
  const findMissingFields = createRequiredFieldCheck(target);
  const matcher = new RowMatcher();
  await mapInSlices(
    target.records,
    (record) => matcher.addDraft({ storedRecord: record, record, rowNumber: null }),
    BATCH_ROW_COUNT,
  );
  const drafts: [draft: Draft, rowNumber: number][] = [];

  /** Returns the reason for a rejection. */
  function planRow({ rowNumber, cells }: TableRow): string | undefined {
    const row = readRow(cells, columns, context);
    const record = createRecord(blankRecord, row);
    if (!record.name) return 'This row has no name.';
    const action = choices.rowActions?.[rowNumber];
    if (action === 'skip') {
      plan.skippedRows.push({ rowNumber, record });
      return undefined;
    }

    const keys = getIdentityKeys(record);
    const match = action === 'add' ? undefined : matcher.findMatch(row, keys);
    const values = { standardValues: row.standardValues, dynamicValues: row.dynamicValues };
    const draft: Draft = match?.item ?? { storedRecord: null, record, rowNumber: null, values };
    if (match) addRowToDraft(draft, row);
    else {
      const missingFields = findMissingFields(record);
      if (missingFields) return missingFields;
      record.id = createId();
      matcher.addDraft(draft, keys);
    }
    if (draft.rowNumber === null) drafts.push([draft, (draft.rowNumber = rowNumber)]);
    else
      plan.duplicateRows.push({
        rowNumber,
        record,
        reason: `Same ${match?.reason} as row ${draft.rowNumber}. Only adds what that row lacks.`,
      });

    for (const { reason, ambiguousFormat } of row.problems) {
      plan.cellNotices.push({ rowNumber, reason });
      if (ambiguousFormat && !plan.ambiguousFormats.has(ambiguousFormat))
        plan.ambiguousFormats.set(ambiguousFormat, reason);
    }
    return undefined;
  }

  let plannedRowCount = 0;
  await mapInSlices(
    sheet.rows,
    (row) => {
      const reason = findShapeProblem(row.cells, sheet) ?? planRow(row);
      if (reason) plan.rejectedRows.push({ rowNumber: row.rowNumber, reason });
      onProgress?.(++plannedRowCount / sheet.rows.length);
    },
    BATCH_ROW_COUNT,
  );
  const today = toCalendarDate(now, target.workspace.timeZone);
  await mapInSlices(drafts, ([draft, rowNumber]) =>
    addDraftToPlan(plan, completeDeal(draft, target, today), rowNumber, target),
  );
  return { ...plan, optionValues: [...context.options.valuesById.values()] };
}

import {
  type Client,
  CLIENT_FIELD_LABELS,
  deduplicateEmails,
  deduplicatePhones,
  getClientEmails,
  getClientPhones,
  isBudgetOrdered,
  MAX_OTHER_CONTACT_COUNT,
  MAX_RECORD_NOTES_LENGTH,
} from '@cuemark/domain';
import { truncateText } from '../utils/truncateText';
import { formatNoteLine, type RowValues } from './readRow';
import type { TargetRecord } from './recordTarget';

/** Adds the lines that `notes` lacks. Only the line of a column without a field is ever replaced. */
function mergeNotes(
  notes: string,
  noteTexts: readonly string[],
  extraValues: RowValues['extraValues'],
): string {
  const lines = notes ? notes.split('\n') : [];
  const storedLines = new Set(lines);
  const storedLineCount = lines.length;
  for (const line of noteTexts.flatMap((text) => text.split('\n')))
    if (!storedLines.has(line)) lines.push(line);
  for (const [heading, text] of extraValues) {
    const line = formatNoteLine(heading, text);
    if (storedLines.has(line)) continue;
    const prefix = formatNoteLine(heading, '');
    const index = lines.slice(0, storedLineCount).findIndex((storedLine) => storedLine.startsWith(prefix));
    lines[index < 0 ? lines.length : index] = line;
  }
  return truncateText(lines.join('\n'), MAX_RECORD_NOTES_LENGTH);
}

function applyClientRow(client: Client, row: RowValues): Client {
  const { phone: addedPhones = [], email: addedEmails = [], ...values } = row.standardValues;
  const [phone = null, ...otherPhones] = deduplicatePhones(getClientPhones(client).concat(addedPhones));
  const [email = null, ...otherEmails] = deduplicateEmails(getClientEmails(client).concat(addedEmails));
  const noteTexts = [...row.noteTexts];
  for (const [key, contacts] of [
    ['otherPhones', otherPhones],
    ['otherEmails', otherEmails],
  ] as const) {
    if (contacts.length > MAX_OTHER_CONTACT_COUNT)
      noteTexts.push(
        formatNoteLine(CLIENT_FIELD_LABELS[key], contacts.splice(MAX_OTHER_CONTACT_COUNT).join(', ')),
      );
  }
  const result: Client = {
    ...client,
    ...values,
    ...(values.stageId && values.stageId === values.status && { stageId: null }),
    // A matching name differs only in its spelling.
    ...(client.name && { name: client.name }),
    phone,
    otherPhones,
    email,
    otherEmails,
    notes: mergeNotes(client.notes, noteTexts, row.extraValues),
    customFields: { ...client.customFields, ...row.dynamicValues },
  };
  return isBudgetOrdered(result)
    ? result
    : { ...result, [values.budgetMin ? 'budgetMax' : 'budgetMin']: null };
}

/** A row's values replace the record's, an empty cell changes nothing, and phones, e-mail addresses and notes add up. */
export function applyRow(record: TargetRecord, row: RowValues): TargetRecord {
  if ('needs' in record) return applyClientRow(record, row);
  return {
    ...record,
    ...row.standardValues,
    notes: mergeNotes(record.notes, row.noteTexts, row.extraValues),
    attributes: { ...record.attributes, ...row.dynamicValues },
  };
}

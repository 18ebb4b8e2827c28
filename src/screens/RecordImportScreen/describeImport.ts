import { fieldValueSchema, formatBudget, formatMoney } from '@cuemark/domain';
import { dequal } from 'dequal';
import pluralize from 'pluralize';
import { formatCount, formatFieldValue } from '../../clients';
import {
  getFieldValue,
  type ImportPlan,
  NOTES_KEY,
  type RecordField,
  type RecordTarget,
  type TargetRecord,
  type UpdatedRow,
} from '../../recordFiles';
import { formatCalendarDate } from '../../utils/format';
import { truncateText } from '../../utils/truncateText';

const MAX_SHOWN_TEXT_LENGTH = 48;
const MAX_NAMED_COLUMN_COUNT = 2;

export function shortenText(text: string, maxLength = MAX_SHOWN_TEXT_LENGTH): string {
  return truncateText(text, maxLength).replace(/\s+/g, ' ').trimEnd() + (text.length > maxLength ? '…' : '');
}

export function describeRecord(record: TargetRecord, currency: string): string {
  const details =
    'needs' in record
      ? [
          record.company,
          record.phone,
          record.email,
          formatBudget(record, currency),
          record.preferredAreas.join(', '),
          record.nextFollowUpAt && `Follow-up ${formatCalendarDate(record.nextFollowUpAt)}`,
        ]
      : [
          record.category,
          record.area,
          record.attributes.variants,
          record.price && formatMoney(record.price, currency),
        ];
  return details.filter(Boolean).join(' · ');
}

function describeValue(record: TargetRecord, field: RecordField, currency: string): string {
  const { data: value } = fieldValueSchema.safeParse(getFieldValue(record, field));
  if (!value?.length) return '';
  if (field.type === 'money') return formatMoney(String(value), currency);
  const type = field.type === 'date' || field.type === 'number' ? field.type : 'text';
  return shortenText(
    field.options.find((option) => option.value === value)?.label ?? formatFieldValue(type, value),
  );
}

/** A line for each changed field, such as `Price: $385,000 → $370,000`. */
export function describeChanges(
  { storedRecord, record }: UpdatedRow,
  { fields, workspace }: RecordTarget,
): string {
  return fields
    .filter((field) => !dequal(getFieldValue(storedRecord, field), getFieldValue(record, field)))
    .map((field) => {
      const values = [storedRecord, record].map((version) =>
        describeValue(version, field, workspace.currency),
      );
      return field.key === NOTES_KEY || !values[1]
        ? `${field.label}: changed`
        : `${field.label}: ${values.filter(Boolean).join(' → ')}`;
    })
    .join('\n');
}

function listColumns(introduction: string, headings: readonly string[]): string {
  const names = headings.slice(0, MAX_NAMED_COLUMN_COUNT).map((heading) => shortenText(heading, 20));
  const otherCount = headings.length - names.length;
  return names.length > 0
    ? `${introduction}: ${names.join(', ')}${otherCount > 0 ? ` and ${otherCount} more` : ''}`
    : '';
}

/** Says what becomes of the columns, cells and rows that fill no existing field. */
export function describeRemainder({
  newFields,
  noteHeadings,
  omittedHeadings,
  rejectedRows,
  cellNotices,
}: ImportPlan): string {
  return [
    listColumns(
      pluralize('New field', newFields.length),
      newFields.map(({ label }) => label),
    ),
    listColumns('Kept in extra notes', noteHeadings),
    cellNotices.length > 0 && `${formatCount(cellNotices.length, 'value')} didn't fit a field: see To check`,
    listColumns('Left out', omittedHeadings),
    rejectedRows.length > 0 && `${formatCount(rejectedRows.length, 'row')} can't be imported`,
  ]
    .filter(Boolean)
    .join('\n');
}

export function getImportLabel({ newRows, updatedRows }: ImportPlan, noun: string): string {
  if (newRows.length === 0)
    return updatedRows.length > 0
      ? `Update ${formatCount(updatedRows.length, noun)}`
      : 'Nothing new to import';
  return `Import ${formatCount(newRows.length, noun)}${updatedRows.length > 0 ? `, update ${updatedRows.length}` : ''}`;
}

export function describeOutcome(
  { addedCount, updatedCount }: { addedCount: number; updatedCount: number },
  noun: string,
): string {
  if (addedCount === 0) return `${formatCount(updatedCount, noun)} updated`;
  return `${formatCount(addedCount, noun)} imported${updatedCount > 0 ? `, ${updatedCount} updated` : ''}`;
}

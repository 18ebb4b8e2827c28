import {
  type CollectionName,
  createWorkspaceRecord,
  deriveId,
  findHunks,
  getCollectionDefinition,
  getEditedFields,
  MAX_COMMENT_LENGTH,
  type MergeConflict,
  pickFields,
  PROFILE_DEFAULTS,
  type SyncRecord,
} from '@cuemark/domain';
import { dequal } from 'dequal';
import type { LocalDatabase, WriteTransaction } from '../storage';
import { truncateText } from '../utils/truncateText';
import { getPresentation } from './describeConflict';
import { getRecordTitle } from './describeRecord';
import { SYNC_NOTICES } from './syncTables';

type Fields = Record<string, unknown>;

/** A change of an organisation's record that the user can no longer write. */
export interface LateEdit {
  collection: CollectionName;
  base: SyncRecord;
  record: SyncRecord;
}

/** The words or list items of `value` that `baseValue` lacks. */
export function getAddedPart(baseValue: unknown, value: unknown): unknown {
  if (Array.isArray(baseValue) && Array.isArray(value))
    return value.filter((item) => !baseValue.some((baseItem) => dequal(baseItem, item)));
  if (typeof baseValue !== 'string' || typeof value !== 'string') return value;
  return findHunks(baseValue.split(/\s+/), value.split(/\s+/))
    .map(({ tokens }) => tokens.join(' '))
    .filter(Boolean)
    .join(' … ');
}

/** One line for each changed value, in the user's words. */
export function describeEdit(
  database: LocalDatabase,
  { collection, base, record }: LateEdit,
  selectValue: typeof getAddedPart = (_baseValue, value) => value,
): string[] {
  const organization = database.getTable('organizations').get(record.orgId ?? '');
  const { templateId, currency, stages } = organization ?? PROFILE_DEFAULTS;
  const workspace = { orgId: record.orgId ?? null, templateId, currency, stages };

  function formatLine(change: MergeConflict): string {
    const { label, formatSide } = getPresentation({ database, workspace, collection }, change);
    return `${label}: ${formatSide(change.local) || 'removed'}`;
  }

  const { constraints, merge } = getCollectionDefinition(collection);
  const findFieldGroup = (field: string) =>
    constraints?.find(({ fields, isMet }) => !isMet && fields.includes(field))?.fields;
  const editedFields = getEditedFields(collection, base, record)
    .filter((field) => field !== 'dealHistory')
    .map((field) => findFieldGroup(field) ?? field);
  return [...new Set(editedFields)].flatMap((field) => {
    if (typeof field !== 'string') return formatLine({ kind: 'fields', local: pickFields(record, field) });
    if (merge?.[field] !== 'map')
      return formatLine({ kind: 'fields', local: { [field]: selectValue(base[field], record[field]) } });
    const [baseEntries, entries] = [(base[field] ?? {}) as Fields, record[field] as Fields];
    return Object.keys({ ...baseEntries, ...entries })
      .filter((key) => !dequal(baseEntries[key], entries[key]))
      .map((key) =>
        formatLine({ kind: 'entry', field, key, local: selectValue(baseEntries[key], entries[key]) }),
      );
  });
}

/** Passes the edit of a client that has changed hands to its new assignee, and tells the user. */
export function stageEditAsComment(
  database: LocalDatabase,
  transaction: WriteTransaction,
  { base, record }: Omit<LateEdit, 'collection'>,
): void {
  const { ownerId: userId } = database;
  const { id: clientId, orgId = null, updatedAt = 0 } = record;
  const lines = describeEdit(database, { collection: 'clients', base, record });
  const id = deriveId('late-edit', userId, clientId, updatedAt);
  if (lines.length === 0 || database.getTable('clientComments').get(id)) return;
  const text = ['I made these changes, but the client had already changed hands:', ...lines].join('\n');
  transaction.create('clientComments', {
    ...createWorkspaceRecord(id, { userId, orgId }, updatedAt),
    clientId,
    authorId: userId,
    text: truncateText(text, MAX_COMMENT_LENGTH),
    mentionedIds: [],
  });
  transaction.setLocal(SYNC_NOTICES, {
    id,
    kind: 'made_comment',
    recordTitle: getRecordTitle('clients', base),
  });
}

import {
  type Attachment,
  type Client,
  type CollectionName,
  getNoteTitle,
  getOrganizationPath,
  getRecordPath,
  type Note,
  type Product,
} from '@cuemark/domain';
import { removeDisfluencies } from '../analysis/text/disfluencies';
import { formatSentence } from '../analysis/text/formatting';
import { type AnswerLine, createRecordLine } from './answer';
import type { Evidence, Passage } from './knowledge';

type StoredRecord = Pick<Client, 'id' | 'ownerId' | 'orgId'>;

export function getSourceId(collection: CollectionName, { id, ownerId, orgId }: StoredRecord): string {
  return getRecordPath({ userId: ownerId ?? '', orgId }, collection, id);
}

function getSourceIds(collection: CollectionName, record: StoredRecord): string[] {
  return [getSourceId(collection, record), ...(record.orgId ? [getOrganizationPath(record.orgId)] : [])];
}

export function citeNote(note: Note): Evidence {
  return {
    target: { kind: 'note', noteId: note.id, startMs: null },
    label: getNoteTitle(note),
    sourceIds: getSourceIds('notes', note),
  };
}

export function citeRecord(record: Client | Product): Evidence {
  const { id, name: label } = record;
  return 'needs' in record
    ? { target: { kind: 'client', clientId: id }, label, sourceIds: getSourceIds('clients', record) }
    : { target: { kind: 'product', productId: id }, label, sourceIds: getSourceIds('products', record) };
}

export function citeAttachment(attachment: Attachment, parent: Evidence): Evidence {
  return {
    target: { kind: 'document', attachmentId: attachment.id, pageNumber: null },
    label: attachment.fileName,
    sourceIds: [getSourceId('attachments', attachment), ...parent.sourceIds],
  };
}

/** Narrows `evidence` to the offset, page or child record of a passage. */
export function citePassage(
  { target, label, sourceIds }: Evidence,
  { startMs, pageNumber, sourceId }: Partial<Passage>,
): Evidence {
  return {
    target: {
      ...target,
      ...(startMs !== undefined && { startMs }),
      ...(pageNumber !== undefined && { pageNumber }),
    },
    label,
    sourceIds: sourceId ? [...sourceIds, sourceId] : sourceIds,
  };
}

export function quotePassage(
  source: Evidence,
  passage: Passage,
  sentences = passage.text.split('\n'),
): AnswerLine {
  const evidence = citePassage(source, passage);
  if (passage.kind === 'field') return createRecordLine(evidence, [passage.text]);
  if (passage.kind === 'speech') {
    const quote = `“${formatSentence(removeDisfluencies(sentences.join(' ')))}”`;
    return { text: passage.speaker ? `${passage.speaker}: ${quote}` : quote, evidence: [evidence] };
  }
  const text = sentences.join('\n').replace(/(?<![.?!:])\n/g, ' · ');
  return { text: passage.kind === 'text' ? `“${text}”` : text, evidence: [evidence] };
}

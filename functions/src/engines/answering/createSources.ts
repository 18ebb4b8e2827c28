import {
  type Attachment,
  type Client,
  createQueryTable,
  deriveId,
  FOLLOW_UP_KIND_LABELS,
  FOLLOW_UP_OUTCOME_LABELS,
  type FollowUp,
  formatAbsoluteDate,
  getNoteTitle,
  groupBy,
  includesClients,
  includesProducts,
  type Note,
  type Product,
  toCalendarDate,
} from '@cuemark/domain';
import { citeAttachment, citeNote, citeRecord, getSourceId } from './evidence';
import type { IndexedText, Knowledge, Source } from './knowledge';
import { formatFieldValue } from './records/describeRows';
import { splitPassages } from './retrieval/passages';
import { indexPassages } from './retrieval/termVector';

export type Records = Omit<Knowledge, 'sources'>;

/** A field or a follow-up of a client or a product, as text. */
interface Fact {
  label: string;
  value: string;
  sourceId?: string;
}

function getFollowUpFact(followUp: FollowUp, timeZone: string): Fact {
  const { kind, at, summary, outcome } = followUp;
  return {
    label: `${FOLLOW_UP_KIND_LABELS[kind]} on ${formatAbsoluteDate(toCalendarDate(at, timeZone))}`,
    value: summary.trim() || FOLLOW_UP_OUTCOME_LABELS[outcome],
    sourceId: getSourceId('followUps', followUp),
  };
}

const factIndexByRecord = new WeakMap<Client | Product, { version: string; text: IndexedText }>();

function indexFacts(record: Client | Product, version: string, getAllFacts: () => Fact[]): IndexedText {
  const entry = factIndexByRecord.get(record);
  if (entry?.version === version) return entry.text;
  const text = indexPassages(
    getAllFacts().flatMap(({ label, value, sourceId }) =>
      splitPassages(value, { kind: 'field', sourceId }).map((passage) => ({
        ...passage,
        text: `${label}: ${passage.text}`,
      })),
    ),
  );
  factIndexByRecord.set(record, { version, text });
  return text;
}

function createRecordSources(records: Records): Source[] {
  const { clients, products, templateId, currency, timeZone, fieldDefs, stages } = records;
  const settingsVersion = deriveId(JSON.stringify([templateId, currency, timeZone, fieldDefs, stages]));
  const followUpsByClientId = groupBy(records.followUps, ({ clientId }) => clientId);
  // The other fields change without the record, which would outdate its cached text.
  const getStoredFields = (entity: 'client' | 'product') =>
    createQueryTable({ ...records, todos: [] }, entity).fields.filter(
      ({ isDerived, type, tense }) => !isDerived && type !== 'name' && tense !== 'past',
    );
  const [clientFields, productFields] = [getStoredFields('client'), getStoredFields('product')];
  return [...(includesClients(records) ? clients : []), ...(includesProducts(records) ? products : [])].map(
    (record) => {
      const followUps = ('needs' in record && followUpsByClientId.get(record.id)) || [];
      const version = JSON.stringify([settingsVersion, followUps]);
      const text = indexFacts(record, version, () => [
        ...('needs' in record ? clientFields : productFields).map((field) => ({
          label: field.label,
          value: formatFieldValue(field, record, currency),
        })),
        ...followUps.map((followUp) => getFollowUpFact(followUp, timeZone)),
      ]);
      return { ...citeRecord(record), ...text, heading: record.name, createdAt: record.createdAt };
    },
  );
}

/** `texts` holds the selected notes and attachments that have any. */
export function createSources(
  records: Records,
  texts: ReadonlyMap<Note | Attachment, IndexedText>,
): Source[] {
  const clientNameById = new Map<string | null, string>(records.clients.map(({ id, name }) => [id, name]));
  const describeNote = (note: Note) => ({
    ...citeNote(note),
    noteId: note.id,
    heading: [getNoteTitle(note), clientNameById.get(note.clientId) ?? '', ...note.tags].join('\n'),
  });
  const noteById = new Map<string | null, Note>(records.notes.map((note) => [note.id, note]));
  const productById = new Map<string | null, Product>(
    records.products.map((product) => [product.id, product]),
  );

  const documentSources = [...texts].flatMap(([record, text]): Source[] => {
    const { createdAt } = record;
    if ('body' in record) return [{ ...describeNote(record), ...text, createdAt }];
    const note = noteById.get(record.noteId);
    const product = productById.get(record.productId);
    const parent = note ? describeNote(note) : product && { ...citeRecord(product), heading: product.name };
    return parent
      ? [
          {
            ...citeAttachment(record, parent),
            ...text,
            noteId: note?.id,
            heading: `${record.fileName}\n${parent.heading}`,
            createdAt,
          },
        ]
      : [];
  });
  return [...documentSources, ...createRecordSources(records)];
}

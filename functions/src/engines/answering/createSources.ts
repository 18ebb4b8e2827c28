import {
  type Attachment,
  type Client,
  deriveId,
  getNoteTitle,
  groupBy,
  includesClients,
  includesProducts,
  type Note,
  type Product,
} from '@cuemark/domain';
import { citeAttachment, citeNote, citeRecord } from './evidence';
import type { IndexedText, Knowledge, Source } from './knowledge';
import { type Fact, getFacts, getFollowUpFact } from './records/facts';
import { splitPassages } from './retrieval/passages';
import { indexPassages } from './retrieval/termVector';

export type Records = Omit<Knowledge, 'sources'>;

const factIndexByRecord = new WeakMap<Client | Product, { version: string; text: IndexedText }>();

function indexFacts(record: Client | Product, version: string, getAllFacts: () => Fact[]): IndexedText {
  const entry = factIndexByRecord.get(record);
  if (entry?.version === version) return entry.text;
  const text = indexPassages(
    getAllFacts().flatMap(({ label, value, sourceId }) =>
      splitPassages(value ?? '', { kind: 'field', sourceId }).map((passage) => ({
        ...passage,
        text: `${label}: ${passage.text}`,
      })),
    ),
  );
  factIndexByRecord.set(record, { version, text });
  return text;
}

function createRecordSources(records: Records): Source[] {
  const { clients, products, templateId, currency, timeZone, fieldDefs } = records;
  const settingsVersion = deriveId(JSON.stringify([templateId, currency, timeZone, fieldDefs]));
  const followUpsByClientId = groupBy(records.followUps, ({ clientId }) => clientId);
  return [...(includesClients(records) ? clients : []), ...(includesProducts(records) ? products : [])].map(
    (record) => {
      const followUps = ('needs' in record && followUpsByClientId.get(record.id)) || [];
      const version = JSON.stringify([settingsVersion, followUps]);
      const text = indexFacts(record, version, () => [
        ...getFacts(records, record),
        ...followUps.map((followUp) => getFollowUpFact(records, followUp)),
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
            heading: `${record.fileName}\n${parent.heading}`,
            createdAt,
          },
        ]
      : [];
  });
  return [...documentSources, ...createRecordSources(records)];
}

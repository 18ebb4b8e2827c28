import { hash } from 'node:crypto';
import { gunzipSync, gzipSync } from 'node:zlib';
import {
  type Attachment,
  type Correction,
  deriveId,
  getEditChecksum,
  groupBy,
  memoizeByRecord,
  type Note,
  type OutputEdit,
  type Scope,
  type Todo,
} from '@cuemark/domain';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import pLimit from 'p-limit';
import { getScopeCollection, isLiveRecord } from '../common/records';
import type { IndexedText, Passage } from '../../engines/answering/knowledge';
import { createNotePassages } from '../../engines/answering/retrieval/passages';
import { createTermVector, indexPassages } from '../../engines/answering/retrieval/termVector';
import type { Versioned } from './CollectionMirror';
import { getIndexReference } from './indexEntries';
import { readAttachmentPassages, readNotePassages } from './readPassages';

/** Increment when stems, passages or term vectors are computed differently. */
const INDEX_FORMAT_VERSION = 6;
const MAX_CONCURRENT_BUILD_COUNT = 16;

interface IndexTarget {
  record: Note | Attachment;
  collection: 'notes' | 'attachments';
  reference: DocumentReference;
  /** Differs whenever the text can. */
  version: string;
  readOriginal(): Promise<Passage[]>;
}

interface IndexedRecords {
  notes: readonly Note[];
  attachments: readonly Versioned<Attachment>[];
  corrections: readonly Versioned<Correction>[];
  edits: readonly OutputEdit[];
  todos: readonly Todo[];
}

const indexWrittenNote = memoizeByRecord((note: Note) => indexPassages(createNotePassages(note)));
const hashEdit = memoizeByRecord((edit: OutputEdit) => getEditChecksum([edit], []));
const hashTodo = memoizeByRecord((todo: Todo) => getEditChecksum([], [todo]));
/** Covers only the fields that passages depend on, so a new title, tag or client keeps the entry. */
const hashIndexedFields = memoizeByRecord(
  ({ transcriptVersion, outputsVersion, body, markers, speakerNames }: Note) =>
    deriveId(
      transcriptVersion,
      outputsVersion,
      JSON.stringify([body, markers, Object.entries(speakerNames).sort()]),
    ),
);

/**
 * One server-only document for each transcribed note and each attachment with text. It holds the term vector,
 * which stays in memory, and the compressed passages, which are read only for a question's candidates.
 */
export class TextIndex {
  /** Keyed by the mirror's record, so a vector is released with it. */
  private readonly vectors = new WeakMap<Note | Attachment, { version: string; termVector: Uint32Array }>();
  private readonly limitConcurrency = pLimit(MAX_CONCURRENT_BUILD_COUNT);

  constructor(
    private readonly firestore: Firestore,
    private readonly scope: Scope,
  ) {}

  /** Builds the entries that are missing or outdated. */
  async readTexts(records: IndexedRecords): Promise<[Note | Attachment, IndexedText][]> {
    const targets = this.createTargets(records);
    await this.loadVectors(targets.filter((target) => !this.getVector(target)));
    const texts = await Promise.all(
      targets.map(async (target): Promise<[Note | Attachment, IndexedText]> => {
        const termVector =
          this.getVector(target) ??
          (await this.limitConcurrency(() => this.getVector(target) ?? this.buildEntry(target)));
        return [target.record, { termVector, readPassages: () => this.readPassages(target) }];
      }),
    );
    for (const note of records.notes)
      if (note.transcriptVersion === 0) texts.push([note, indexWrittenNote(note)]);
    return texts;
  }

  private createTargets({ notes, attachments, corrections, edits, todos }: IndexedRecords): IndexTarget[] {
    const { firestore, scope } = this;
    const correctionsByNoteId = groupBy(corrections, ({ noteId }) => noteId);
    const editsByNoteId = groupBy(edits, ({ noteId }) => noteId);
    const todosByNoteId = groupBy(todos, ({ noteId }) => noteId);
    const locateEntry = (
      collection: IndexTarget['collection'],
      record: Note | Attachment,
      textVersion: string | number,
    ) => ({
      record,
      collection,
      version: `${INDEX_FORMAT_VERSION}/${textVersion}`,
      reference: getIndexReference(firestore, scope, collection, record.id),
    });
    return [
      ...notes
        .filter(({ transcriptVersion }) => transcriptVersion > 0)
        .map((note) => {
          const childVersions = [
            ...(correctionsByNoteId.get(note.id) ?? []).map(({ revision }) => revision),
            ...(editsByNoteId.get(note.id) ?? []).map(hashEdit),
            ...(todosByNoteId.get(note.id) ?? []).map(hashTodo),
          ];
          const childHash = hash('sha1', childVersions.sort().join());
          return {
            ...locateEntry('notes', note, `${hashIndexedFields(note)}/${childHash}`),
            readOriginal: () => readNotePassages(firestore, note),
          };
        }),
      ...attachments
        .filter(({ textStatus }) => textStatus === 'extracted')
        .map((attachment) => ({
          ...locateEntry('attachments', attachment, attachment.revision),
          readOriginal: () => readAttachmentPassages(firestore, attachment),
        })),
    ];
  }

  private getVector({ record, version }: IndexTarget): Uint32Array | undefined {
    const entry = this.vectors.get(record);
    return entry?.version === version ? entry.termVector : undefined;
  }

  private async readField(
    targets: readonly IndexTarget[],
    field: 'termVector' | 'passages',
  ): Promise<(Buffer | null)[]> {
    if (targets.length === 0) return [];
    const snapshots = await this.firestore.getAll(...targets.map(({ reference }) => reference), {
      fieldMask: ['version', field],
    });
    return snapshots.map((snapshot, index) =>
      snapshot.get('version') === targets[index]?.version ? (snapshot.get(field) as Buffer) : null,
    );
  }

  private async loadVectors(targets: readonly IndexTarget[]): Promise<void> {
    const buffers = await this.readField(targets, 'termVector');
    targets.forEach(({ record, version }, index) => {
      const buffer = buffers[index];
      // The copy aligns the bytes to 32 bits.
      if (buffer)
        this.vectors.set(record, { version, termVector: new Uint32Array(new Uint8Array(buffer).buffer) });
    });
  }

  private async readPassages(target: IndexTarget): Promise<Passage[]> {
    const [buffer] = await this.readField([target], 'passages');
    return buffer ? (JSON.parse(gunzipSync(buffer).toString()) as Passage[]) : target.readOriginal();
  }

  private async buildEntry({
    record,
    collection,
    reference,
    version,
    readOriginal,
  }: IndexTarget): Promise<Uint32Array> {
    const passages = await readOriginal();
    const termVector = createTermVector(passages);
    const entry = {
      // Moves and purges find the entry by these two fields.
      noteId: 'body' in record ? record.id : record.noteId,
      productId: 'body' in record ? null : record.productId,
      version,
      termVector: Buffer.from(termVector.buffer),
      passages: gzipSync(JSON.stringify(passages)),
    };
    const recordReference = getScopeCollection(this.firestore, this.scope, collection).doc(record.id);
    await this.firestore.runTransaction(async (transaction) => {
      // An entry written after its record's purge would never be removed.
      if (isLiveRecord(await transaction.get(recordReference))) transaction.set(reference, entry);
    });
    this.vectors.set(record, { version, termVector });
    return termVector;
  }
}

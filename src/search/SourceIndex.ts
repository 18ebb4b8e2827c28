import { createId } from '@cuemark/domain';
import type { FileStore } from '../types';
import type { TimeSlicer } from '../utils/TimeSlicer';
import { readBlocks, writeBlock } from './blockFiles';
import { createBlock, getFingerprint, type IndexBlock, rebuildBlock } from './indexBlock';
import { createScannableText, type ScannableText, scanForPrefix } from './scannableText';
import type { Passage, SearchSource } from './searchSources';
import { findPrefixMatches } from './vocabulary';

interface PendingText {
  version: string;
  content: ScannableText;
}

interface BlockEntry {
  id: string;
  block: IndexBlock;
}

/**
 * The index of one source. A new text is searchable at once in a pending list, which queries scan, until
 * `mergeBlock` moves it into a block. No text may be set or removed during a merge.
 */
export class SourceIndex {
  /** Characters in the pending list. */
  pendingLength = 0;
  private readonly pendingTextByNoteId = new Map<string, PendingText>();
  private readonly entries: BlockEntry[] = [];
  private readonly entryByNoteId = new Map<string, BlockEntry>();
  /** Their vocabularies contain the terms of removed texts. */
  private readonly staleEntries = new Set<BlockEntry>();
  private readonly unsavedEntries = new Set<BlockEntry>();

  constructor(
    readonly source: SearchSource,
    private readonly files: FileStore,
  ) {}

  get needsMerge(): boolean {
    return this.pendingTextByNoteId.size > 0 || this.staleEntries.size > 0;
  }

  async loadBlocks(slicer: TimeSlicer): Promise<IndexBlock[]> {
    const blockById = await readBlocks(this.files, this.source.name, slicer);
    for (const [id, block] of blockById) {
      const entry = { id, block };
      this.entries.push(entry);
      for (const noteId of block.noteIds) {
        if (!noteId) continue;
        // An interrupted save can leave a note in two blocks.
        if (this.entryByNoteId.has(noteId)) this.removeText(noteId);
        this.entryByNoteId.set(noteId, entry);
      }
    }
    return [...blockById.values()];
  }

  async saveBlocks(slicer: TimeSlicer): Promise<void> {
    for (const entry of this.unsavedEntries) {
      const { id, block } = entry;
      await writeBlock(this.files, this.source.name, id, block);
      if (entry.block === block) this.unsavedEntries.delete(entry);
      await slicer.yieldIfDue();
    }
  }

  getMergedNoteIds(): Iterable<string> {
    return this.entryByNoteId.keys();
  }

  /** An empty `version` stands for no text. */
  hasVersion(noteId: string, version: string): boolean {
    const block = this.entryByNoteId.get(noteId)?.block;
    if (!block) return version === (this.pendingTextByNoteId.get(noteId)?.version ?? '');
    const slotIndex = block.noteIds.indexOf(noteId);
    const fingerprint = getFingerprint(version);
    if (block.fingerprints[slotIndex] !== fingerprint) return false;
    // Shares the record's string, which frees the loaded copy.
    block.fingerprints[slotIndex] = fingerprint;
    return true;
  }

  setText(noteId: string, version: string, passages: readonly Passage[]): void {
    this.removeText(noteId);
    const content = createScannableText(passages.map(({ text }) => text));
    this.pendingTextByNoteId.set(noteId, { version, content });
    this.pendingLength += content.text.length;
  }

  removeText(noteId: string): void {
    this.removePendingText(noteId);
    const entry = this.entryByNoteId.get(noteId);
    if (!entry) return;
    entry.block.noteIds[entry.block.noteIds.indexOf(noteId)] = null;
    this.entryByNoteId.delete(noteId);
    this.staleEntries.add(entry);
    // A saved block has no stale terms.
    this.unsavedEntries.delete(entry);
  }

  clearPendingTexts(): void {
    this.pendingTextByNoteId.clear();
    this.pendingLength = 0;
  }

  /** Removes the stale terms of one block and fills its free slots from the pending list. */
  async mergeBlock(slicer: TimeSlicer): Promise<IndexBlock> {
    const entry = this.selectMergeTarget();
    const freeSlotCount = entry.block.noteIds.filter((noteId) => !noteId).length;
    const additions = [];
    for (const [noteId, { content, version }] of this.pendingTextByNoteId) {
      if (additions.length === freeSlotCount) break;
      additions.push({ noteId, text: content.text, fingerprint: getFingerprint(version) });
    }
    entry.block = await rebuildBlock(entry.block, additions, slicer);
    for (const { noteId } of additions) {
      this.removePendingText(noteId);
      this.entryByNoteId.set(noteId, entry);
    }
    this.staleEntries.delete(entry);
    this.unsavedEntries.add(entry);
    return entry.block;
  }

  hasMatch(noteId: string, prefix: string): boolean {
    const pendingText = this.pendingTextByNoteId.get(noteId);
    if (pendingText) return scanForPrefix(pendingText.content, prefix) > 0;
    const block = this.entryByNoteId.get(noteId)?.block;
    return Boolean(block && findPrefixMatches(block.vocabulary, prefix)?.[block.noteIds.indexOf(noteId)]);
  }

  /** Raises the score of each note with a term that starts with `prefix`. */
  addScores(prefix: string, scoreByNoteId: Map<string, number>): void {
    const { weight } = this.source;
    const addScore = (noteId: string | null | undefined, match: number) => {
      if (noteId && match) scoreByNoteId.set(noteId, (scoreByNoteId.get(noteId) ?? 0) + weight * match);
    };
    for (const { block } of this.entries)
      findPrefixMatches(block.vocabulary, prefix)?.forEach((match, slotIndex) =>
        addScore(block.noteIds[slotIndex], match),
      );
    this.pendingTextByNoteId.forEach(({ content }, noteId) =>
      addScore(noteId, scanForPrefix(content, prefix)),
    );
  }

  private removePendingText(noteId: string): void {
    this.pendingLength -= this.pendingTextByNoteId.get(noteId)?.content.text.length ?? 0;
    this.pendingTextByNoteId.delete(noteId);
  }

  private selectMergeTarget(): BlockEntry {
    const [staleEntry] = this.staleEntries;
    const existingEntry = staleEntry ?? this.entries.find(({ block }) => block.noteIds.includes(null));
    if (existingEntry) return existingEntry;
    const entry = { id: createId(), block: createBlock() };
    this.entries.push(entry);
    return entry;
  }
}

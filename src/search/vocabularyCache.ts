import { str as computeCrc32 } from 'crc-32';
import { z } from 'zod';
import type { FileStore } from '../types';
import { logError } from '../utils/logError';
import { yieldToEventLoop } from '../utils/yieldToEventLoop';

/** Change the version whenever terms are extracted differently. */
export const CACHE_DIRECTORY = 'cache/search/v1';
/** Small enough that parsing or writing one shard never blocks a frame for long. */
export const SHARD_COUNT = 32;

const vocabularySchema = z.string().refine((vocabulary) => vocabulary === '' || vocabulary.endsWith('\n'));
const noteEntrySchema = z.record(z.string(), z.object({ version: z.number(), vocabulary: vocabularySchema }));
const shardSchema = z.array(z.tuple([z.string(), noteEntrySchema]));

/** The vocabularies of one note, by source name. */
export type NoteEntry = z.infer<typeof noteEntrySchema>;

const getShardIndex = (noteId: string) => (computeCrc32(noteId) >>> 0) % SHARD_COUNT;
const getShardPath = (shardIndex: number) => `${CACHE_DIRECTORY}/${shardIndex}.json`;

/** Derived data: a missing, torn or outdated entry is rebuilt from the note. Calls must not overlap. */
export class VocabularyCache {
  private readonly shards = new Map<number, Map<string, NoteEntry>>();
  private readonly dirtyShardIndexes = new Set<number>();

  constructor(private readonly files: FileStore) {}

  async readEntry(noteId: string): Promise<NoteEntry | undefined> {
    return (await this.loadShard(getShardIndex(noteId))).get(noteId);
  }

  /** A null `entry` removes the note. */
  async setEntry(noteId: string, entry: NoteEntry | null): Promise<void> {
    const shardIndex = getShardIndex(noteId);
    const shard = await this.loadShard(shardIndex);
    if (entry) shard.set(noteId, entry);
    else if (!shard.delete(noteId)) return;
    this.dirtyShardIndexes.add(shardIndex);
  }

  async saveChanges(): Promise<void> {
    for (const shardIndex of this.dirtyShardIndexes) {
      await this.files.write(
        getShardPath(shardIndex),
        JSON.stringify([...(await this.loadShard(shardIndex))]),
      );
      this.dirtyShardIndexes.delete(shardIndex);
      await yieldToEventLoop();
    }
  }

  private async loadShard(shardIndex: number): Promise<Map<string, NoteEntry>> {
    const shard = this.shards.get(shardIndex) ?? new Map(await this.readShard(getShardPath(shardIndex)));
    this.shards.set(shardIndex, shard);
    return shard;
  }

  private async readShard(path: string) {
    try {
      if ((await this.files.getSize(path)) === null) return [];
      return shardSchema.parse(JSON.parse(await this.files.readText(path)));
    } catch (error) {
      logError(`Reading ${path}`, error);
      return [];
    }
  }
}

import { str as computeCrc32 } from 'crc-32';
import { z } from 'zod';
import type { FileStore } from '../types';
import { logError } from '../utils/logError';
import { TimeSlicer } from '../utils/TimeSlicer';
import { type IndexBlock, indexBlockSchema } from './indexBlock';

const PARENT_DIRECTORY = 'cache/search';
/** Change it whenever terms are extracted or stored differently. */
const CACHE_VERSION = 'v3';
export const CACHE_DIRECTORY = `${PARENT_DIRECTORY}/${CACHE_VERSION}`;
/** Small enough that parsing or writing one shard never blocks a frame for long. */
export const SHARD_COUNT = 32;

const shardSchema = z.array(indexBlockSchema);

export const getShardIndex = (noteId: string) => (computeCrc32(noteId) >>> 0) % SHARD_COUNT;
const getShardPath = (shardIndex: number) => `${CACHE_DIRECTORY}/${shardIndex}.json`;

/** Derived data: a missing, torn or outdated entry is rebuilt from the note. Calls must not overlap. */
export class VocabularyCache {
  private readonly shards = new Map<number, IndexBlock[]>();
  private readonly dirtyShardIndexes = new Set<number>();

  constructor(private readonly files: FileStore) {}

  /** Reads the files concurrently and parses them one at a time. */
  async loadShards(shardIndexes: readonly number[], slicer: TimeSlicer): Promise<void> {
    const reads = shardIndexes
      .filter((shardIndex) => !this.shards.has(shardIndex))
      .map((shardIndex) => ({ shardIndex, json: this.readShardJson(shardIndex) }));
    if (this.shards.size === 0)
      await this.removeOtherVersions().catch((error: unknown) => logError('Removing old indexes', error));
    for (const { shardIndex, json } of reads) {
      try {
        this.shards.set(shardIndex, shardSchema.parse(JSON.parse(await json)));
      } catch (error) {
        logError(`Parsing ${getShardPath(shardIndex)}`, error);
        this.shards.set(shardIndex, []);
        this.markDirty(shardIndex);
      }
      await slicer.yieldIfDue();
    }
  }

  /** The caller may change the blocks, and then calls `markDirty`. */
  getShard(shardIndex: number): IndexBlock[] {
    const blocks = this.shards.get(shardIndex);
    if (!blocks) throw new Error(`shardIndex ${shardIndex} is not loaded`);
    return blocks;
  }

  getLoadedBlocks(): IndexBlock[] {
    return [...this.shards.values()].flat();
  }

  findBlock(noteId: string): IndexBlock | undefined {
    return this.shards.get(getShardIndex(noteId))?.find(({ noteIds }) => noteIds.includes(noteId));
  }

  markDirty(shardIndex: number): void {
    this.dirtyShardIndexes.add(shardIndex);
  }

  async saveChanges(): Promise<void> {
    const slicer = new TimeSlicer();
    for (const shardIndex of this.dirtyShardIndexes) {
      await this.files.writeFile(getShardPath(shardIndex), JSON.stringify(this.getShard(shardIndex)));
      this.dirtyShardIndexes.delete(shardIndex);
      await slicer.yieldIfDue();
    }
  }

  private async readShardJson(shardIndex: number): Promise<string> {
    const path = getShardPath(shardIndex);
    try {
      if ((await this.files.getSize(path)) !== null) return await this.files.readText(path);
    } catch (error) {
      logError(`Reading ${path}`, error);
    }
    return '[]';
  }

  /** They would keep the words of deleted notes. */
  private async removeOtherVersions(): Promise<void> {
    for (const { name } of await this.files.listDirectory(PARENT_DIRECTORY))
      if (name !== CACHE_VERSION) await this.files.removePath(`${PARENT_DIRECTORY}/${name}`);
  }
}

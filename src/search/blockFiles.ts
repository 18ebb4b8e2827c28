import type { FileStore } from '../types';
import { logError } from '../utils/logError';
import type { TimeSlicer } from '../utils/TimeSlicer';
import { type IndexBlock, indexBlockSchema } from './indexBlock';

const PARENT_DIRECTORY = 'cache/search';
/** Change it whenever terms are extracted or stored differently. */
const CACHE_VERSION = 'v5';
export const CACHE_DIRECTORY = `${PARENT_DIRECTORY}/${CACHE_VERSION}`;

/** By block id. A damaged file is removed, and its texts are then indexed again. */
export async function readBlocks(
  files: FileStore,
  sourceName: string,
  slicer: TimeSlicer,
): Promise<Map<string, IndexBlock>> {
  const directory = `${CACHE_DIRECTORY}/${sourceName}`;
  const reads = (await files.listDirectory(directory)).map(({ name }) => ({
    name,
    // An unreadable file then fails to parse.
    json: files.readText(`${directory}/${name}`).catch(() => ''),
  }));
  const blockById = new Map<string, IndexBlock>();
  for (const { name, json } of reads) {
    try {
      blockById.set(name.replace(/\.json$/, ''), indexBlockSchema.parse(JSON.parse(await json)));
    } catch (error) {
      logError(`Reading ${directory}/${name}`, error);
      await files.removePath(`${directory}/${name}`);
    }
    await slicer.yieldIfDue();
  }
  return blockById;
}

export function writeBlock(files: FileStore, sourceName: string, blockId: string, block: IndexBlock) {
  return files.writeFile(`${CACHE_DIRECTORY}/${sourceName}/${blockId}.json`, JSON.stringify(block));
}

/** They would keep the words of deleted notes. */
export async function removeOtherCacheVersions(files: FileStore): Promise<void> {
  for (const { name } of await files.listDirectory(PARENT_DIRECTORY))
    if (name !== CACHE_VERSION) await files.removePath(`${PARENT_DIRECTORY}/${name}`);
}

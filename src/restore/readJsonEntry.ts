import { JSONParser } from '@streamparser/json';
import { createArchiveError, type ZipEntry, type ZipReader } from '../archive';
import { TimeSlicer } from '../utils/TimeSlicer';

const PARSE_STEP_LENGTH = 4 * 1024;

/** Parses an entry in time slices, and passes each item or property of its root value to `onValue`. */
export async function readJsonEntry(
  reader: ZipReader,
  entry: ZipEntry,
  onValue: (value: unknown, key: string | number | undefined) => void,
): Promise<void> {
  const slicer = new TimeSlicer();
  const parser = new JSONParser({ paths: ['$.*'], keepStack: false });
  parser.onValue = ({ value, key }) => onValue(value, key);
  await reader.readEntry(entry, async (chunk) => {
    for (let index = 0; index < chunk.length; index += PARSE_STEP_LENGTH) {
      try {
        parser.write(chunk.subarray(index, index + PARSE_STEP_LENGTH));
      } catch (cause) {
        throw createArchiveError('archive_damaged', 'An entry has invalid JSON', { cause });
      }
      await slicer.yieldIfDue();
    }
  });
  if (!parser.isEnded) throw createArchiveError('archive_damaged', 'An entry has incomplete JSON');
}

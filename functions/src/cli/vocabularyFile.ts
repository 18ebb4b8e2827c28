import { readFile, stat } from 'node:fs/promises';
import { parseTerms, type Term } from '@cuemark/domain';
import { readPlainText } from '../engines/extraction/readPlainText';
import { resolveArgumentPath } from './processFiles';

const MAX_FILE_BYTES = 256 * 1024;

export async function readVocabularyFile(argumentPath: string): Promise<Term[]> {
  const filePath = resolveArgumentPath(argumentPath);
  try {
    const { size } = await stat(filePath);
    if (size > MAX_FILE_BYTES) throw new Error(`The file has ${size} bytes; the limit is ${MAX_FILE_BYTES}`);
    const text = await readPlainText(await readFile(filePath));
    if (text.startsWith(String.raw`{\rtf`)) throw new Error('The file is rich text; save it as plain text');
    return parseTerms(text);
  } catch (error) {
    throw new Error(`--vocabulary ${argumentPath}: ${(error as Error).message}`, { cause: error });
  }
}

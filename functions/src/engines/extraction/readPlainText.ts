import { ExtractionError } from './extractionError';

export async function readPlainText(content: Buffer): Promise<string> {
  const { legacyHookDecode } = await import('@exodus/bytes/encoding-lite.js');
  const text = legacyHookDecode(content);
  if (text.includes('\ufffd') || text.includes('\0')) {
    throw new ExtractionError('unsupported', 'The file is not UTF-8 text; save it with the UTF-8 encoding');
  }
  return text;
}

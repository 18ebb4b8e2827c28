import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { decode, Parser } from 'saxen';
import type { ZipEntry, ZipReader } from '../archive';
import { assertWithinLimit, createTableError } from './table';

/** The parser scans an unfinished token again for each chunk. */
const MAX_TOKEN_BYTES = 1024 * 1024;
const WRITE_BYTES = 64 * 1024;

/** Element names come without their namespace prefix. Attribute values keep their entities. */
export interface XmlVisitor {
  onOpen?(name: string, getAttributes: () => Record<string, string>): void;
  /** `text` is what stands between the previous tag and this one. */
  onClose?(name: string, text: string): void;
}

export const removePrefix = (name: string) => name.slice(name.indexOf(':') + 1);

/** Streams an XML file of a zip archive through `visitor`. */
export async function readXmlEntry(
  zip: ZipReader,
  entry: ZipEntry,
  visitor: XmlVisitor,
  onBytesRead: (byteCount: number) => Promise<void>,
): Promise<void> {
  const decoder = new TextDecoder();
  let text = '';
  let tokenBytes = 0;
  const parser = new Parser()
    .on('openTag', (name, getAttributes) => {
      text = '';
      tokenBytes = 0;
      visitor.onOpen?.(removePrefix(name), getAttributes);
    })
    .on('text', (value) => (text += decode(value)))
    .on('cdata', (value) => (text += value))
    .on('closeTag', (name) => visitor.onClose?.(removePrefix(name), text))
    .on('error', (cause) => {
      throw createTableError('table_damaged', `${entry.name} is not well-formed XML`, { cause });
    });
  await zip.readEntry(entry, async (chunk) => {
    for (let offset = 0; offset < chunk.length; offset += WRITE_BYTES) {
      const bytes = chunk.subarray(offset, offset + WRITE_BYTES);
      assertWithinLimit('tokenBytes', (tokenBytes += bytes.length), MAX_TOKEN_BYTES);
      parser.write(decoder.decode(bytes, { stream: true }));
      await onBytesRead(bytes.length);
    }
  });
  parser.end();
}

import { readFile, stat } from 'node:fs/promises';
import type { AttachmentKind } from '@cuemark/domain';
import { extractPages } from '../../engines/extraction/extractPages';
import { assertWithinLimit } from '../../engines/extraction/limits';

function getKind(filePath: string): AttachmentKind {
  if (/\.pdf$/i.test(filePath)) return 'pdf';
  if (/\.(?:docx?|pptx|xlsx|rtf)$/i.test(filePath)) return 'doc';
  return /\.(?:jpe?g|png|gif|webp|hei[cf]|avif|tiff?|bmp)$/i.test(filePath) ? 'image' : 'text';
}

export async function processFile(filePath: string): Promise<{ text: string }> {
  assertWithinLimit('sizeBytes', (await stat(filePath)).size);
  const pages = await extractPages({ content: await readFile(filePath), kind: getKind(filePath) });
  return { text: pages.filter(Boolean).join('\n\n') };
}

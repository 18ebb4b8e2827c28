import type { AiItem } from './aiItem';

/** The text of `item` for a message. Quotation marks keep a speaker's "I" and "we" from reading as the sender's. */
export function quoteItem({ speaker, text }: Pick<AiItem, 'speaker' | 'text'>): string {
  return speaker && !text.startsWith('Agreed to ') ? text.replace(/^(“.*?” — )?(.*)$/, '$1“$2”') : text;
}

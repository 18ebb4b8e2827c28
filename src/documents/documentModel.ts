import type { BusinessCardDetails } from '../businessCard';

export interface DocumentListItem {
  text: string;
  /** A smaller line below `text`. */
  caption?: string;
  /** Replaces the bullet with a checkbox. */
  isChecked?: boolean;
  /** Replaces the bullet with a number. */
  number?: number;
  /** Zero-based nesting level. */
  depth?: number;
}

export interface DocumentTable {
  type: 'table';
  columns: readonly { title: string; alignment?: 'end' }[];
  rows: readonly (readonly string[])[];
}

export type DocumentBlock =
  | { type: 'heading'; level: 1 | 2; text: string }
  /** `caption` is a smaller line above `text`. */
  | { type: 'paragraph'; text: string; caption?: string }
  | { type: 'list'; items: readonly DocumentListItem[] }
  | DocumentTable;

/** A document in no particular format. Every string is plain text. */
export interface DocumentModel {
  /** The kind of document, set above the title. */
  label?: string;
  title: string;
  details?: readonly { label: string; value: string }[];
  blocks: readonly DocumentBlock[];
  sender?: BusinessCardDetails;
}

export const PRODUCT_CREDIT = 'Made with Cuemark';

/** The lines of a card below its name. */
export function getSenderLines({ title, company, phone, email }: BusinessCardDetails): string[] {
  return [[title, company].filter(Boolean).join(', '), phone, email].filter(Boolean);
}

export function getListMarker({ isChecked, number }: DocumentListItem): string {
  if (isChecked !== undefined) return isChecked ? '☑' : '☐';
  return number === undefined ? '•' : `${number}.`;
}

import { sumValues } from '@cuemark/domain';
import { lightColors } from '../theme/colors';
import type { FontFamily } from '../theme/fontAssets';
import type { DocumentTable } from './documentModel';

/** Sizes are in points. */
export interface DocumentTextStyle {
  fontFamily: FontFamily;
  fontSize: number;
  lineHeight: number;
  color: string;
}

const defineStyle = (fontFamily: FontFamily, fontSize: number, lineHeight: number, color: string) => ({
  fontFamily,
  fontSize,
  lineHeight,
  color,
});

export const DOCUMENT_STYLES = {
  label: defineStyle('DMSans_600SemiBold', 9, 14, lightColors.accent),
  title: defineStyle('Newsreader_500Medium', 26, 33, lightColors.textPrimary),
  heading1: defineStyle('Newsreader_500Medium', 16, 22, lightColors.accent),
  heading2: defineStyle('DMSans_600SemiBold', 10, 16, lightColors.textPrimary),
  prose: defineStyle('Newsreader_400Regular', 11.5, 17, lightColors.textPrimary),
  body: defineStyle('DMSans_400Regular', 9.5, 14, lightColors.textPrimary),
  caption: defineStyle('DMSans_400Regular', 9, 14, lightColors.textTertiary),
} satisfies Record<string, DocumentTextStyle>;

export const isBoldStyle = ({ fontFamily }: DocumentTextStyle) => fontFamily.endsWith('Bold');
export const isSerifStyle = ({ fontFamily }: DocumentTextStyle) => fontFamily.startsWith('Newsreader');

/** A4, in points. */
export const PAGE = { width: 595.28, height: 841.89, margin: 60 };
export const CONTENT_WIDTH = PAGE.width - 2 * PAGE.margin;
export const DETAIL_LABEL_WIDTH = 84;
export const LIST_INDENT = 18;
export const CELL_PADDING = 5;

/** Divides the content width among the columns by the length of their longest texts, within bounds. */
export function getColumnWidths({ columns, rows }: DocumentTable): number[] {
  const weights = columns.map(({ title }, columnIndex) => {
    const maxLength = rows.reduce(
      (length, row) => Math.max(length, row[columnIndex]?.length ?? 0),
      title.length,
    );
    // Short values such as dates and amounts should not wrap, so their length counts in full.
    return 4 + Math.min(maxLength, 12) + Math.min(maxLength, 80) / 4;
  });
  const totalWeight = sumValues(weights);
  return weights.map((weight) => (weight / totalWeight) * CONTENT_WIDTH);
}

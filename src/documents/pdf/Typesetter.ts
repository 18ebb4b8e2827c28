import { sumBy } from '@cuemark/domain';
import createBidi from 'bidi-js';
import { LineBreaker } from 'linebreak';
import { type DocumentTextStyle, isBoldStyle, isSerifStyle } from '../documentStyles';
import { isRightToLeft, RIGHT_TO_LEFT_PATTERN, splitPrintableLines } from '../documentText';
import { findFontFamily, type FontSet } from './loadFonts';

const CLUSTER_PATTERN = /[^][\p{M}\p{Emoji_Modifier}\u200c\u200d]{0,30}/gu;
const INVISIBLE_PATTERN = /\p{Default_Ignorable_Code_Point}/gu;
const ASCII_PATTERN = /^[ -~]*$/;
/** Noto's letters are larger than Newsreader's at the same size. */
const SERIF_FALLBACK_SCALE = 0.9;
/** Fallback fonts have one weight, which an outline of this fraction of the font size emboldens. */
const BOLD_STROKE_RATIO = 0.03;

/** Text of one font and one direction. */
interface Span {
  text: string;
  fontFamily: string;
  fontSize: number;
  width: number;
  /** Index in the paragraph. */
  startIndex: number;
}

export interface TextLine {
  /** From left to right. */
  spans: Span[];
  width: number;
  isRightToLeft: boolean;
  style: DocumentTextStyle;
}

interface Paragraph {
  text: string;
  style: DocumentTextStyle;
  /** By code unit. Empty when the style's font has every character. */
  fontFamilies: string[];
  /** Null when all of the text runs from left to right. */
  embedding: ReturnType<typeof bidi.getEmbeddingLevels> | null;
}

const bidi = createBidi();

const getTotalWidth = (spans: readonly Span[]) => sumBy(spans, ({ width }) => width);

/** fontkit reverses a run by its script, which is wrong for Arabic digits and for right-to-left punctuation. */
function orderForShaping(text: string, isRightToLeftRun: boolean): string {
  if (isRightToLeftRun === RIGHT_TO_LEFT_PATTERN.test(text)) return text;
  return [...text]
    .reverse()
    .map((character) => (isRightToLeftRun && bidi.getMirroredCharacter(character)) || character)
    .join('');
}

/** Adds what PDFKit's text layout lacks: font fallback and bidirectional text. */
export class Typesetter {
  private readonly fontFamilyCache = new Map<string, string>();

  constructor(
    private readonly pdf: PDFKit.PDFDocument,
    private readonly fonts: FontSet,
  ) {
    for (const [fontFamily, { bytes }] of fonts) pdf.registerFont(fontFamily, bytes);
  }

  breakLines(text: string, style: DocumentTextStyle, maxWidth: number): TextLine[] {
    return splitPrintableLines(text).flatMap((line) =>
      this.breakParagraph(this.createParagraph(line, style), maxWidth),
    );
  }

  drawLine({ spans, style }: TextLine, left: number, top: number): void {
    const baseline = top + style.lineHeight / 2 + style.fontSize * 0.3;
    let x = left;
    this.pdf.fillColor(style.color);
    for (const { text, fontFamily, fontSize, width } of spans) {
      const isStroked = fontFamily !== style.fontFamily && isBoldStyle(style);
      if (isStroked) this.pdf.strokeColor(style.color).lineWidth(fontSize * BOLD_STROKE_RATIO);
      // Shaping reorders the glyphs of Indic scripts, so copying and searching need the text itself.
      const needsActualText = /\p{M}/u.test(text) && !RIGHT_TO_LEFT_PATTERN.test(text);
      if (needsActualText) this.pdf.markContent('Span', { actual: text });
      this.pdf
        .font(fontFamily, fontSize)
        .text(text, x, baseline, { lineBreak: false, baseline: 'alphabetic', fill: true, stroke: isStroked });
      if (needsActualText) this.pdf.endMarkedContent();
      x += width;
    }
  }

  private selectFontFamily(cluster: string, preferredFamily: string): string {
    const key = preferredFamily + cluster;
    let fontFamily = this.fontFamilyCache.get(key);
    if (!fontFamily) {
      const [baseCharacter = ''] = cluster;
      fontFamily =
        findFontFamily(this.fonts, preferredFamily, cluster.replace(INVISIBLE_PATTERN, '')) ??
        findFontFamily(this.fonts, preferredFamily, baseCharacter) ??
        preferredFamily;
      this.fontFamilyCache.set(key, fontFamily);
    }
    return fontFamily;
  }

  private createParagraph(text: string, style: DocumentTextStyle): Paragraph {
    const clusters = ASCII_PATTERN.test(text) ? [] : (text.match(CLUSTER_PATTERN) ?? []);
    return {
      text,
      style,
      fontFamilies: clusters.flatMap((cluster) =>
        new Array<string>(cluster.length).fill(this.selectFontFamily(cluster, style.fontFamily)),
      ),
      embedding: RIGHT_TO_LEFT_PATTERN.test(text)
        ? bidi.getEmbeddingLevels(text, isRightToLeft(text) ? 'rtl' : 'ltr')
        : null,
    };
  }

  /** In logical order. */
  private createSpans(
    { text, style, fontFamilies, embedding }: Paragraph,
    startIndex: number,
    endIndex: number,
  ): Span[] {
    const spans: Span[] = [];
    for (let spanStart = startIndex, index = startIndex + 1; index <= endIndex; index++) {
      const level = embedding?.levels[spanStart];
      if (
        index < endIndex &&
        fontFamilies[index] === fontFamilies[spanStart] &&
        embedding?.levels[index] === level
      )
        continue;
      const fontFamily = fontFamilies[spanStart] ?? style.fontFamily;
      const isScaled = fontFamily !== style.fontFamily && isSerifStyle(style);
      const fontSize = style.fontSize * (isScaled ? SERIF_FALLBACK_SCALE : 1);
      const spanText = orderForShaping(text.slice(spanStart, index), (level ?? 0) % 2 === 1);
      const width = this.pdf.font(fontFamily, fontSize).widthOfString(spanText);
      spans.push({ text: spanText, fontFamily, fontSize, width, startIndex: spanStart });
      spanStart = index;
    }
    return spans;
  }

  private createLine(paragraph: Paragraph, startIndex: number, breakIndex: number): TextLine {
    const { text, style, embedding } = paragraph;
    const endIndex = startIndex + text.slice(startIndex, breakIndex).trimEnd().length;
    const spans = this.createSpans(paragraph, startIndex, endIndex);
    if (embedding) {
      const reversals = bidi.getReorderSegments(text, embedding, startIndex, endIndex - 1);
      const getVisualIndex = (span: Span) =>
        reversals.reduce(
          (index, [first = 0, last = 0]) => (index >= first && index <= last ? first + last - index : index),
          span.startIndex,
        );
      spans.sort((left, right) => getVisualIndex(left) - getVisualIndex(right));
    }
    return {
      spans,
      style,
      width: getTotalWidth(spans),
      isRightToLeft: embedding?.paragraphs[0]?.level === 1,
    };
  }

  private breakParagraph(paragraph: Paragraph, maxWidth: number): TextLine[] {
    const lines: TextLine[] = [];
    let lineStart = 0;
    let lineEnd = 0;
    let lineWidth = 0;
    const measureNext = (length: number) =>
      getTotalWidth(this.createSpans(paragraph, lineEnd, lineEnd + length));

    const appendPiece = (piece: string, isDivisible: boolean): void => {
      const width = measureNext(piece.length);
      // Trailing spaces may overflow.
      const visibleWidth = lineWidth + width > maxWidth ? measureNext(piece.trimEnd().length) : width;
      if (visibleWidth > maxWidth && isDivisible) {
        for (const cluster of piece.match(CLUSTER_PATTERN) ?? []) appendPiece(cluster, false);
        return;
      }
      if (lineWidth + visibleWidth > maxWidth && visibleWidth > 0 && lineEnd > lineStart) {
        lines.push(this.createLine(paragraph, lineStart, lineEnd));
        lineStart = lineEnd;
        lineWidth = 0;
      }
      lineEnd += piece.length;
      lineWidth += width;
    };

    for (const { substring } of new LineBreaker(paragraph.text)) appendPiece(substring, true);
    return [...lines, this.createLine(paragraph, lineStart, lineEnd)];
  }
}

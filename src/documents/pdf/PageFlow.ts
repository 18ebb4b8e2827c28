import { TimeSlicer } from '../../utils/TimeSlicer';
import { yieldToEventLoop } from '../../utils/yieldToEventLoop';
import { CONTENT_WIDTH, type DocumentTextStyle, PAGE } from '../documentStyles';
import type { TextLine, Typesetter } from './Typesetter';

const CONTENT_BOTTOM = PAGE.height - PAGE.margin - 8;
/** A taller row may continue on the next page. */
const MAX_UNBROKEN_HEIGHT = 100;

export interface Frame {
  left: number;
  width: number;
  /** By default, the side on which each paragraph starts. */
  alignment?: 'left' | 'right';
}

export interface TextBox extends Frame {
  lines: TextLine[];
  height: number;
}

export const CONTENT_FRAME: Frame = { left: PAGE.margin, width: CONTENT_WIDTH };

/** Receives the flow's `top` as it was when the drawing was added. */
type Drawing = (pdf: PDFKit.PDFDocument, top: number) => void;

/**
 * Places text from the top of a page down, and adds pages as they fill. Drawing waits until the page count is
 * known, because PDFKit would compress all of its buffered pages in one task.
 */
export class PageFlow {
  /** Where the next content starts, in points from the top of the page. */
  top = PAGE.margin;
  /** Runs after a page is added. */
  onPageBreak: (() => void) | null = null;
  private drawings: (() => void)[] = [];
  private readonly drawingsByPage = [this.drawings];
  private readonly slicer = new TimeSlicer();

  constructor(
    private readonly pdf: PDFKit.PDFDocument,
    private readonly typesetter: Typesetter,
  ) {}

  createBox(text: string, style: DocumentTextStyle, frame = CONTENT_FRAME): TextBox {
    const lines = text ? this.typesetter.breakLines(text, style, frame.width) : [];
    return { ...frame, lines, height: lines.length * style.lineHeight };
  }

  /** Adds a page unless content of `height` can start on this one, below a heading of `headingHeight`. */
  reserveHeight(height: number, headingHeight = 0): void {
    if (this.top + headingHeight + Math.min(height, MAX_UNBROKEN_HEIGHT) <= CONTENT_BOTTOM) return;
    this.drawings = [];
    this.drawingsByPage.push(this.drawings);
    this.top = PAGE.margin;
    this.onPageBreak?.();
  }

  addDrawing(drawContent: Drawing): void {
    const { pdf, top } = this;
    this.drawings.push(() => drawContent(pdf, top));
  }

  /** Draws outside the flow. */
  drawBox(box: TextBox, top: number): void {
    box.lines.forEach((line, index) => this.drawLine(box, line, top + index * line.style.lineHeight));
  }

  drawRule(color: string): void {
    this.addDrawing((pdf, top) =>
      pdf
        .moveTo(PAGE.margin, top)
        .lineTo(PAGE.width - PAGE.margin, top)
        .lineWidth(0.6)
        .stroke(color),
    );
  }

  /** Writes `boxes` side by side. */
  async writeRow(...boxes: TextBox[]): Promise<void> {
    this.reserveHeight(Math.max(...boxes.map(({ height }) => height)));
    const lineCount = Math.max(...boxes.map(({ lines }) => lines.length));
    for (let lineIndex = 0; lineIndex < lineCount; lineIndex++) {
      const lineHeight = Math.max(...boxes.map(({ lines }) => lines[lineIndex]?.style.lineHeight ?? 0));
      this.reserveHeight(lineHeight);
      for (const box of boxes) {
        const line = box.lines[lineIndex];
        if (line) this.drawLine(box, line, this.top);
      }
      this.top += lineHeight;
      await this.slicer.yieldIfDue();
    }
  }

  /** Ends the flow. What `drawFooter` draws goes on the page with `pageNumber`. */
  async drawPages(drawFooter: (pageNumber: number, pageCount: number) => void): Promise<void> {
    for (const [pageIndex, drawings] of this.drawingsByPage.entries()) {
      if (pageIndex > 0) this.pdf.addPage();
      this.drawings = drawings;
      drawFooter(pageIndex + 1, this.drawingsByPage.length);
      await this.slicer.visitItems(drawings, 1, (drawContent) => drawContent());
      await yieldToEventLoop();
    }
  }

  private drawLine({ left, width, alignment }: Frame, line: TextLine, top: number): void {
    const isRightAligned = alignment ? alignment === 'right' : line.isRightToLeft;
    this.addDrawing(() =>
      this.typesetter.drawLine(line, isRightAligned ? left + width - line.width : left, top),
    );
  }
}

import { lightColors } from '../../theme/colors';
import {
  type DocumentBlock,
  type DocumentListItem,
  type DocumentTable,
  getListMarker,
} from '../documentModel';
import {
  CELL_PADDING,
  CONTENT_WIDTH,
  DOCUMENT_STYLES,
  type DocumentTextStyle,
  getColumnWidths,
  LIST_INDENT,
  PAGE,
} from '../documentStyles';
import { isRightToLeft } from '../documentText';
import type { PageFlow } from './PageFlow';

const CHECKBOX_SIZE = 9;

function drawCheckbox(pdf: PDFKit.PDFDocument, left: number, top: number, isChecked: boolean): void {
  pdf
    .save()
    .translate(left, top + 3.5)
    .roundedRect(0, 0, CHECKBOX_SIZE, CHECKBOX_SIZE, 2)
    .lineWidth(0.9);
  if (isChecked)
    pdf
      .fillAndStroke(lightColors.accent, lightColors.accent)
      .path('M2 4.7 3.9 6.6 7.1 2.6')
      .stroke(lightColors.textOnFill);
  else pdf.stroke(lightColors.accent);
  pdf.restore();
}

async function writeListItem(flow: PageFlow, item: DocumentListItem): Promise<void> {
  const { isChecked } = item;
  const isMirrored = isRightToLeft(item.text);
  /** `inset` is measured from the margin at which the item starts. */
  const createFrame = (inset: number, width = CONTENT_WIDTH - inset) =>
    isMirrored
      ? ({ left: PAGE.width - PAGE.margin - inset - width, width, alignment: 'right' } as const)
      : ({ left: PAGE.margin + inset, width, alignment: 'left' } as const);
  const markerInset = (item.depth ?? 0) * LIST_INDENT;
  const markerStyle = { ...DOCUMENT_STYLES.prose, color: lightColors.accent };
  const marker = flow.createBox(
    isChecked === undefined ? getListMarker(item) : '',
    markerStyle,
    createFrame(markerInset),
  );
  const frame = createFrame(markerInset + Math.max(LIST_INDENT, (marker.lines[0]?.width ?? 0) + 3));
  const text = flow.createBox(item.text || ' ', DOCUMENT_STYLES.prose, frame);
  const caption = flow.createBox(item.caption ?? '', DOCUMENT_STYLES.caption, frame);

  flow.reserveHeight(text.height + caption.height);
  if (isChecked === undefined) flow.drawBox(marker, flow.top);
  else
    flow.addDrawing((pdf, top) =>
      drawCheckbox(pdf, createFrame(markerInset, CHECKBOX_SIZE).left, top, isChecked),
    );
  await flow.writeRow(text);
  await flow.writeRow(caption);
  flow.top += 4;
}

async function writeTable(flow: PageFlow, table: DocumentTable): Promise<void> {
  let columnLeft = PAGE.margin;
  const frames = getColumnWidths(table).map((width, index) => {
    const left = columnLeft + CELL_PADDING;
    columnLeft += width;
    return {
      left,
      width: width - 2 * CELL_PADDING,
      alignment: table.columns[index]?.alignment ? 'right' : 'left',
    } as const;
  });
  function createRow(cells: readonly string[], style: DocumentTextStyle) {
    const boxes = frames.map((frame, index) => flow.createBox(cells[index] ?? '', style, frame));
    return { boxes, height: Math.max(0, ...boxes.map(({ height }) => height)) + 2 * CELL_PADDING };
  }
  const header = createRow(
    table.columns.map(({ title }) => title),
    DOCUMENT_STYLES.label,
  );
  function drawHeader() {
    flow.addDrawing((pdf, top) =>
      pdf.rect(PAGE.margin, top, CONTENT_WIDTH, header.height).fill(lightColors.background),
    );
    for (const box of header.boxes) flow.drawBox(box, flow.top + CELL_PADDING);
    flow.top += header.height;
  }

  flow.reserveHeight(createRow(table.rows[0] ?? [], DOCUMENT_STYLES.body).height, header.height);
  drawHeader();
  // A header that fills much of a page would leave no room for rows.
  flow.onPageBreak = header.height < PAGE.height / 4 ? drawHeader : null;
  for (const cells of table.rows) {
    const { boxes, height } = createRow(cells, DOCUMENT_STYLES.body);
    flow.reserveHeight(height);
    flow.top += CELL_PADDING;
    await flow.writeRow(...boxes);
    flow.top += CELL_PADDING;
    flow.drawRule(lightColors.divider);
  }
  flow.onPageBreak = null;
}

async function writeHeading(flow: PageFlow, level: 1 | 2, text: string): Promise<void> {
  const heading = flow.createBox(text, DOCUMENT_STYLES[`heading${level}`]);
  flow.top += level === 1 ? 12 : 2;
  // A heading stays with the start of its content.
  flow.reserveHeight(Infinity, heading.height + 12);
  await flow.writeRow(heading);
  flow.top += 3;
  if (level === 2) return;
  flow.drawRule(lightColors.divider);
  flow.top += 8;
}

export async function writeBlock(flow: PageFlow, block: DocumentBlock): Promise<void> {
  switch (block.type) {
    case 'heading':
      return writeHeading(flow, block.level, block.text);
    case 'paragraph': {
      const text = flow.createBox(block.text, DOCUMENT_STYLES.prose);
      const caption = flow.createBox(block.caption ?? '', DOCUMENT_STYLES.label);
      flow.reserveHeight(text.height, caption.height);
      await flow.writeRow({ ...caption, alignment: isRightToLeft(block.text) ? 'right' : 'left' });
      await flow.writeRow(text);
      break;
    }
    case 'list':
      for (const item of block.items) await writeListItem(flow, item);
      flow.top -= 4;
      break;
    case 'table':
      await writeTable(flow, block);
  }
  flow.top += 8;
}

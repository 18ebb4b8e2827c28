import {
  Document,
  Footer,
  type IParagraphOptions,
  Packer,
  PageNumber,
  Paragraph,
  Tab,
  Table,
  TableCell,
  TableRow,
  TextRun,
} from 'docx';
import { lightColors } from '../theme/colors';
import { mapInSlices } from '../utils/mapInSlices';
import { yieldToEventLoop } from '../utils/yieldToEventLoop';
import {
  type DocumentBlock,
  type DocumentListItem,
  type DocumentModel,
  type DocumentTable,
  getListMarker,
  getSenderLines,
  PRODUCT_CREDIT,
} from './documentModel';
import {
  CELL_PADDING,
  CONTENT_WIDTH,
  DETAIL_LABEL_WIDTH,
  DOCUMENT_STYLES,
  type DocumentTextStyle,
  getColumnWidths,
  isBoldStyle,
  isSerifStyle,
  LIST_INDENT,
  PAGE,
} from './documentStyles';
import { isRightToLeft, RIGHT_TO_LEFT_PATTERN, splitPrintableLines } from './documentText';

const BULLET_LIST = 'bullets';
const LIST_LEVEL_COUNT = 9;
const BLOCK_BATCH_SIZE = 25;
/** Right-to-left words with the spaces and punctuation between them. */
const RIGHT_TO_LEFT_RUN_PATTERN = new RegExp(
  `(${RIGHT_TO_LEFT_PATTERN.source}(?:[^\\p{L}\\p{N}]*${RIGHT_TO_LEFT_PATTERN.source})*\\p{M}*)`,
  'u',
);

const toTwips = (points: number) => Math.round(points * 20);

/** Uses fonts that every reader has; Word substitutes for other scripts. */
function createRunStyle(style: DocumentTextStyle) {
  return {
    font: isSerifStyle(style) ? 'Georgia' : 'Arial',
    size: Math.floor(style.fontSize) * 2,
    color: style.color,
    bold: isBoldStyle(style),
  };
}

function createParagraphStyle(style: DocumentTextStyle, before: number, after: number, keepNext = false) {
  return {
    run: createRunStyle(style),
    paragraph: {
      keepNext,
      spacing: { before: toTwips(before), after: toTwips(after), line: 276, lineRule: 'auto' as const },
    },
  };
}

/** Word orders and shapes a run by its own direction property, not by its characters. */
function createRuns(text: string): TextRun[] {
  return splitPrintableLines(text).flatMap((line, lineIndex) => [
    ...(lineIndex > 0 ? [new TextRun({ break: 1 })] : []),
    ...line
      .split(RIGHT_TO_LEFT_RUN_PATTERN)
      .filter(Boolean)
      .map(
        (part) =>
          new TextRun({
            text: part,
            rightToLeft: isRightToLeft(/\p{L}/u.test(part) ? part : text) || undefined,
          }),
      ),
  ]);
}

function createParagraph(text: string, options: IParagraphOptions = {}): Paragraph {
  return new Paragraph({
    bidirectional: isRightToLeft(text),
    ...options,
    children: [...(options.children ?? []), ...createRuns(text)],
  });
}

function createListItem(item: DocumentListItem): Paragraph[] {
  const level = Math.min(item.depth ?? 0, LIST_LEVEL_COUNT - 1);
  const left = toTwips((level + 1) * LIST_INDENT);
  const marker =
    item.isChecked === undefined && item.number === undefined
      ? { numbering: { reference: BULLET_LIST, level } }
      : {
          children: [new TextRun({ children: [getListMarker(item), new Tab()], color: lightColors.accent })],
        };
  const paragraph = createParagraph(item.text, {
    ...marker,
    indent: { left, hanging: toTwips(LIST_INDENT) },
    keepNext: Boolean(item.caption),
    spacing: { after: toTwips(item.caption ? 0 : 4) },
  });
  if (!item.caption) return [paragraph];
  return [
    paragraph,
    createParagraph(item.caption, {
      style: 'Note',
      indent: { left },
      bidirectional: isRightToLeft(item.text),
    }),
  ];
}

function createTable(table: DocumentTable): Table {
  const columnWidths = getColumnWidths(table).map(toTwips);
  const padding = toTwips(CELL_PADDING);
  const rule = { style: 'single', size: 4, color: lightColors.divider } as const;
  const noRule = { style: 'none' } as const;
  const createRow = (cells: readonly string[], isHeader: boolean) =>
    new TableRow({
      tableHeader: isHeader || undefined,
      children: table.columns.map(
        ({ alignment }, index) =>
          new TableCell({
            shading: isHeader ? { type: 'clear', fill: lightColors.background } : undefined,
            children: [
              createParagraph(cells[index] ?? '', {
                style: isHeader ? 'Label' : 'Detail',
                alignment: alignment && 'right',
                bidirectional: false,
              }),
            ],
          }),
      ),
    });
  return new Table({
    columnWidths,
    layout: 'fixed',
    width: { size: toTwips(CONTENT_WIDTH), type: 'dxa' },
    margins: { top: padding, bottom: padding, left: padding, right: padding },
    borders: {
      top: noRule,
      left: noRule,
      right: noRule,
      insideVertical: noRule,
      bottom: rule,
      insideHorizontal: rule,
    },
    rows: [
      createRow(
        table.columns.map(({ title }) => title),
        true,
      ),
      ...table.rows.map((cells) => createRow(cells, false)),
    ],
  });
}

function createBlock(block: DocumentBlock): (Paragraph | Table)[] {
  switch (block.type) {
    case 'heading':
      return [createParagraph(block.text, { heading: `Heading${block.level}` })];
    case 'paragraph':
      return [
        ...(block.caption
          ? [createParagraph(block.caption, { style: 'Label', bidirectional: isRightToLeft(block.text) })]
          : []),
        createParagraph(block.text),
      ];
    case 'list':
      return block.items.flatMap(createListItem);
    case 'table':
      // Word joins adjacent tables unless a paragraph separates them.
      return [createTable(block), createParagraph('', { style: 'Detail' })];
  }
}

function createTitle({ label, title, details = [] }: DocumentModel): Paragraph[] {
  const labelWidth = toTwips(DETAIL_LABEL_WIDTH);
  return [
    ...(label ? [createParagraph(label, { style: 'Label' })] : []),
    createParagraph(title, { heading: 'Title' }),
    ...details.map((detail) =>
      createParagraph(detail.value, {
        style: 'Detail',
        bidirectional: false,
        indent: { left: labelWidth, hanging: labelWidth },
        children: [
          new TextRun({ children: [detail.label, new Tab()], color: DOCUMENT_STYLES.caption.color }),
        ],
      }),
    ),
  ];
}

function createSenderCard({ sender }: DocumentModel): Paragraph[] {
  if (!sender) return [];
  const options = {
    keepNext: true,
    bidirectional: false,
    border: { left: { style: 'single', size: 18, space: 10, color: lightColors.accent } },
    indent: { left: toTwips(12) },
  } as const;
  return [
    createParagraph(sender.name, { ...options, style: 'Sender' }),
    ...getSenderLines(sender).map((line) => createParagraph(line, { ...options, style: 'Detail' })),
  ];
}

export async function renderWord(model: DocumentModel): Promise<Uint8Array> {
  const margin = toTwips(PAGE.margin);
  const footer = new Paragraph({
    style: 'Note',
    tabStops: [{ type: 'right', position: toTwips(CONTENT_WIDTH) }],
    children: [
      new TextRun({
        children: [PRODUCT_CREDIT, new Tab(), PageNumber.CURRENT, ' of ', PageNumber.TOTAL_PAGES],
      }),
    ],
  });
  const wordDocument = new Document({
    title: splitPrintableLines(model.title).join(' '),
    creator: 'Cuemark',
    lastModifiedBy: 'Cuemark',
    styles: {
      default: {
        document: createParagraphStyle(DOCUMENT_STYLES.prose, 0, 8),
        title: createParagraphStyle(DOCUMENT_STYLES.title, 0, 10, true),
        heading1: createParagraphStyle(DOCUMENT_STYLES.heading1, 20, 6, true),
        heading2: createParagraphStyle(DOCUMENT_STYLES.heading2, 10, 4, true),
      },
      paragraphStyles: Object.entries({
        Label: createParagraphStyle(DOCUMENT_STYLES.label, 0, 2, true),
        Detail: createParagraphStyle(DOCUMENT_STYLES.body, 0, 2),
        Note: createParagraphStyle(DOCUMENT_STYLES.caption, 0, 6),
        Sender: createParagraphStyle(DOCUMENT_STYLES.heading1, 28, 2),
      }).map(([name, style]) => ({ id: name, name, ...style })),
    },
    numbering: {
      config: [
        {
          reference: BULLET_LIST,
          levels: Array.from({ length: LIST_LEVEL_COUNT }, (_, level) => ({
            level,
            format: 'bullet',
            text: '•',
            style: { run: { color: lightColors.accent } },
          })),
        },
      ],
    },
    sections: [
      {
        properties: { page: { margin: { top: margin, right: margin, bottom: margin, left: margin } } },
        footers: { default: new Footer({ children: [footer] }) },
        children: [
          ...createTitle(model),
          ...(await mapInSlices(model.blocks, createBlock, BLOCK_BATCH_SIZE)).flat(),
          ...createSenderCard(model),
        ],
      },
    ],
  });
  // `Packer` serialises and compresses the document in one task.
  await yieldToEventLoop();
  return new Uint8Array(await Packer.toArrayBuffer(wordDocument));
}

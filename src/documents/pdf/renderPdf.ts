import { sumBy } from '@cuemark/domain';
import PDFDocument from 'pdfkit';
import { type BusinessCardDetails, encodeQrCode, formatVCard } from '../../businessCard';
import { lightColors } from '../../theme/colors';
import type { AppDependencies } from '../../types';
import { concatBytes } from '../../utils/concatBytes';
import { type DocumentModel, getSenderLines, PRODUCT_CREDIT } from '../documentModel';
import { CONTENT_WIDTH, DETAIL_LABEL_WIDTH, DOCUMENT_STYLES, PAGE } from '../documentStyles';
import { loadFonts } from './loadFonts';
import { CONTENT_FRAME, PageFlow } from './PageFlow';
import { Typesetter } from './Typesetter';
import { writeBlock } from './writeBlock';

const CARD_PADDING = 16;
const QR_CODE_SIZE = 76;
const LOGO_BAR_HEIGHTS = [4, 9, 6, 3];

async function writeTitleBand(
  flow: PageFlow,
  { label = '', title, details = [] }: DocumentModel,
): Promise<void> {
  const labelFrame = { left: PAGE.margin, width: DETAIL_LABEL_WIDTH - 8 };
  const valueFrame = {
    left: PAGE.margin + DETAIL_LABEL_WIDTH,
    width: CONTENT_WIDTH - DETAIL_LABEL_WIDTH,
    alignment: 'left',
  } as const;
  const rows = [
    { boxes: [flow.createBox(label, DOCUMENT_STYLES.label)], gap: 4 },
    { boxes: [flow.createBox(title, DOCUMENT_STYLES.title)], gap: 10 },
    ...details.map((detail) => ({
      boxes: [
        flow.createBox(detail.label, DOCUMENT_STYLES.caption, labelFrame),
        flow.createBox(detail.value, DOCUMENT_STYLES.body, valueFrame),
      ],
      gap: 3,
    })),
  ];
  const contentBottom = rows.reduce(
    (top, { boxes, gap }) => top + Math.max(...boxes.map(({ height }) => height)) + gap,
    flow.top,
  );
  flow.addDrawing((pdf) => {
    pdf.rect(0, 0, PAGE.width, contentBottom + 20).fill(lightColors.background);
    pdf.rect(0, 0, PAGE.width, 6).fill(lightColors.accent);
  });
  for (const { boxes, gap } of rows) {
    await flow.writeRow(...boxes);
    flow.top += gap;
  }
  flow.top += 36;
}

function writeSenderCard(flow: PageFlow, sender: BusinessCardDetails): void {
  const frame = {
    left: PAGE.margin + CARD_PADDING,
    width: CONTENT_WIDTH - QR_CODE_SIZE - 3 * CARD_PADDING,
    alignment: 'left',
  } as const;
  const boxes = [
    flow.createBox(sender.name, DOCUMENT_STYLES.heading1, frame),
    ...getSenderLines(sender).map((line) => flow.createBox(line, DOCUMENT_STYLES.body, frame)),
  ];
  const textHeight = sumBy(boxes, ({ height }) => height);
  const cardHeight = Math.max(textHeight, QR_CODE_SIZE) + 2 * CARD_PADDING;
  flow.top += CARD_PADDING;
  flow.reserveHeight(0, cardHeight);
  flow.addDrawing((pdf, cardTop) =>
    pdf.roundedRect(PAGE.margin, cardTop, CONTENT_WIDTH, cardHeight, 10).fill(lightColors.background),
  );

  let top = flow.top + (cardHeight - textHeight) / 2;
  for (const box of boxes) {
    flow.drawBox(box, top);
    top += box.height;
  }
  const { moduleCount, pathData } = encodeQrCode(formatVCard(sender));
  flow.addDrawing((pdf, cardTop) =>
    pdf
      .save()
      .translate(frame.left + frame.width + CARD_PADDING, cardTop + (cardHeight - QR_CODE_SIZE) / 2)
      .scale(QR_CODE_SIZE / moduleCount)
      .path(pathData)
      .fill(lightColors.textPrimary)
      .restore(),
  );
}

function drawFooter(flow: PageFlow, pageNumber: number, pageCount: number): void {
  const top = PAGE.height - PAGE.margin + 12;
  LOGO_BAR_HEIGHTS.forEach((height, index) =>
    flow.addDrawing((pdf) =>
      pdf
        .roundedRect(PAGE.margin + index * 2.8, top + 6.5 - height / 2, 1.6, height, 0.8)
        .fill(lightColors.accent),
    ),
  );
  flow.drawBox(
    flow.createBox(PRODUCT_CREDIT, DOCUMENT_STYLES.caption, { ...CONTENT_FRAME, left: PAGE.margin + 16 }),
    top,
  );
  flow.drawBox(
    flow.createBox(`${pageNumber} of ${pageCount}`, DOCUMENT_STYLES.caption, {
      ...CONTENT_FRAME,
      alignment: 'right',
    }),
    top,
  );
}

export async function renderPdf(
  model: DocumentModel,
  readFont: AppDependencies['readFont'],
): Promise<Uint8Array> {
  const fonts = await loadFonts(JSON.stringify(model), readFont);
  const pdf = new PDFDocument({
    size: [PAGE.width, PAGE.height],
    margin: 0,
    // The default, Helvetica, is not in the bundle.
    font: '',
    displayTitle: true,
    pdfVersion: '1.5',
    info: { Title: model.title, Author: model.sender?.name ?? '', Creator: 'Cuemark' },
  });
  const flow = new PageFlow(pdf, new Typesetter(pdf, fonts));
  await writeTitleBand(flow, model);
  for (const block of model.blocks) await writeBlock(flow, block);
  if (model.sender) writeSenderCard(flow, model.sender);
  await flow.drawPages((pageNumber, pageCount) => drawFooter(flow, pageNumber, pageCount));

  return new Promise((resolve, reject) => {
    const chunks: Uint8Array[] = [];
    pdf.on('data', (chunk: Uint8Array) => chunks.push(chunk));
    pdf.on('end', () => resolve(concatBytes(chunks)));
    pdf.on('error', reject);
    pdf.end();
  });
}

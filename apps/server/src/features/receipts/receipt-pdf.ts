import { buffer } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import anyAscii from 'any-ascii';
import { chunk } from 'es-toolkit';
import PdfDocument from 'pdfkit';

export interface ReceiptField {
  label: string;
  value: string;
}

export interface Receipt {
  organisationName: string;
  ref: string;
  /** Laid out in two columns. */
  fields: ReceiptField[];
  timeline: ReceiptField[];
  /** A proof without an image is a PDF, which is listed and not embedded. */
  proofs: { caption: string; image: Buffer | undefined }[];
  footnote: string;
}

type Document = PDFKit.PDFDocument;

// Inter covers Latin, Greek and Cyrillic. The fonts built into PDF cover only Western European letters.
const REGULAR_FONT = fileURLToPath(import.meta.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'));
const BOLD_FONT = fileURLToPath(import.meta.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'));
const UNSUPPORTED_TEXT_PATTERN =
  /([^\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\p{sc=Common}\p{sc=Inherited}]|\p{Emoji_Presentation})+/gu;

const TEXT_STYLES = {
  title: { font: BOLD_FONT, size: 22, color: '#111827' },
  strong: { font: BOLD_FONT, size: 11, color: '#111827' },
  body: { font: REGULAR_FONT, size: 10, color: '#111827' },
  muted: { font: REGULAR_FONT, size: 9, color: '#5B6575' },
};
const BORDER_COLOR = '#E5E8ED';

// In points, on an A4 page.
const MARGIN = 48;
const GAP = 16;
const CONTENT_WIDTH = 595 - 2 * MARGIN;
const COLUMN_WIDTH = (CONTENT_WIDTH - GAP) / 2;
const IMAGE_HEIGHT = 180;

function getColumnX(columnIndex: number): number {
  return MARGIN + columnIndex * (COLUMN_WIDTH + GAP);
}

/** Transliterates what the font cannot draw, and leaves `document.y` below the text. */
function writeText(
  document: Document,
  text: string,
  style: keyof typeof TEXT_STYLES,
  {
    x = MARGIN,
    y = document.y,
    width = COLUMN_WIDTH,
    align = 'left',
  }: { x?: number; y?: number } & PDFKit.Mixins.TextOptions = {},
): void {
  const { font, size, color } = TEXT_STYLES[style];
  const supportedText = text.replace(UNSUPPORTED_TEXT_PATTERN, (run) => anyAscii(run));
  document.font(font).fontSize(size).fillColor(color).text(supportedText, x, y, { width, align, lineGap: 2 });
}

function reserveHeight(document: Document, height: number): void {
  if (document.y + height > document.page.height - MARGIN) document.addPage();
}

function drawRule(document: Document): void {
  const y = document.y + GAP / 2;
  document
    .moveTo(MARGIN, y)
    .lineTo(MARGIN + CONTENT_WIDTH, y)
    .stroke(BORDER_COLOR);
  document.y = y + GAP;
}

/** Draws the cells side by side, and leaves `document.y` below the tallest. */
function drawRow<Cell>(document: Document, cells: Cell[], drawCell: (cell: Cell, x: number) => void): void {
  const top = document.y;
  const bottoms = cells.map((cell, index) => {
    document.y = top;
    drawCell(cell, getColumnX(index));
    return document.y;
  });
  document.y = Math.max(...bottoms) + GAP / 2;
}

function drawHeader(document: Document, { organisationName, ref }: Receipt): void {
  writeText(document, organisationName, 'strong', { width: CONTENT_WIDTH });
  const y = document.y;
  writeText(document, 'Delivery receipt', 'title');
  writeText(document, ref, 'title', { x: getColumnX(1), y, align: 'right' });
  drawRule(document);
}

function drawFields(document: Document, { fields }: Receipt): void {
  for (const row of chunk(fields, 2)) {
    drawRow(document, row, ({ label, value }, x) => {
      writeText(document, label, 'muted', { x });
      writeText(document, value, 'strong', { x });
    });
  }
  drawRule(document);
}

function drawTimeline(document: Document, { timeline }: Receipt): void {
  writeText(document, 'Timeline', 'strong');
  for (const { label, value } of timeline) {
    const y = document.y + 3;
    writeText(document, label, 'body', { y });
    writeText(document, value, 'body', { x: getColumnX(1), y });
  }
  drawRule(document);
}

function drawProofs(document: Document, { proofs }: Receipt): void {
  reserveHeight(document, IMAGE_HEIGHT + 4 * GAP);
  writeText(document, 'Proof of delivery', 'strong');
  document.y += GAP / 2;
  for (const row of chunk(proofs, 2)) {
    reserveHeight(document, IMAGE_HEIGHT + 2 * GAP);
    drawRow(document, row, ({ caption, image }, x) => {
      const y = document.y;
      if (image) document.image(image, x, y, { fit: [COLUMN_WIDTH, IMAGE_HEIGHT], align: 'center', valign: 'center' });
      else
        writeText(document, 'PDF attachment, available on request', 'muted', {
          x,
          y: y + IMAGE_HEIGHT / 2,
          align: 'center',
        });
      document.rect(x, y, COLUMN_WIDTH, IMAGE_HEIGHT).stroke(BORDER_COLOR);
      writeText(document, caption, 'muted', { x, y: y + IMAGE_HEIGHT + 6 });
    });
  }
}

export function renderReceiptPdf(receipt: Receipt): Promise<Buffer> {
  const info = { Title: `Delivery receipt ${receipt.ref}`, Author: receipt.organisationName };
  const document = new PdfDocument({ size: 'A4', margin: MARGIN, font: REGULAR_FONT, lang: 'en', info });
  drawHeader(document, receipt);
  drawFields(document, receipt);
  drawTimeline(document, receipt);
  drawProofs(document, receipt);
  writeText(document, receipt.footnote, 'muted', { y: document.y + GAP, width: CONTENT_WIDTH });
  document.end();
  return buffer(document);
}

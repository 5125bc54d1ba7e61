import { buffer } from 'node:stream/consumers';
import { chunk } from 'es-toolkit';
import {
  COLORS,
  COLUMN_WIDTH,
  CONTENT_WIDTH,
  createDocument,
  drawDivider,
  drawRow,
  GAP,
  getColumnX,
  MARGIN,
  reserveHeight,
  writeText,
  type Document,
} from './pdf-layout.ts';

interface ReceiptField {
  label: string;
  value: string;
}

interface ReceiptProof {
  caption: string;
  /** Absent for a PDF, which is listed and not embedded. */
  image: Buffer | undefined;
}

interface Receipt {
  organisationName: string;
  ref: string;
  deliveryTime: string;
  /** Laid out in two columns. */
  fields: ReceiptField[];
  timeline: ReceiptField[];
  proofs: ReceiptProof[];
  footnote: string;
}

// In points.
const CORNER_RADIUS = 10;
const BANNER_HEIGHT = 48;
const STEP_HEIGHT = 21;
const IMAGE_HEIGHT = (COLUMN_WIDTH * 3) / 4;

function drawHeader(document: Document, { organisationName, ref }: Receipt): void {
  writeText(document, organisationName, 'strong', { width: CONTENT_WIDTH });
  const y = document.y;
  writeText(document, 'Delivery receipt', 'title');
  writeText(document, ref, 'title', { x: getColumnX(1), y, align: 'right' });
}

function drawOutcomeBanner(document: Document, { deliveryTime }: Receipt): void {
  const top = document.y + GAP;
  const centerY = top + BANNER_HEIGHT / 2;
  const iconX = MARGIN + BANNER_HEIGHT / 2;
  document.roundedRect(MARGIN, top, CONTENT_WIDTH, BANNER_HEIGHT, CORNER_RADIUS).fill(COLORS.successTint);
  document.circle(iconX, centerY, 11).fill(COLORS.success);
  document.save().translate(iconX, centerY).lineWidth(1.8).lineCap('round').lineJoin('round');
  document.path('M-4.5 0.5 l3 3 l6 -6.5').stroke('white').restore();
  const placement = { x: MARGIN + BANNER_HEIGHT, y: centerY - 8.5, width: CONTENT_WIDTH - BANNER_HEIGHT };
  writeText(document, `Delivered ${deliveryTime}`, 'outcome', placement);
  document.y = top + BANNER_HEIGHT + GAP;
}

function drawFields(document: Document, { fields }: Receipt): void {
  for (const row of chunk(fields, 2)) {
    drawRow(document, row, ({ label, value }, x) => {
      writeText(document, label, 'muted', { x });
      writeText(document, value, 'strong', { x });
    });
  }
}

function drawSectionTitle(document: Document, title: string): void {
  drawDivider(document);
  writeText(document, title, 'strong');
  document.y += GAP / 2;
}

function drawTimeline(document: Document, { timeline }: Receipt): void {
  reserveHeight(document, timeline.length * STEP_HEIGHT + 3 * GAP);
  drawSectionTitle(document, 'Timeline');
  for (const [index, { label, value }] of timeline.entries()) {
    const y = document.y;
    const isLast = index === timeline.length - 1;
    if (!isLast) document.rect(MARGIN + 2.5, y + 6, 1, STEP_HEIGHT).fill(COLORS.border);
    document.circle(MARGIN + 3, y + 6, 3).fill(isLast ? COLORS.success : COLORS.text);
    writeText(document, label, 'body', { x: MARGIN + GAP, y });
    writeText(document, value, 'body', { x: getColumnX(1), y });
    document.y = y + STEP_HEIGHT;
  }
}

function drawProof(document: Document, { caption, image }: ReceiptProof, x: number): void {
  const y = document.y;
  const frame = [x, y, COLUMN_WIDTH, IMAGE_HEIGHT, CORNER_RADIUS] as const;
  if (image) {
    document.save();
    document.roundedRect(...frame).clip();
    document.image(image, x, y, { fit: [COLUMN_WIDTH, IMAGE_HEIGHT], align: 'center', valign: 'center' });
    document.restore();
  } else {
    writeText(document, 'PDF attachment, available on request', 'muted', {
      x,
      y: y + IMAGE_HEIGHT / 2,
      align: 'center',
    });
  }
  document.roundedRect(...frame).stroke(COLORS.border);
  writeText(document, caption, 'muted', { x, y: y + IMAGE_HEIGHT + GAP / 2 });
}

function drawProofs(document: Document, { proofs }: Receipt): void {
  reserveHeight(document, IMAGE_HEIGHT + 5 * GAP);
  drawSectionTitle(document, 'Proof of delivery');
  for (const row of chunk(proofs, 2)) {
    reserveHeight(document, IMAGE_HEIGHT + 2 * GAP);
    drawRow(document, row, (proof, x) => drawProof(document, proof, x));
  }
}

export function renderReceiptPdf(receipt: Receipt): Promise<Buffer> {
  const document = createDocument({ Title: `Delivery receipt ${receipt.ref}`, Author: receipt.organisationName });
  drawHeader(document, receipt);
  drawOutcomeBanner(document, receipt);
  drawFields(document, receipt);
  drawTimeline(document, receipt);
  drawProofs(document, receipt);
  drawDivider(document);
  writeText(document, receipt.footnote, 'muted', { width: CONTENT_WIDTH });
  document.end();
  return buffer(document);
}

import { fileURLToPath } from 'node:url';
import anyAscii from 'any-ascii';
import PdfDocument from 'pdfkit';

export type Document = PDFKit.PDFDocument;

interface TextPlacement {
  x?: number;
  y?: number;
  width?: number;
  align?: 'left' | 'center' | 'right';
}

// Inter covers Latin, Greek and Cyrillic. The fonts built into PDF cover only Western European letters.
const REGULAR_FONT = fileURLToPath(import.meta.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'));
const BOLD_FONT = fileURLToPath(import.meta.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'));
const UNSUPPORTED_TEXT_PATTERN =
  /([^\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\p{sc=Common}\p{sc=Inherited}]|\p{Emoji_Presentation})+/gu;

export const COLORS = {
  text: '#111827',
  muted: '#5B6575',
  border: '#E5E8ED',
  success: '#0F7553',
  successTint: '#E3F5EC',
};

const TEXT_STYLES = {
  title: { font: BOLD_FONT, size: 24, color: COLORS.text },
  outcome: { font: BOLD_FONT, size: 14, color: COLORS.success },
  strong: { font: BOLD_FONT, size: 11, color: COLORS.text },
  body: { font: REGULAR_FONT, size: 10, color: COLORS.text },
  muted: { font: REGULAR_FONT, size: 9, color: COLORS.muted },
};

// In points, on an A4 page.
export const MARGIN = 48;
export const GAP = 16;
export const CONTENT_WIDTH = 595 - 2 * MARGIN;
export const COLUMN_WIDTH = (CONTENT_WIDTH - GAP) / 2;

export function createDocument(info: PDFKit.DocumentInfo): Document {
  return new PdfDocument({ size: 'A4', margin: MARGIN, font: REGULAR_FONT, lang: 'en', info });
}

export function getColumnX(columnIndex: number): number {
  return MARGIN + columnIndex * (COLUMN_WIDTH + GAP);
}

/** Transliterates what the font cannot draw, and leaves `document.y` below the text. */
export function writeText(
  document: Document,
  text: string,
  style: keyof typeof TEXT_STYLES,
  placement: TextPlacement = {},
): void {
  const { x = MARGIN, y = document.y, width = COLUMN_WIDTH, align = 'left' } = placement;
  const { font, size, color } = TEXT_STYLES[style];
  const supportedText = text.replace(UNSUPPORTED_TEXT_PATTERN, (match) => anyAscii(match));
  document.font(font).fontSize(size).fillColor(color).text(supportedText, x, y, { width, align, lineGap: 2 });
}

/** Starts a new page unless `height` fits on this one. */
export function reserveHeight(document: Document, height: number): void {
  if (document.y + height > document.page.height - MARGIN) document.addPage();
}

export function drawDivider(document: Document): void {
  const y = document.y + GAP / 4;
  document.rect(MARGIN, y, CONTENT_WIDTH, 0.75).fill(COLORS.border);
  document.y = y + GAP;
}

/** Draws the cells side by side, and leaves `document.y` below the tallest. */
export function drawRow<Cell>(document: Document, cells: Cell[], drawCell: (cell: Cell, x: number) => void): void {
  const top = document.y;
  const bottoms = cells.map((cell, index) => {
    document.y = top;
    drawCell(cell, getColumnX(index));
    return document.y;
  });
  document.y = Math.max(...bottoms) + GAP / 2;
}

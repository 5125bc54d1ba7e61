import path from 'node:path';
import sharp from 'sharp';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../apps/mobile/assets');

/** A heading arrow at the end of a dotted route, centred on the origin of a 1024-point canvas. */
const GLYPH = `
  <path d="M250 -250L92 178L18 -18L-178 -92Z" fill="white" stroke="white" stroke-width="56" stroke-linejoin="round"/>
  <circle cx="-84" cy="84" r="42" fill="white"/>
  <circle cx="-170" cy="170" r="34" fill="white" opacity="0.75"/>
  <circle cx="-244" cy="244" r="27" fill="white" opacity="0.5"/>`;

function drawTile(cornerRadius: number): string {
  return `
    <linearGradient id="blue" x2="0" y2="1"><stop stop-color="#3473F7"/><stop offset="1" stop-color="#174FD1"/></linearGradient>
    <rect x="-512" y="-512" width="1024" height="1024" rx="${cornerRadius}" fill="url(#blue)"/>${GLYPH}`;
}

function scaleDrawing(drawing: string, scale: number): string {
  return `<g transform="scale(${scale})">${drawing}</g>`;
}

const ICONS = [
  // The App Store rejects an icon with an alpha channel.
  { fileName: 'icon.png', size: 1024, drawing: drawTile(0), isOpaque: true },
  // Android masks everything outside a circle of 61% of the width of an adaptive icon.
  { fileName: 'adaptive-icon.png', size: 1024, drawing: scaleDrawing(GLYPH, 0.68) },
  { fileName: 'splash-icon.png', size: 512, drawing: drawTile(230) },
  { fileName: 'notification-icon.png', size: 96, drawing: scaleDrawing(GLYPH, 1.6) },
];

for (const { fileName, size, drawing, isOpaque } of ICONS) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 1024 1024" width="${size}" height="${size}">${drawing}</svg>`;
  const image = sharp(Buffer.from(svg));
  await (isOpaque ? image.removeAlpha() : image).png().toFile(path.join(OUTPUT_DIRECTORY, fileName));
}

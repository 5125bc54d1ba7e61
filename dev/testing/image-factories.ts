import { once } from 'es-toolkit';
import sharp from 'sharp';

const PHOTO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
  <rect width="800" height="600" fill="#d9d2c7"/><rect y="430" width="800" height="170" fill="#a9a395"/>
  <rect x="220" width="360" height="430" fill="#3f5866"/><rect x="255" width="290" height="430" fill="#4b6878"/>
  <path d="M280 350h190v150H280z" fill="#c9995a"/><path d="M280 350l55-40h190l-55 40z" fill="#ddb479"/>
  <path d="M470 350l55-40v145l-55 45z" fill="#b0823f"/><rect x="302" y="425" width="70" height="48" fill="#fff"/>
</svg>`;

const SIGNATURE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="300">
  <path fill="none" stroke="#111827" stroke-width="5" stroke-linecap="round" d="M80 200c30-90 70-130 70-90s-35 100-10 70
    40-60 45-25 20 20 40-5 10 45 45 10 40-90 35-45 5 70 40 35 25 15 85-5M120 225q170-30 390-32"/>
</svg>`;

/** A JPEG of a parcel at a door. Rendered once, so callers must not modify the buffer. */
export const createPhoto = once((): Promise<Buffer> => sharp(Buffer.from(PHOTO_SVG)).jpeg().toBuffer());

/** A PNG with a transparent background. */
export const createSignature = once((): Promise<Buffer> => sharp(Buffer.from(SIGNATURE_SVG)).png().toBuffer());

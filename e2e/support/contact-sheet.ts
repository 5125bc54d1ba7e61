import sharp, { type OverlayOptions } from 'sharp';

const IMAGE_HEIGHT = 640;
const GAP = 16;
const MAX_WIDTH = 2000;

/** Scales the images to one height and lays them out in rows. */
export async function writeContactSheet(imagePaths: string[], outputPath: string): Promise<void> {
  const overlays: OverlayOptions[] = [];
  let left = GAP;
  let top = GAP;
  let width = 0;
  for (const imagePath of imagePaths) {
    const { data, info } = await sharp(imagePath)
      .resize({ height: IMAGE_HEIGHT })
      .toBuffer({ resolveWithObject: true });
    if (left + info.width > MAX_WIDTH) {
      left = GAP;
      top += IMAGE_HEIGHT + GAP;
    }
    overlays.push({ input: data, left, top });
    left += info.width + GAP;
    width = Math.max(width, left);
  }
  await sharp({ create: { width, height: top + IMAGE_HEIGHT + GAP, channels: 3, background: '#8A919C' } })
    .composite(overlays)
    .toFile(outputPath);
}

export const PHOTO_WIDTH = 1200;
export const PHOTO_HEIGHT = 900;

const SHAPES: [color: string, pathData: string][] = [
  ['#D9D2C5', 'M0 0H1200V600H0Z'],
  ['#F2EEE6', 'M330 0H870V600H330Z'],
  ['#2F4858', 'M365 0H835V600H365Z'],
  ['#3A586B', 'M415 0H575V190H415ZM625 0H785V190H625ZM415 250H575V540H415ZM625 250H785V540H625Z'],
  ['#A9A398', 'M0 600H1200V900H0Z'],
  ['#BDB7AC', 'M290 600H910L940 650H260Z'],
  ['#00000030', 'M420 800L770 830L900 740L560 720Z'],
  ['#C69760', 'M440 570L720 590V815L440 790Z'],
  ['#A87B48', 'M720 590L830 525V735L720 815Z'],
  ['#DDB480', 'M440 570L565 510L830 525L720 590Z'],
  ['#EBD5AE', 'M560 579L680 516L720 519L605 582V650L560 646Z'],
  ['#FFFFFF', 'M470 690L580 699V768L470 758Z'],
  ['#333333', 'M482 705L565 712V718L482 711ZM482 724L540 729V735L482 730Z'],
];

/** Draws the fake camera's photo: a parcel on a doorstep. */
export function drawParcelPhoto(context: OffscreenCanvasRenderingContext2D): void {
  for (const [color, pathData] of SHAPES) {
    context.fillStyle = color;
    context.fill(new Path2D(pathData));
  }
}

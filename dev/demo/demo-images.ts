// Each draw function returns SVG. Its arguments are the demo's own text or digits, and are not escaped.
import type { Faker } from '@faker-js/faker';
import sharp from 'sharp';
import { createRandom } from './demo-content.ts';

const WALL_COLORS = ['#D9D2C5', '#E6D7BE', '#C9D1CE', '#E3DDD8', '#D8B9A0', '#BFC8D4', '#E4D3A6', '#C7B8AE'];
const DOOR_COLORS = ['#35525F', '#7A3B2E', '#2F4A3A', '#3B3F52', '#6B4A2F', '#1F3F6B', '#8A6A45', '#24272D'];
const FLOOR_COLORS = ['#A8A295', '#9B9DA0', '#B08E76', '#8F8A82'];
const PLANT = `<path fill="#4C7A4A" d="M665 345q-70-50-50-130 45 45 45 100-15-90 15-140 20 80 0 140 20-60 60-80-5 80-60 110z"/>
  <path fill="#A85F3F" d="M625 340h90l-14 110h-62z"/>`;
const INTERCOM = `<rect x="610" y="150" width="56" height="104" rx="6" fill="#B9BDC2"/>
  <path stroke="#6F757D" stroke-width="5" stroke-linecap="round" d="M624 168h28M624 180h28M626 212h4M646 212h4M626 232h4M646 232h4"/>`;
const WINDOW = `<path fill="#F4F1EA" d="M630-60h260v320H630z"/><path fill="#8FA6B5" d="M648-60h105v300H648zM765-60h105v300H765z"/>`;

export function renderJpeg(svg: string): Promise<Buffer> {
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

export function renderPng(svg: string): Promise<Buffer> {
  return sharp(Buffer.from(svg)).png().toBuffer();
}

function drawParcel(random: Faker): string {
  const position = `${random.number.int({ min: 330, max: 520 })} ${random.number.int({ min: 510, max: 550 })}`;
  const scale = `${random.number.float({ min: 0.7, max: 1.25 })} ${random.number.float({ min: 0.6, max: 1.1 })}`;
  return `<g transform="translate(${position}) scale(${scale})">
    <path fill="#000" opacity=".15" d="m-190-15 210 25 90-60-210-20z"/>
    <path fill="#C99A5E" d="m-180-160 180 12V0l-180-18z"/><path fill="#AB7E45" d="m0-148 72-42v138L0 0z"/>
    <path fill="#E0B77F" d="m-180-160 82-39 170 9-72 42z"/><path fill="#EBD5AE" d="m-104-155 78-40 28 1-78 41v46l-28-2z"/>
    <path fill="#fff" d="m-160-85 70 6v46l-70-7z"/><path stroke="#333" stroke-width="4" d="m-151-71 52 5m-52 8 34 3"/>
  </g>`;
}

/** The door depends on `address` only. `variant` changes the parcel and the camera angle. */
export function drawDoorstep(address: string, variant: number): string {
  const { arrayElement } = createRandom(address).helpers;
  const random = createRandom(`${address} ${variant}`);
  const houseNumber = /\d{1,4}$/.exec(address)?.[0] ?? '';
  const camera = `translate(${random.number.int({ min: -40, max: 40 })}) rotate(${random.number.int({ min: -4, max: 4 })} 400 300)`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600"><g transform="${camera}">
    <path fill="${arrayElement(WALL_COLORS)}" d="M-99-60h999v480H-99z"/><path fill="#F4F1EA" d="M226-60h348v480H226z"/>
    <path fill="${arrayElement(DOOR_COLORS)}" d="M250-60h300v480H250z"/><circle cx="532" cy="150" r="9" fill="#D9B45B"/>
    <path fill="#fff" opacity=".1" d="M284-60h96v190h-96zM420-60h96v190h-96zM284 170h96v200h-96zM420 170h96v200h-96z"/>
    <rect x="96" y="66" width="108" height="52" rx="10" fill="#1E3A6E"/>
    <text x="150" y="103" font-family="sans-serif" font-size="30" font-weight="bold" text-anchor="middle" fill="#fff">${houseNumber}</text>
    <path fill="${arrayElement(FLOOR_COLORS)}" d="M-99 420h999v260H-99z"/>
    ${arrayElement([PLANT, INTERCOM, WINDOW])}${drawParcel(random)}
  </g></svg>`;
}

/** A loop that starts and ends on the baseline: tall for a capital or an ascender, below the line for a descender. */
function drawLetter(random: Faker, letter: string): string {
  const isCapital = /\p{Lu}/u.test(letter);
  const width = random.number.int(isCapital ? { min: 26, max: 40 } : { min: 8, max: 16 });
  let height = random.number.int({ min: 22, max: 50 });
  if (isCapital) height += 130;
  if (/[bdfhklt]/.test(letter)) height += 70;
  if (/[gjpqyz]/.test(letter)) height -= 125;
  const loopWidth = width * random.number.float({ min: isCapital ? 1.6 : 0.7, max: 2.8 });
  return `c${loopWidth} ${-height} ${width - loopWidth} ${-height} ${width} 0q5 12 12 0`;
}

export function drawSignature(name: string): string {
  const random = createRandom(name);
  const letters = [...name].map((letter) => (letter === ' ' ? 'm18 0' : drawLetter(random, letter)));
  const underline = `M${random.number.int({ min: -230, max: -120 })} 72q170 ${random.number.int({ min: -30, max: 20 })} 370-8`;
  const slant = `rotate(${random.number.int({ min: -9, max: 0 })}) skewX(${random.number.int({ min: -28, max: -8 })})`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="300">
    <path d="M-195 40${letters.join('')}${underline}" transform="translate(300 150) ${slant}"
      fill="none" stroke="#111827" stroke-width="4" stroke-linecap="round" stroke-linejoin="round"/>
  </svg>`;
}

export function drawDocument(title: string, ownerName: string, number: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="860" height="560" font-family="sans-serif">
    <path fill="#CFC8BC" d="M0 0h860v560H0z"/><rect x="50" y="40" width="760" height="480" rx="28" fill="#F7FAFD"/>
    <path fill="#2B4C8C" d="M50 68q0-28 28-28h704q28 0 28 28v82H50z"/>
    <text x="90" y="110" font-size="40" font-weight="bold" fill="#fff">${title}</text>
    <rect x="90" y="195" width="190" height="240" rx="14" fill="#DCE4F0"/>
    <text x="320" y="240" font-size="38" font-weight="bold" fill="#1B2433">${ownerName}</text>
    <text x="320" y="295" font-size="30" fill="#4A5568">${number}</text>
    <path stroke="#DCE4F0" stroke-width="16" stroke-linecap="round" d="M328 355h400M328 400h280"/>
    <text x="770" y="490" font-size="24" text-anchor="end" fill="#8793A6">SAMPLE</text>
  </svg>`;
}

import type { ProofKind } from '@fleet/domain/proof';
import sharp from 'sharp';

const DOORSTEP_COLORS = [
  { wall: '#D9D2C5', door: '#35525F' },
  { wall: '#E6D7BE', door: '#7A3B2E' },
  { wall: '#C9D1CE', door: '#2F4A3A' },
  { wall: '#E3DDD8', door: '#3B3F52' },
];

const SIGNATURE_PATHS = [
  'M70 210C110 110 150 50 160 80S110 230 150 180 190 120 200 170 240 130 260 160 290 60 300 90 280 200 340 165 380 140 430 150M110 235Q300 205 520 200',
  'M90 190C60 90 190 50 180 120S90 240 200 170 230 190 270 150 290 200 330 150 350 190 400 140 440 170 510 120M140 225Q330 240 480 195',
  'M80 220 140 70 170 210 215 90C225 170 230 210 270 170S300 130 310 175 360 120 375 165 420 190 520 130M70 160Q200 135 260 140',
];

export type ProofImages = Record<ProofKind, Buffer[]>;

function drawDoorstep({ wall, door }: { wall: string; door: string }): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
    <path fill="${wall}" d="M0 0h800v420H0z"/><path fill="#F4F1EA" d="M226 0h348v420H226z"/>
    <path fill="${door}" d="M250 0h300v420H250z"/>
    <path fill="#fff" opacity=".1" d="M284 0h96v130h-96zM420 0h96v130h-96zM284 170h96v200h-96zM420 170h96v200h-96z"/>
    <circle cx="532" cy="150" r="9" fill="#D9B45B"/><path fill="#A8A295" d="M0 420h800v180H0z"/>
    <path fill="#000" opacity=".15" d="m290 530 210 25 90-60-210-20z"/>
    <path fill="#C99A5E" d="m300 385 180 12v148l-180-18z"/><path fill="#AB7E45" d="m480 397 72-42v138l-72 52z"/>
    <path fill="#E0B77F" d="m300 385 82-39 170 9-72 42z"/><path fill="#fff" d="m320 460 70 6v46l-70-7z"/>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

function drawSignature(pathData: string): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="300">
    <path d="${pathData}" fill="none" stroke="#111827" stroke-width="5" stroke-linecap="round" stroke-linejoin="round"/>
  </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

export async function drawProofImages(): Promise<ProofImages> {
  return {
    photo: await Promise.all(DOORSTEP_COLORS.map(drawDoorstep)),
    signature: await Promise.all(SIGNATURE_PATHS.map(drawSignature)),
  };
}

/** A picture of a card. The arguments are the demo's own text and are not escaped. */
export function drawDocument(title: string, ownerName: string, number: string): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="860" height="560" font-family="sans-serif">
    <path fill="#CFC8BC" d="M0 0h860v560H0z"/><rect x="50" y="40" width="760" height="480" rx="28" fill="#F7FAFD"/>
    <path fill="#2B4C8C" d="M50 68q0-28 28-28h704q28 0 28 28v82H50z"/>
    <text x="90" y="110" font-size="40" font-weight="bold" fill="#fff">${title}</text>
    <rect x="90" y="195" width="190" height="240" rx="14" fill="#DCE4F0"/>
    <text x="320" y="240" font-size="38" font-weight="bold" fill="#1B2433">${ownerName}</text>
    <text x="320" y="295" font-size="30" fill="#4A5568">${number}</text>
    <path stroke="#DCE4F0" stroke-width="16" stroke-linecap="round" d="M328 355h400M328 400h280"/>
    <text x="770" y="490" font-size="24" text-anchor="end" fill="#8793A6">SAMPLE</text>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

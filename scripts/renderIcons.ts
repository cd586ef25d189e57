import { join } from 'node:path';
import sharp from 'sharp';

import { FEATHER } from '@/components/kit/art/feather';
import { ochre, palettes } from '@/theme';

const FOLDER = join(__dirname, '../assets/icon');

function feather(scale: number, light: string, dark = light): string {
  return `<g transform="translate(50 50) scale(${scale}) translate(-50 -50) ${FEATHER.tilt}">
    <path d="${FEATHER.leftVane}" fill="${light}"/>
    <path d="${FEATHER.rightVane}" fill="${dark}"/>
  </g>`;
}

/** The feather between two corners of a viewfinder. */
function emblem(scale: number, light: string, dark = light, corners = light): string {
  return `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
    <path d="M20 36V24Q20 20 24 20H36M80 64V76Q80 80 76 80H64" fill="none" stroke="${corners}"
      stroke-width="3.4" stroke-linecap="round"/>
    ${feather(0.8, light, dark)}
  </g>`;
}

const inColour = (scale: number) => emblem(scale, ochre[50], palettes.day.gold, ochre[400]);
const ground = `<rect width="100" height="100" fill="${ochre[800]}"/>`;

// Android masks an adaptive icon to a circle of 66 parts in 108.
const ADAPTIVE_SCALE = 0.66;

const ICONS = [
  { name: 'icon', side: 1024, art: ground + inColour(1), opaque: true },
  { name: 'adaptive-icon', side: 1024, art: inColour(ADAPTIVE_SCALE) },
  { name: 'monochrome-icon', side: 1024, art: emblem(ADAPTIVE_SCALE, 'white') },
  { name: 'notification-icon', side: 96, art: feather(1, 'white') },
  { name: 'splash-icon', side: 1024, art: feather(0.8, ochre[300], ochre[500]) },
  { name: 'favicon', side: 48, art: ground + feather(0.95, ochre[50], palettes.day.gold) },
];

async function main(): Promise<void> {
  for (const { name, side, art, opaque } of ICONS) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${side}" height="${side}" viewBox="0 0 100 100">${art}</svg>`;
    const image = sharp(Buffer.from(svg));
    // The App Store refuses an icon that has an alpha channel.
    await (opaque ? image.removeAlpha() : image).png().toFile(join(FOLDER, `${name}.png`));
  }
}

void main();

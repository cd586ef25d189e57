import sharp from 'sharp';

import { TILE_POINTS } from '@/rules/mercator';
import { mapColors, ochre } from '@/theme';
import { MAP_LAYERS, TILE_UNITS, type MapLayer, type Outlines } from '@/types/atlas';

import { TILE_OVERLAP, type Line, type Slicer } from './sources';

const onCut = (from: number, to: number) =>
  from === to && (to === -TILE_OVERLAP || to === TILE_UNITS + TILE_OVERLAP);

/** In relative steps, which take half the room. */
function pathOf(line: Line): string {
  const steps = line.flatMap(([x, y], index) => {
    const [fromX, fromY] = line[index - 1] ?? [x, y];
    if (x === fromX && y === fromY) return [];
    if (onCut(fromY, y)) return `h${x - fromX}`;
    if (onCut(fromX, x)) return `v${y - fromY}`;
    return `l${x - fromX} ${y - fromY}`;
  });
  if (steps.length === 0) return '';
  const terse = steps.map((step, index) =>
    steps[index - 1]?.startsWith('l') ? step.replace('l', ' ') : step,
  );
  return `M${line[0]?.join(' ')}${terse.join('')}`.replaceAll(' -', '-');
}

export function outlinesOf(layers: Record<MapLayer, Slicer>, z: number, x: number, y: number) {
  const outlines: Outlines = {};
  for (const layer of MAP_LAYERS) {
    const features = layers[layer].getTile(z, x, y)?.features ?? [];
    const path = features.flatMap(({ geometry }) => geometry.map(pathOf)).join('');
    if (path) outlines[layer] = path;
  }
  return outlines;
}

export async function pictureOf({ land = '', lakes = '', rivers = '', borders = '' }: Outlines) {
  const colors = mapColors.day;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${TILE_POINTS}" height="${TILE_POINTS}"
      viewBox="0 0 ${TILE_UNITS} ${TILE_UNITS}" fill="none" fill-rule="evenodd"
      stroke-width="6" stroke-linejoin="round">
      <rect width="100%" height="100%" fill="${colors.water}"/>
      <path d="${land}" fill="${colors.land}"/>
      <path d="${rivers}" stroke="${colors.water}"/>
      <path d="${lakes}" fill="${colors.water}"/>
      <path d="${borders}" stroke="${ochre[300]}"/>
    </svg>`;
  const png = await sharp(Buffer.from(svg))
    .png({ colours: 16, dither: 0, effort: 4, compressionLevel: 9 })
    .toBuffer();
  return png.toString('base64');
}

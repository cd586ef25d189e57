import { createHash } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { ATLAS_LEVELS, tileKey, type Atlas } from '@/types/atlas';

import { fetchSources } from './sources';
import { outlinesOf, pictureOf } from './tiles';
import { townTiles } from './towns';

const ATLAS_PATH = join(__dirname, '../../assets/map/atlas.json');
const LAST_PICTURE_ZOOM = 5;

function* tilesAt(z: number) {
  for (let x = 0; x < 2 ** z; x += 1) {
    for (let y = 0; y < 2 ** z; y += 1) yield [z, x, y] as const;
  }
}

async function build(folder: string): Promise<void> {
  const { layers, cities } = fetchSources(folder);

  const outlines: Atlas['outlines'] = {};
  for (const tile of ATLAS_LEVELS.flatMap((z) => [...tilesAt(z)])) {
    const found = outlinesOf(layers, ...tile);
    if (Object.keys(found).length > 0) outlines[tileKey(...tile)] = found;
  }

  const pictures: Atlas['pictures'] = { maxZoom: LAST_PICTURE_ZOOM, index: {}, files: [] };
  const drawn = new Map<string, number>();
  for (let z = 0; z <= LAST_PICTURE_ZOOM; z += 1) {
    for (const tile of tilesAt(z)) {
      const found = outlinesOf(layers, ...tile);
      const content = JSON.stringify(found);
      const place = drawn.get(content) ?? pictures.files.push(await pictureOf(found)) - 1;
      drawn.set(content, place);
      pictures.index[tileKey(...tile)] = place;
    }
  }

  const version = createHash('sha256').update(JSON.stringify(pictures)).digest('hex').slice(0, 12);
  const atlas: Atlas = { version, outlines, towns: townTiles(cities), pictures };
  writeFileSync(ATLAS_PATH, JSON.stringify(atlas));
  for (const part of ['outlines', 'towns', 'pictures'] as const) {
    console.log(`${part}: ${(Buffer.byteLength(JSON.stringify(atlas[part])) / 1e6).toFixed(1)} MB`);
  }
}

const scratch = mkdtempSync(join(tmpdir(), 'pinfeather-map-'));
void build(scratch).finally(() => rmSync(scratch, { recursive: true }));

import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { foldName } from '@/taxa/foldName';
import { EDITION_NAME, LIST_NAME, type TaxonList, type TaxonRow } from '@/taxa/taxonList';

import bundled from '../../../assets/taxa/taxa-edition.json';
import { hostPack, md5 } from '../../models/support/hostedPack';
import { scratchFolder } from '../../support/cleanups';
import { KINGFISHER, MALLARD, NUTHATCH } from '../../support/species';
import { BUNDLED, idOf, rowOf } from './openTaxa';

export const BLACK_DUCK = idOf('Anas rubripes');

function like(name: string, id: number, scientific: string, english: string, subspecies = '') {
  const change = { 0: id, 3: scientific, 4: english, 5: foldName(english), 11: subspecies };
  return Object.assign<TaxonRow, object>([...rowOf(name)], change);
}

/** Renames the kingfisher, splits the nuthatch, lumps two ducks and drops the Dodo. */
export function nextYearsList(): TaxonList {
  const gone = [KINGFISHER, NUTHATCH, MALLARD, BLACK_DUCK, idOf('Raphus cucullatus')];
  const stays = (row: [number, ...unknown[]]) => !gone.includes(row[0]);
  return {
    ...BUNDLED,
    aliases: BUNDLED.aliases.filter(stays),
    ebirdForms: BUNDLED.ebirdForms.filter(stays),
    taxa: [
      ...BUNDLED.taxa.filter(stays),
      like('Alcedo atthis', KINGFISHER, 'Alcedo atthis', 'River Kingfisher'),
      like('Sitta europaea', 101, 'Sitta europaea', 'Northern Nuthatch'),
      like('Sitta europaea', 102, 'Sitta caesia', 'Western Nuthatch'),
      like('Anas platyrhynchos', 103, 'Anas platyrhynchos', 'Mallard', 'rubripes'),
    ],
  };
}

export async function hostList(text: string, bytes = Buffer.byteLength(text)) {
  const folder = scratchFolder();
  const edition = { revision: bundled.revision + 1, title: 'Next', bytes, md5: md5(text) };
  writeFileSync(join(folder, LIST_NAME), text);
  writeFileSync(join(folder, EDITION_NAME), JSON.stringify(edition));
  return hostPack(folder);
}

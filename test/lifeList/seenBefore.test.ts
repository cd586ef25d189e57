import { existsSync, truncateSync } from 'node:fs';

import { strToU8, Zip, ZipDeflate, zipSync } from 'fflate';

import { MAX_LIST_BYTES, UNZIPPED_PATH } from '@/lifeList/listFile';
import { createSeenBeforeService } from '@/lifeList/seenBeforeService';
import type { ListedName } from '@/types/seenBefore';

import { idOf, openTaxa } from '../taxa/support/openTaxa';
import { listFile, MY_DATA } from './ebirdFiles';

const scientific = (names: ListedName[]) => names.map((name) => name.scientificName);
const WHIMBRELS = ['Numenius phaeopus', 'Numenius hudsonicus'] as const;

async function openSeenBefore() {
  const { context } = await openTaxa();
  const { api } = createSeenBeforeService(context);
  async function bring(content: string | Uint8Array) {
    const result = await api.importFile(listFile(content));
    if ('refusal' in result) throw new Error(result.refusal.reason);
    return result.report;
  }
  return { ...api, bring, files: context.ports.files };
}

/** As a server writes one: the sizes follow the content. */
function streamedZip(content: Uint8Array): Uint8Array {
  const pieces: Uint8Array[] = [];
  const zip = new Zip((_error, piece) => pieces.push(piece));
  const entry = new ZipDeflate('MyEBirdData.csv');
  zip.add(entry);
  entry.push(content, true);
  zip.end();
  return Buffer.concat(pieces);
}

test('each name is added, skipped, offered for review or shown as unmatched', async () => {
  const list = await openSeenBefore();
  const report = await list.bring(MY_DATA);
  expect(scientific(report.added)).toEqual([
    'Anas platyrhynchos',
    'Numenius phaeopus',
    'Alcedo atthis',
    'Empidonax difficilis',
    'Cygnus olor',
  ]);
  expect(report.skipped.map((bird) => bird.skipped)).toEqual([
    'domestic',
    'hybrid',
    'unresolved',
    'unresolved',
    'notSeen',
  ]);
  expect(report.splits.map((split) => scientific(split.species))).toEqual([WHIMBRELS]);
  expect(scientific(report.unmatched)).toEqual(['Phoenix palustris']);
  expect(new Set(await list.ids())).toEqual(new Set(report.added.map(({ id }) => id)));
});

test('importing again adds nothing and keeps the review, until the list is cleared', async () => {
  const list = await openSeenBefore();
  await list.bring(MY_DATA);
  await list.set(idOf(WHIMBRELS[0]), false);
  await list.set(idOf(WHIMBRELS[1]), true);
  const reviewed = await list.ids();
  expect(await list.bring(MY_DATA)).toMatchObject({ added: [], known: 5 });
  expect(await list.ids()).toEqual(reviewed);

  const both = await list.bring(['Scientific Name,Count', ...WHIMBRELS].join('\n'));
  expect([scientific(both.added), both.splits]).toEqual([[WHIMBRELS[0]], []]);
  await list.clear();
  expect(await list.ids()).toEqual([]);
});

test('a life list leaves out escapes, and an old one goes by English names', async () => {
  const list = await openSeenBefore();
  const current = await list.bring(`Row #,Common Name,Scientific Name,Count,Date,Exotic,Countable
1,Tawny Owl,Strix aluco,,06 Apr 2025,,1
2,Cockatiel,Nymphicus hollandicus,1,06 Apr 2025,X,0`);
  expect(scientific(current.added)).toEqual(['Strix aluco']);
  expect(current.skipped).toMatchObject([{ commonName: 'Cockatiel', skipped: 'notCountable' }]);

  const old = await list.bring(`Row #,Species,Count,Location,S/P,Date,LocID,SubID
1,Gray Heron,1\n2,Fox Sparrow (Red/Sooty),1\n3,Greater/Lesser Scaup,1\n4,カワセミ,1`);
  expect(scientific(old.added)).toEqual(['Ardea cinerea', 'Passerella iliaca']);
  expect(old.unmatched).toMatchObject([{ commonName: 'カワセミ' }]);
});

test('a zip gives what its CSV gives, and no copy is left behind', async () => {
  const list = await openSeenBefore();
  const more = Array.from({ length: 20_000 }, (_, at) => `S${at},Mallard,Anas platyrhynchos,${at}`);
  const csv = strToU8(`${MY_DATA}${more.join('\n')}\nS3,Purple Heron,Ardea purpurea,1`);
  const plain = await list.bring(csv);
  expect(plain.added).toHaveLength(6);

  const zippedAgain = zipSync({ __MACOSX: { '._list.csv': strToU8('x') }, a: { 'list.CSV': csv } });
  for (const zip of [streamedZip(csv), zippedAgain]) {
    await list.clear();
    const copy = { ...listFile(zip, 'download'), temporary: true };
    expect(await list.importFile(copy)).toEqual({ report: plain });
    expect([existsSync(copy.path), await list.files.stat(UNZIPPED_PATH)]).toEqual([false, null]);
  }
});

test('a wrong, damaged or oversized file is refused with its reason and changes nothing', async () => {
  const list = await openSeenBefore();
  await list.bring('Species,Count\nTawny Owl,1');
  const zip = zipSync({ 'MyEBirdData.csv': strToU8(MY_DATA) });
  const swollen = Buffer.from(zip);
  swollen.writeUInt32LE(MAX_LIST_BYTES + 1, 22);
  const ofSize = (bytes: number) => {
    const file = listFile('');
    truncateSync(file.path, bytes);
    return file;
  };

  for (const [file, reason] of [
    [listFile(''), 'empty'],
    [listFile('Common Name,Scientific Name,Count\n,,\n'), 'empty'],
    [listFile('scientific_name,countries\nCygnus olor,DE'), 'notAList'],
    [listFile(Uint8Array.of(0xff, 0xd8, 0xff, 0xe1, 0, 9)), 'notAList'],
    [listFile(zipSync({ 'xl/workbook.xml': strToU8('<workbook/>') })), 'notAList'],
    [listFile(zip.subarray(0, 200)), 'damagedZip'],
    [listFile(`${MY_DATA}S3,"Purple Her`), 'brokenRow'],
    [ofSize(MAX_LIST_BYTES), 'notAList'],
    [ofSize(MAX_LIST_BYTES + 1), 'tooBig'],
    [listFile(swollen), 'tooBig'],
    [{ path: 'gone.csv', name: 'gone.csv', temporary: false }, 'unreadable'],
  ] as const) {
    expect(await list.importFile(file)).toMatchObject({ refusal: { reason } });
  }
  expect(await list.ids()).toEqual([idOf('Strix aluco')]);
});

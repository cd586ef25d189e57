import fc from 'fast-check';

import { ebirdRecords } from '@/exports/ebird';
import { gpxTrack } from '@/exports/gpx';
import { nameSidecars, sidecarFolders } from '@/exports/sidecarFolders';
import { xmpSidecar } from '@/exports/xmp';
import { createFolderNamer, portableName } from '@/rules/portableNames';
import { SIDECAR_NAMINGS } from '@/types/exports';

import { readCsv, readSidecar, readXml } from './support/readers';
import { sureDay } from './support/sureDay';

const AWKWARD = [
  ...'<>&"\',;|/\\:*?=+-@. \t\r\n\0\u2028\ud800\uffffaAßé鳥🦉',
  ...[
    'e\u0301',
    '..',
    '../',
    ']]>',
    '<!--',
    '&amp;',
    '</name>',
    '$&',
    'CON',
    'nul',
    'COM1',
    ' (2)',
  ],
  '鳥'.repeat(90),
];
const awkward = (maxLength: number) => fc.string({ unit: fc.constantFrom(...AWKWARD), maxLength });
const text = fc.oneof(awkward(2), awkward(12), fc.string({ unit: 'binary' }));
const RUNS = { numRuns: 400 };

const lettersOf = (value = '') => value.replace(/[^\p{L}\p{N}]/gu, '');
const asDisksSeeIt = (name: string) => name.normalize('NFD').toLowerCase();

function expectPortable(name: string): void {
  expect(name).not.toMatch(/^$|^\.|[. ]$|[<>:"/\\|?*\0-\x1f]/);
  expect(name.split('.')[0]?.trimEnd()).not.toMatch(/^(CON|PRN|AUX|NUL|COM\d|LPT\d)$/i);
  expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
  expect(Buffer.from(name).toString()).toBe(name);
}

test('a title stays text in a track', () => {
  fc.assert(
    fc.property(text, (title) => {
      const elements = readXml(gpxTrack(title, []));
      const printable = (value = '') => value.replace(/\p{C}/gu, '');
      expect(elements.map(({ name }) => name)).toEqual(['gpx', 'trk', 'name']);
      expect(printable(elements[2]?.text)).toBe(printable(title));
    }),
    RUNS,
  );
});

test('a bird’s name stays one keyword in a sidecar', () => {
  fc.assert(
    fc.property(text, (name) => {
      const bird = { commonName: `Tit ${name}`, scientificName: 'Parus', family: 'F', order: 'O' };
      const { keywords, paths } = readSidecar(xmpSidecar('none', null, [bird]));
      expect(keywords.map(lettersOf)).toEqual([lettersOf(bird.commonName), 'Parus']);
      expect(paths[0]?.split(/[|,]/)).toEqual(['Birds', 'O', 'F', keywords[0]]);
    }),
    RUNS,
  );
});

test('a place stays one field of a checklist, and is never a formula', () => {
  fc.assert(
    fc.property(text, (place) => {
      const day = sureDay(place, { 'Cygnus olor': 'Mute Swan' });
      const records = ebirdRecords([day], { days: {}, scientificOnly: false });
      const [row, ...others] = readCsv(records);
      expect([row?.length, others]).toEqual([19, []]);
      expect(records).toMatch(/^[^"\r\n]+\n$/);
      expect(row?.[5]).toMatch(/^[^\s=+@-]/);
      expect(lettersOf(row?.[5])).toContain(lettersOf(place));
    }),
    RUNS,
  );
});

test('whatever cameras call their files and themselves, each photo has a sidecar of its own', () => {
  const shot = fc.record({
    name: text,
    cameraModel: fc.option(text),
    cameraSerial: fc.option(text),
  });
  const shots = fc.array(shot, { minLength: 1 });
  fc.assert(
    fc.property(
      shots,
      fc.boolean(),
      fc.constantFrom(...SIDECAR_NAMINGS),
      (given, twice, naming) => {
        const twins = twice ? given.map((one) => ({ ...one, name: one.name.toUpperCase() })) : [];
        const photos = [...given, ...twins].map((one) =>
          nameSidecars({ ...one, fileNames: [one.name] }, naming),
        );
        const paths = [...sidecarFolders(photos)].flatMap(([folder, held]) =>
          held.flatMap(({ names }) => names.map((name) => (folder ? [folder, name] : [name]))),
        );
        paths.flat().forEach(expectPortable);
        expect(paths.every((path) => path.at(-1)?.endsWith('.xmp'))).toBe(true);
        expect(new Set(paths.map((path) => asDisksSeeIt(path.join('/')))).size).toBe(photos.length);
      },
    ),
  );
});

test('trips get folders of their own, whatever their titles', () => {
  fc.assert(
    fc.property(fc.array(text), (titles) => {
      const names = [...titles, ...titles].map(createFolderNamer());
      names.forEach(expectPortable);
      expect(new Set(names.map(asDisksSeeIt)).size).toBe(names.length);
    }),
  );
});

test.each([
  ['_DSC0001', '_DSC0001.xmp'],
  ['Grünspecht & Co. (2)', 'Grünspecht & Co. (2).xmp'],
  ['x'.repeat(250), `${'x'.repeat(250)}.xmp`],
  ['../../x', '_._.._x.xmp'],
  ['aux', '_aux.xmp'],
])('a name changes only where it must (%#)', (base, name) => {
  expect(portableName(base, '.xmp')).toBe(name);
});

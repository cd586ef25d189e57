import type { PackFile } from '@/models/manifest';
import type { Credit } from '@/types/credit';
import { groupBy } from '@/utils/collections';

const LICENCE_PAGES = {
  'CC0 1.0': 'https://creativecommons.org/publicdomain/zero/1.0/',
  'CC BY 4.0': 'https://creativecommons.org/licenses/by/4.0/',
  'CC BY-SA 3.0': 'https://creativecommons.org/licenses/by-sa/3.0/',
  'CC BY-SA 4.0': 'https://creativecommons.org/licenses/by-sa/4.0/',
  'ODbL 1.0': 'https://opendatacommons.org/licenses/odbl/1-0/',
  'SIL OFL 1.1': 'https://spdx.org/licenses/OFL-1.1.html',
  'Apache 2.0': 'https://spdx.org/licenses/Apache-2.0.html',
  'MPL 2.0': 'https://spdx.org/licenses/MPL-2.0.html',
  'BSD 2-Clause': 'https://spdx.org/licenses/BSD-2-Clause.html',
  MIT: 'https://spdx.org/licenses/MIT.html',
  ISC: 'https://spdx.org/licenses/ISC.html',
};

/** The licence that a text names, with spaces or with the hyphens of an SPDX id. */
export function licenceIn(text = ''): { name: string; url: string } | undefined {
  return Object.entries(LICENCE_PAGES)
    .map(([name, url]) => ({ name, url }))
    .find(({ name }) => new RegExp(`\\b${name.replaceAll(' ', '[ -]')}\\b`).test(text));
}

/** One credit for the files of a pack that share a source and terms. */
export function modelCredits(files: Pick<PackFile, 'role' | 'source' | 'licence'>[]): Credit[] {
  return [...groupBy(files, ({ source, licence }) => source + licence).values()].map((group) => {
    const roles = group.map(({ role }) => role).join(', ');
    const [{ source, licence }] = group;
    return { title: roles.replace(/^./, (first) => first.toUpperCase()), licence, note: source };
  });
}

export const MAP_CREDITS: Credit[] = [
  {
    title: 'Base map',
    by: 'Natural Earth',
    licence: 'Public domain',
    note: 'Coasts, borders, lakes and rivers, simplified and cut into tiles.',
    url: 'https://www.naturalearthdata.com/',
  },
  {
    title: 'Town names',
    by: 'GeoNames',
    licence: 'CC BY 4.0',
    note: 'A selection of towns, with their positions rounded.',
    url: 'https://www.geonames.org/',
  },
  {
    title: 'Time zones',
    by: '© OpenStreetMap contributors',
    licence: 'ODbL 1.0',
    note: 'Zone borders from timezone-boundary-builder, as simplified by tz-lookup (CC0).',
    url: 'https://github.com/evansiroky/timezone-boundary-builder',
  },
];

export const LOOK_CREDITS: Credit[] = [
  {
    title: 'Inter',
    by: '© 2020 The Inter Project Authors',
    licence: 'SIL OFL 1.1',
    url: 'https://github.com/rsms/inter',
  },
  {
    title: 'Font Awesome 5 Free',
    by: 'Fonticons, Inc.',
    licence: 'SIL OFL 1.1',
    url: 'https://fontawesome.com/license/free',
  },
];

export const SOFTWARE_CREDITS: Credit[] = [
  { title: 'React Native, Expo, ONNX Runtime and others', licence: 'MIT' },
  { title: 'Drizzle ORM and Fuse.js', licence: 'Apache 2.0' },
  { title: 'ExifReader', licence: 'MPL 2.0', url: 'https://github.com/mattiasw/ExifReader' },
  { title: 'SunCalc', licence: 'BSD 2-Clause', url: 'https://github.com/mourner/suncalc' },
  { title: 'D3', licence: 'ISC', url: 'https://d3js.org/' },
  { title: 'SQLite', licence: 'Public domain', url: 'https://www.sqlite.org/copyright.html' },
];

import type { Mark } from '@/types/photo';
import type { Taxon } from '@/types/taxon';

import { xmlText } from './xml';

type Bird = Pick<Taxon, 'commonName' | 'scientificName' | 'family' | 'order'>;

const NAMESPACES = {
  'xmlns:xmp': 'http://ns.adobe.com/xap/1.0/',
  'xmlns:xmpDM': 'http://ns.adobe.com/xmp/1.0/DynamicMedia/',
  'xmlns:photoshop': 'http://ns.adobe.com/photoshop/1.0/',
  'xmlns:dc': 'http://purl.org/dc/elements/1.1/',
  'xmlns:lr': 'http://ns.adobe.com/lightroom/1.0/',
  'xmlns:digiKam': 'http://www.digikam.org/ns/1.0/',
  'xmlns:photomechanic': 'http://ns.camerabits.com/photomechanic/1.0/',
};

/** Each program keeps a pick in a field of its own, and matches the label as an English word. */
const MARK_FIELDS = {
  pick: {
    'xmp:Rating': 5,
    'xmp:Label': 'Green',
    'photoshop:LabelColor': 'green',
    'xmpDM:pick': 1,
    'xmpDM:good': 'true',
    'digiKam:PickLabel': 3,
    'photomechanic:Tagged': 'True',
  },
  flag: {
    'xmp:Rating': 3,
    'xmp:Label': 'Yellow',
    'photoshop:LabelColor': 'yellow',
    'xmpDM:pick': 0,
    'digiKam:PickLabel': 2,
  },
  reject: {
    'xmp:Rating': -1,
    'xmp:Label': 'Red',
    'photoshop:LabelColor': 'red',
    'xmpDM:pick': -1,
    'xmpDM:good': 'false',
    'digiKam:PickLabel': 1,
  },
};

const MARK_KEYWORDS = { pick: 'Pick', flag: 'Flag', reject: 'Reject' };

/** Every keyword has a path, since darktable drops flat ones. It also cuts a path at a comma. */
function keywordPaths(mark: Mark, birds: Bird[]): string[][] {
  const paths = birds.flatMap((bird) => [
    ['Birds', bird.order, bird.family, bird.commonName],
    ['Birds', 'Scientific names', bird.scientificName],
  ]);
  if (mark !== 'none') paths.push(['Pinfeather', MARK_KEYWORDS[mark]]);
  return paths.map((path) => path.filter(Boolean).map((name) => name.replace(/[\s,|]+/g, ' ')));
}

function bag(element: string, keywords: string[]): string[] {
  if (keywords.length === 0) return [];
  const items = [...new Set(keywords)].map((text) => `     <rdf:li>${xmlText(text)}</rdf:li>`);
  return [`   <${element}>`, '    <rdf:Bag>', ...items, '    </rdf:Bag>', `   </${element}>`];
}

/** Indented, because darktable reads keyword paths only then. */
export function xmpSidecar(mark: Mark, stars: number | null, birds: Bird[]): string {
  const fields = mark === 'none' ? { 'xmp:Rating': stars ?? 0 } : MARK_FIELDS[mark];
  const attributes = Object.entries({ ...NAMESPACES, ...fields })
    .map(([name, value]) => `\n    ${name}="${value}"`)
    .join('');
  const paths = keywordPaths(mark, birds);
  const leaves = paths.flatMap((path) => path.slice(-1));
  const branches = paths.map((path) => path.join('|'));
  return [
    '<x:xmpmeta xmlns:x="adobe:ns:meta/" x:xmptk="Pinfeather">',
    ' <rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">',
    `  <rdf:Description rdf:about=""${attributes}>`,
    ...bag('dc:subject', leaves),
    ...bag('lr:hierarchicalSubject', branches),
    '  </rdf:Description>',
    ' </rdf:RDF>',
    '</x:xmpmeta>\n',
  ].join('\n');
}

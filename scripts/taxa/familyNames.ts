// The source has no English family names. They follow from the species' own names, except where
// those mislead or several families would share one. The tables are model-labelled.
import type { Species } from './sources';

const KINDS: Record<string, string> = {
  Anseranatidae: 'Magpie Goose',
  Anatidae: 'Duck, Goose, Swan',
  Odontophoridae: 'New World Quail',
  Phasianidae: 'Pheasant, Partridge, Grouse',
  Rallidae: 'Rail, Crake, Coot, Gallinule',
  Charadriidae: 'Plover, Lapwing',
  Scolopacidae: 'Sandpiper',
  Alcidae: 'Auk, Alcid',
  Gaviidae: 'Loon, Diver',
  Oceanitidae: 'Southern Storm Petrel',
  Hydrobatidae: 'Northern Storm Petrel',
  Ardeidae: 'Heron, Egret, Bittern',
  Tytonidae: 'Barn Owl',
  Cathartidae: 'New World Vulture',
  Accipitridae: 'Hawk, Eagle, Kite',
  Phoeniculidae: 'Wood Hoopoe',
  Brachypteraciidae: 'Ground Roller',
  Megalaimidae: 'Asian Barbet',
  Lybiidae: 'African Barbet',
  Capitonidae: 'New World Barbet',
  Semnornithidae: 'Toucan Barbet',
  Ramphastidae: 'Toucan',
  Falconidae: 'Falcon',
  Strigopidae: 'New Zealand Parrot',
  Psittacidae: 'African and New World Parrot',
  Psittaculidae: 'Old World Parrot',
  Acanthisittidae: 'New Zealand Wren',
  Calyptomenidae: 'African and Green Broadbill',
  Tityridae: 'Tityra, Becard',
  Onychorhynchidae: 'Royal Flycatcher',
  Tyrannidae: 'Tyrant Flycatcher',
  Furnariidae: 'Ovenbird, Woodcreeper',
  Climacteridae: 'Australasian Treecreeper',
  Ptilonorhynchidae: 'Bowerbird',
  Acanthizidae: 'Thornbill',
  Pomatostomidae: 'Australasian Babbler',
  Oreoicidae: 'Australo-Papuan Bellbird',
  Paramythiidae: 'Painted Berrypecker',
  Oriolidae: 'Old World Oriole',
  Corcoracidae: 'Australian Mudnester',
  Corvidae: 'Crow, Jay, Magpie, Corvid',
  Callaeidae: 'New Zealand Wattlebird',
  Petroicidae: 'Australasian Robin',
  Stenostiridae: 'Fairy Flycatcher',
  Remizidae: 'Penduline Tit',
  Paridae: 'Tit, Chickadee, Titmouse',
  Acrocephalidae: 'Reed Warbler',
  Locustellidae: 'Grassbird',
  Aegithalidae: 'Long-tailed Tit, Bushtit',
  Erythrocercidae: 'Yellow Flycatcher',
  Cettiidae: 'Bush Warbler',
  Phylloscopidae: 'Leaf Warbler',
  Sylviidae: 'Sylviid Warbler',
  Timaliidae: 'Tree Babbler',
  Pellorneidae: 'Ground Babbler',
  Salpornithidae: 'Spotted Creeper',
  Muscicapidae: 'Old World Flycatcher, Chat',
  Estrildidae: 'Waxbill, Munia',
  Passeridae: 'Old World Sparrow',
  Motacillidae: 'Wagtail, Pipit',
  Fringillidae: 'Finch',
  Calcariidae: 'Longspur',
  Passerellidae: 'New World Sparrow',
  Phaenicophilidae: 'Hispaniolan Tanager',
  Teretistridae: 'Cuban Warbler',
  Icteridae: 'New World Blackbird, Icterid',
  Parulidae: 'New World Warbler',
  Cardinalidae: 'Cardinal',
  Mitrospingidae: 'Mitrospingid Tanager',
};

/** What birders call a set of orders or families. */
const GUILDS: Record<string, string> = {
  'Waterfowl, Wildfowl': 'Anseriformes',
  Gamebird: 'Galliformes',
  'Raptor, Bird of Prey': 'Accipitriformes Falconiformes Cathartiformes Strigiformes',
  'Wader, Shorebird':
    'Scolopacidae Charadriidae Haematopodidae Recurvirostridae Burhinidae Glareolidae Jacanidae',
  Seabird: 'Procellariiformes Spheniscidae Sulidae Fregatidae Alcidae Stercorariidae Laridae',
  Seagull: 'Laridae',
  'Passerine, Songbird': 'Passeriformes',
};

const MIN_SHARE = 0.25;

/** The kinds of bird in a family, such as Gull and Tern. The first gives the family its name. */
export function kindsOf(family: string, members: Species[]): string[] {
  const listed = KINDS[family];
  if (listed) return listed.split(', ');
  if (members.length === 1) return members.map(({ commonName }) => commonName);
  return byFrequency(members.map(({ commonName }) => commonName.replace(/.* /, '')))
    .filter(([, count], place) => place === 0 || count >= members.length * MIN_SHARE)
    .map(([kind]) => kind);
}

export function guildsOf(family: string, order: string): string[] {
  return Object.entries(GUILDS)
    .filter(([, taxa]) => taxa.split(' ').some((name) => name === family || name === order))
    .map(([guild]) => guild);
}

/** Each distinct word with its count, commonest first. */
export function byFrequency(words: string[]): [word: string, count: number][] {
  const counts = new Map<string, number>();
  for (const word of words) counts.set(word, (counts.get(word) ?? 0) + 1);
  return [...counts].sort((a, b) => b[1] - a[1]);
}

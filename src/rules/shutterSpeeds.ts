/** The slowest speeds that keep a head sharp, as denominators: 2000 means 1/2000 s. */
export type ShutterNeed = { flight: number; perched: number };

export const DEFAULT_NEED: ShutterNeed = { flight: 2000, perched: 500 };

/** Photographers' rules of thumb, not measurements. Each names orders, families or genera. */
export const SHUTTER_CLASSES: Record<string, ShutterNeed & { taxa: string[] }> = {
  largeOrSlow: {
    flight: 1600,
    perched: 250,
    taxa: [
      'Pelecaniformes',
      'Ciconiiformes',
      'Phoenicopteriformes',
      'Cathartiformes',
      'Strigiformes',
      'Otidiformes',
      'Sphenisciformes',
      'Struthioniformes',
      'Rheiformes',
      'Casuariiformes',
      'Apterygiformes',
      'Gruidae',
      'Diomedeidae',
      'Fregatidae',
      'Bucerotidae',
      'Cygnus',
      'Anser',
      'Branta',
    ],
  },
  steadierThanTheirOrder: {
    ...DEFAULT_NEED,
    taxa: ['Laridae', 'Stercorariidae', 'Corvidae', 'Ramphastidae'],
  },
  fastMidSized: {
    flight: 2500,
    perched: 500,
    taxa: [
      'Anseriformes',
      'Galliformes',
      'Podicipediformes',
      'Gaviiformes',
      'Charadriiformes',
      'Procellariiformes',
      'Columbiformes',
      'Pterocliformes',
      'Psittaciformes',
      'Falconiformes',
    ],
  },
  sitThenDart: { flight: 3200, perched: 500, taxa: ['Coraciiformes', 'Galbuliformes'] },
  smallRestless: {
    flight: 3200,
    perched: 800,
    taxa: ['Passeriformes', 'Piciformes', 'Coliiformes'],
  },
  fastest: { flight: 4000, perched: 800, taxa: ['Apodiformes', 'Hirundinidae'] },
};

/** The narrowest match wins: genus, then family, then order. */
export function speciesNeed(bird: { genus: string; family: string; order: string }): ShutterNeed {
  for (const name of [bird.genus, bird.family, bird.order]) {
    const match = Object.values(SHUTTER_CLASSES).find(({ taxa }) => taxa.includes(name));
    if (match) return { flight: match.flight, perched: match.perched };
  }
  return DEFAULT_NEED;
}

/** What a genus or family needs. Of two middle speeds it takes the faster, which a camera has. */
export function medianNeed(species: ShutterNeed[]): ShutterNeed {
  const middle = (pose: keyof ShutterNeed) =>
    species.map((need) => need[pose]).sort((a, b) => a - b)[Math.floor(species.length / 2)] ??
    DEFAULT_NEED[pose];
  return { flight: middle('flight'), perched: middle('perched') };
}

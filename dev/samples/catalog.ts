export type Sample = {
  label: string;
  /** Null where the photo holds no bird. */
  scientificName: string | null;
  credit: string;
};

const sample = (label: string, scientificName: string | null, credit: string): Sample => ({
  label,
  scientificName,
  credit,
});

/** Keyed by the name of the file in photos/. */
export const SAMPLES = {
  'common-kingfisher': sample('Kingfisher', 'Alcedo atthis', 'Frank-2.0, CC0'),
  'purple-heron': sample('Purple Heron', 'Ardea purpurea', 'Stephan Sprinz, CC BY-SA 4.0'),
  'eurasian-nuthatch': sample('Nuthatch', 'Sitta europaea', 'Lukas Baubkus, CC BY-SA 3.0'),
  'eurasian-spoonbill': sample('Spoonbills', 'Platalea leucorodia', 'Ryzhkov Sergey, CC BY-SA 4.0'),
  'mute-swan': sample('Mute Swans', 'Cygnus olor', 'Charles J. Sharp, CC BY-SA 4.0'),
  'tawny-owl': sample('Tawny Owl', 'Strix aluco', 'Lepale, CC0'),
  'greylag-goose': sample('Gosling', 'Anser anser', 'Stephan Sprinz, CC BY-SA 4.0'),
  'northern-harrier': sample('Harrier', 'Circus hudsonius', 'Frank Schulenburg, CC BY-SA 4.0'),
  'collared-aracari': sample('Aracari', 'Pteroglossus torquatus', 'LG Nyqvist, CC BY-SA 4.0'),
  'chinstrap-penguin': sample(
    'Penguin',
    'Pygoscelis antarcticus',
    'Gordon Leggett / Wikimedia Commons, CC BY-SA 4.0',
  ),
  'scarlet-macaw': sample('Scarlet Macaw', 'Ara macao', 'Dcoetzee, CC0'),
  'domestic-duck': sample('Farm duck', 'Anas platyrhynchos', 'Bernard Spragg, CC0'),
  'no-bird-squirrel': sample('No bird', null, 'Роман Наумов, CC BY-SA 4.0'),
};

export type SampleName = keyof typeof SAMPLES;

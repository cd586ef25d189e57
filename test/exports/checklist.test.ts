import { writePlace } from '@/db/places';
import { checklistDays } from '@/exports/checklistDays';
import { reviewDay } from '@/exports/checklistReview';
import { ebirdRecords } from '@/exports/ebird';
import type { DayChoices } from '@/types/exports';

import { speciesId } from '../../dev/samples/speciesId';
import { openLibrary } from '../firsts/support/openLibrary';
import { GENUS_ARDEA, GOOSE, HERON, KINGFISHER, OWL, SWAN } from '../support/species';
import { readCsv } from './support/readers';

const CROW = speciesId('Corvus corone');
const WHIMBREL = speciesId('Numenius phaeopus');
const MARSH = { tripId: 'a', lat: 49.27, lon: 8.52 };

async function openTrip() {
  const library = await openLibrary();
  const days = () => checklistDays(library.db, 'a');
  const records = async (choices: DayChoices = {}, scientificOnly = false) =>
    ebirdRecords(await days(), { days: { '2026-05-09': choices }, scientificOnly });
  const columns = async (wanted: number[], ...choices: Parameters<typeof records>) =>
    readCsv(await records(...choices)).map((row) => wanted.map((at) => row[at]).join('|'));
  return { ...library, days, records, columns };
}

test('sure and confirmed species are reported once, under eBird’s names and in its format', async () => {
  const trip = await openTrip();
  await writePlace(trip.db, { id: 'far', name: 'Elsewhere', lat: 49.3, lon: 8.52 });
  await writePlace(trip.db, { id: 'near', name: 'Reed "Marsh", west', lat: 49.28, lon: 8.52 });
  await trip.arrive({ tripId: 'a' });
  await trip.arrive(MARSH, { taxonId: KINGFISHER, confidence: 0.85 }, { taxonId: GENUS_ARDEA });
  await trip.arrive({ ...MARSH, lat: 49.3 }, { taxonId: KINGFISHER }, { taxonId: OWL });
  await trip.arrive({ ...MARSH, mark: 'reject' }, { taxonId: GOOSE, confidence: 0.6 });
  await trip.arrive(MARSH, { taxonId: HERON, confidence: 0.84 });
  await trip.arrive(MARSH, { taxonId: SWAN, confidence: 0.4 });
  await trip.firsts.confirm(GOOSE);
  await trip.firsts.dismiss(OWL);

  const rest =
    'X,Photographed,Reed Marsh west,49.270000,8.520000,05/09/2026,06:01,,,Incidental,1,,N,,,From photos';
  expect(await trip.records()).toBe(
    `Graylag Goose,Anser,anser,${rest}\nCommon Kingfisher,Alcedo,atthis,${rest}\n`,
  );
  const ticked = { [HERON]: true, [GOOSE]: false, [OWL]: true, [SWAN]: true };
  expect(await trip.columns([0], { ticked })).toEqual(['Purple Heron', 'Common Kingfisher']);
  expect(await trip.columns([0, 1, 2], {}, true)).toEqual(['|Anser|anser', '|Alcedo|atthis']);
});

test('each local date is a checklist, with its own start, place and certainty', async () => {
  const trip = await openTrip();
  const at = (time: string) => ({ tripId: 'a', takenAt: Date.parse(time), utcOffsetMin: -180 });
  const owl = { taxonId: OWL };
  const south = { lat: -34.6, lon: -58.35 };
  await trip.arrive({ ...at('2026-12-31T23:59:59.999-03:00'), ...south }, owl, { taxonId: SWAN });
  await trip.arrive(at('2027-01-01T00:00:00-03:00'), owl, { taxonId: SWAN, confidence: 0.6 });

  expect(await trip.columns([0, 5, 6, 7, 8, 9])).toEqual([
    'Mute Swan|34.6000 S 58.3500 W|-34.600000|-58.350000|12/31/2026|23:59',
    'Tawny Owl|34.6000 S 58.3500 W|-34.600000|-58.350000|12/31/2026|23:59',
    'Tawny Owl||||01/01/2027|00:00',
  ]);
  const needsPlace = async (name: string) =>
    (await trip.days()).map(
      (day) => reviewDay(day, { place: { name, position: null } }).needsPlace,
    );
  expect(await needsPlace(' , ')).toEqual([false, true]);
  expect(await needsPlace('Costanera Sur')).toEqual([false, false]);
});

test('a lumped species takes the form of the place, and a split one only its scientific name', async () => {
  const trip = await openTrip();
  await trip.arrive({ tripId: 'a' }, { taxonId: CROW }, { taxonId: WHIMBREL });
  const dublin = { name: 'Bull Island', position: { lat: 53.37, lon: -6.15 } };
  const london = { name: 'Barnes', position: { lat: 51.48, lon: -0.23 } };
  const names = (choices: DayChoices) => trip.columns([0, 1, 2], choices);

  expect(await names({ place: dublin })).toEqual([
    '|Numenius|phaeopus',
    'Hooded Crow|Corvus|cornix',
  ]);
  expect(await names({ place: london })).toContain('Carrion Crow|Corvus|corone');
  expect(await names({ place: london, forms: { [CROW]: 'Corvus cornix' } })).toContain(
    'Hooded Crow|Corvus|cornix',
  );
});

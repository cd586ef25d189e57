import { seenBefore } from '@/db/schema/seenBefore';

import { GENUS_ARDEA, HERON, KINGFISHER, MALLARD, OWL, SWAN } from '../support/species';
import { until } from '../support/until';
import { openLibrary, TOO_SMALL } from './support/openLibrary';

const scoring = (taxonId: number, score: number) => ({ taxonId, sharpness: score / 100 });

/** Announcements are on, and the trip's best kingfisher has 70. */
async function listen() {
  const app = await openLibrary();
  const best = await app.shoot(scoring(KINGFISHER, 70));
  await app.settings.update({ announce: true });
  return { ...app, best };
}

test.each([
  [[75], [75]],
  [[74], []],
  [[74, 76], []],
  [[74, 79], [79]],
  [[70, 20, 75], [75]],
])('after a best of 70, scores of %j speak %j', async (scores, spoken) => {
  const app = await listen();
  for (const score of scores) await app.shoot(scoring(KINGFISHER, score));
  expect(app.speech.lines).toEqual(spoken.map((n) => `New best: Common Kingfisher, score ${n}.`));
});

test('the margin is the one set, and a rejected frame is no best', async () => {
  const app = await listen();
  await app.settings.update({ beatMargin: 10 });
  await app.shoot(scoring(KINGFISHER, 40));
  await app.marks.set([{ photoId: app.best, mark: 'reject' }]);
  await app.arrive({ tripId: 'today', mark: 'reject' }, scoring(KINGFISHER, 99));
  for (const score of [49, 59]) await app.shoot(scoring(KINGFISHER, score));
  expect(app.speech.lines).toEqual(['New best: Common Kingfisher, score 59.']);
});

test('each first is worded by its kind, its certainty and its score', async () => {
  const app = await listen();
  await app.db.insert(seenBefore).values({ taxonId: MALLARD });
  await app.arrive({ tripId: 'a', takenAt: Date.parse('2025-01-01') }, { taxonId: HERON });
  await app.arrive({ tripId: 'b', takenAt: Date.parse('2026-01-01') }, { taxonId: SWAN });

  await app.shoot(scoring(MALLARD, 61));
  await app.shoot({ ...scoring(HERON, 62), confidence: 0.85 });
  await app.shoot({ ...scoring(SWAN, 63), confidence: 0.849 });
  await app.shoot({ taxonId: GENUS_ARDEA });
  for (const bbox of [TOO_SMALL, TOO_SMALL]) await app.shoot({ taxonId: OWL, bbox });
  for (const score of [3, 4]) await app.shoot(scoring(OWL, score));

  expect(app.speech.lines).toEqual([
    'First photo: Mallard, score 61.',
    'Year first: Purple Heron, score 62.',
    'Trip first: possible Mute Swan, score 63.',
    'Possible lifer: Tawny Owl, too small to score.',
    'Best so far: Tawny Owl, score 3.',
  ]);
});

test('lines never overlap, a species has one waiting, and lifers lead', async () => {
  const app = await listen();
  await app.arrive({ tripId: 'a' }, { taxonId: SWAN });
  app.speech.hold();
  for (const score of [75, 80, 85, 86]) await app.shoot(scoring(KINGFISHER, score));
  await app.shoot(scoring(SWAN, 50));
  await app.shoot({ taxonId: OWL, bbox: TOO_SMALL });
  for (const score of [10, 90, 30]) await app.shoot(scoring(OWL, score));
  expect(app.speech.lines).toHaveLength(1);

  app.speech.release();
  await until(() => app.speech.lines.length === 4);
  await app.announcer.idle();
  expect(app.speech.lines).toEqual([
    'New best: Common Kingfisher, score 75.',
    'Possible lifer: Tawny Owl, score 90.',
    'Trip first: Mute Swan, score 50.',
    'New best: Common Kingfisher, score 86.',
  ]);
});

test('a waiting line is dropped when its bird is renamed, dismissed or rejected', async () => {
  const app = await listen();
  app.speech.hold();
  await app.shoot(scoring(KINGFISHER, 75));
  const photoId = await app.shoot(scoring(KINGFISHER, 90));
  await app.shoot({ taxonId: OWL }, { taxonId: HERON, trackId: 'one' });
  await app.shoot({ taxonId: SWAN, trackId: 'one' });
  await app.firsts.dismiss(OWL);
  await app.marks.set([{ photoId, mark: 'reject' }]);
  await app.announcer.summarizeImport([await app.arrive({ tripId: 'a' })]);

  app.speech.release();
  await until(() => app.speech.lines.includes('Import finished: 1 photo.'));
  expect(app.speech.lines.slice(1, -1)).toEqual(['Possible lifer: Mute Swan, score 80.']);
});

test('with no earbuds lines are dropped, not saved up, unless the speaker may be used', async () => {
  const app = await listen();
  app.speech.setRoute('speaker');
  await app.shoot({ taxonId: OWL });
  app.speech.setRoute('unknown');
  await app.shoot({ taxonId: SWAN });
  app.speech.setRoute('speaker');
  await app.settings.update({ useSpeaker: true });
  await app.shoot({ taxonId: HERON });
  await app.settings.update({ announce: false });
  await app.shoot({ taxonId: MALLARD });
  expect(app.speech.lines).toEqual([
    'Possible lifer: Mute Swan, score 80.',
    'Possible lifer: Purple Heron, score 80.',
  ]);
});

test('photos of ended trips give one closing summary, and corrections say nothing', async () => {
  const app = await listen();
  await app.firsts.confirm(KINGFISHER);
  const imported = [
    await app.arrive({ tripId: 'a' }, scoring(KINGFISHER, 99), { taxonId: OWL, id: 'owl' }),
    await app.arrive({ tripId: 'b' }, { taxonId: GENUS_ARDEA }),
  ];
  await app.names.correct({ detectionIds: ['owl'], taxonId: SWAN });
  await app.announcer.summarizeImport([app.best]);
  await app.announcer.summarizeImport([...imported, app.best]);
  await app.announcer.idle();
  expect(app.speech.lines).toEqual([
    'Import finished: 2 photos, 2 species, 1 to confirm for your life list.',
  ]);
});

import fc from 'fast-check';

import { contains } from '@/rules/boxes';
import { windowOnBird } from '@/rules/framing';
import { CARD, cardFacts, cardWindow } from '@/rules/tripCard';
import type { Finding } from '@/types/detection';
import { MINUTE } from '@/utils/time';

import { GENUS_ARDEA, HERON, KINGFISHER, OWL, SWAN } from '../support/species';
import { startTestCore } from '../support/testCore';

async function openMorning() {
  const app = await startTestCore();
  function shoot(bird: Partial<Finding>) {
    app.standIns.clock.advance(MINUTE);
    return app.shoot({ birds: [bird] });
  }
  return { core: app.core, shoot };
}

test('the photo, species count and firsts come only from sure or confirmed birds', async () => {
  const { core, shoot } = await openMorning();
  const sure = await shoot({ taxonId: KINGFISHER, confidence: 0.85, sharpness: 0.6 });
  await shoot({ taxonId: KINGFISHER, confidence: 0.84, sharpness: 0.7 });
  const unsure = await shoot({ taxonId: HERON, confidence: 0.84, sharpness: 0.9 });
  await shoot({ taxonId: GENUS_ARDEA, sharpness: 0.95 });
  await shoot({ taxonId: OWL, sharpness: 0.99 });
  await core.firsts.dismiss(OWL);

  expect(await core.report.card(sure.tripId)).toMatchObject({
    photos: 5,
    species: 1,
    leftOut: 1,
    firsts: [{ kind: 'possibleLifer', names: ['Common Kingfisher'] }],
    choices: [{ id: sure.id }],
  });

  await core.firsts.confirm(HERON);
  expect(await core.report.card(sure.tripId)).toMatchObject({
    species: 2,
    leftOut: 0,
    firsts: [
      { kind: 'lifer', names: ['Purple Heron'] },
      { kind: 'possibleLifer', names: ['Common Kingfisher'] },
    ],
    choices: [{ id: unsure.id }, { id: sure.id }],
  });

  await core.marks.set([{ photoId: unsure.id, mark: 'reject' }]);
  expect((await core.report.card(sure.tripId))?.choices[0]?.id).toBe(sure.id);
});

test('a name that the user set counts, and a bird seen before is a first photo', async () => {
  const { core, shoot } = await openMorning();
  const { tripId, detections } = await shoot({ taxonId: HERON, confidence: 0.6 });
  expect(await core.report.card(tripId)).toMatchObject({ species: 0, firsts: [], choices: [] });

  await core.names.correct({ detectionIds: detections.map(({ id }) => id), taxonId: SWAN });
  expect(await core.report.card(tripId)).toMatchObject({
    species: 1,
    choices: [{ bird: { commonName: 'Mute Swan' } }],
  });

  const [swan] = await core.journal.species(tripId);
  expect(cardFacts([{ ...swan!, first: { ...swan!.first!, seenBefore: true } }]).firsts).toEqual([
    { kind: 'firstPhoto', names: ['Mute Swan'] },
  ]);
});

test('the card closes in on a bird without cutting, stretching or enlarging it', () => {
  const share = fc.integer({ min: 1, max: 99 }).map((percent) => percent / 100);
  const side = fc.integer({ min: 600, max: 8000 });
  const aspect = CARD.width / CARD.photoHeight;
  fc.assert(
    fc.property(share, share, share, share, side, side, (w, h, left, top, width, height) => {
      const bird = { x: left * (1 - w), y: top * (1 - h), w, h };
      const shown = cardWindow(bird, { width, height }, [bird]);
      const widest = windowOnBird(bird, { width, height }, aspect).w * width;
      expect(contains(shown, bird)).toBe(true);
      expect(contains(shown, { x: bird.x + w, y: bird.y + h })).toBe(true);
      expect((shown.w * width) / (shown.h * height)).toBeCloseTo(aspect);
      expect(shown.w * width).toBeGreaterThan(Math.min(CARD.width, widest) - 0.01);
    }),
  );
  const distant = { x: 0.5, y: 0.5, w: 0.02, h: 0.02 };
  expect(cardWindow(distant, { width: 6000, height: 4000 }, [distant]).w).toBeCloseTo(0.18);
});

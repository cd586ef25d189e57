import { findLastBird } from '@/db/pocket';
import { loadFeed } from '@/field/loadFeed';

import { HERON, KINGFISHER } from '../support/species';
import { openLibrary } from './support/openLibrary';

const LARGE_TABLES = [
  'photos',
  'photoFiles',
  'detections',
  'notBirds',
  'focusMaps',
  'appearances',
  'sightings',
  'tripFirsts',
  'lifeEntries',
  'trips',
  'taxa',
];

test('arrivals, marks, corrections, the feed and deletions scan no large table', async () => {
  const app = await openLibrary();
  const { sql } = app.ports;
  const spy = jest.spyOn(sql, 'run');

  const frame = { tripId: 'today', takenAt: 0 };
  const photoId = await app.arrive(frame, { id: 'bird', taxonId: HERON, trackId: 'one' });
  await app.arrive(frame, { taxonId: HERON, trackId: 'one' });
  await app.arrive(frame, { taxonId: KINGFISHER, trackId: 'one' });
  await Promise.all([loadFeed(app.db, 'today'), findLastBird(app.db, 'today')]);
  await app.marks.set([{ photoId, mark: 'reject' }]);
  await app.firsts.confirm(KINGFISHER);
  await app.names.preview({ detectionIds: ['bird'], taxonId: null });
  await app.names.undo(await app.names.correct({ detectionIds: ['bird'], taxonId: null }));
  await app.firsts.dismiss(KINGFISHER);
  await app.removal.preview('today');
  await app.removal.trip('today');

  const statements = new Map(spy.mock.calls);
  const scans: string[] = [];
  for (const [text, params] of statements) {
    for (const [, , , step] of await sql.run(`explain query plan ${text}`, params)) {
      const [verb, name = ''] = String(step).split(' ');
      if (verb === 'SCAN' && LARGE_TABLES.includes(name)) scans.push(`${step} in ${text}`);
    }
  }
  expect(statements.size).toBeGreaterThan(30);
  expect(scans).toEqual([]);
});

import { headline, wordChecks, type Facts } from '@/components/field/checks';
import type { ModelStatus } from '@/models/modelStatus';

const WELL: Facts = {
  network: { type: 'cellular', hotspot: 'on', address: '172.20.10.1' },
  camera: { state: 'waiting', server: 'listening', lastArrivalAt: null, problem: null },
  skippedUploads: 0,
  storage: { freeBytes: 40e9, low: false },
  location: 'granted',
};
const READY: ModelStatus = {
  state: 'ready',
  doneBytes: 0,
  totalBytes: null,
  installed: { version: '1', bytes: 100, speciesCount: 500 },
};
const HALFWAY: ModelStatus = {
  state: 'downloading',
  doneBytes: 50,
  totalBytes: 100,
  installed: null,
};

const hotspotOff: Partial<Facts> = { network: { type: 'cellular', hotspot: 'off', address: null } };
const lowStorage = { storage: { freeBytes: 5e8, low: true } };

test.each<[string, Partial<Facts>, ModelStatus]>([
  ['Ready for photos', {}, READY],
  ['Ready for photos', { location: 'denied' }, READY],
  ['Ready for photos', {}, { ...HALFWAY, state: 'unsupported' }],
  ['Ready for photos', {}, { ...HALFWAY, installed: READY.installed }],
  ['Getting models, 50%', {}, HALFWAY],
  ['Hotspot is off', hotspotOff, HALFWAY],
  ['Hotspot is off, +1 more', { ...hotspotOff, ...lowStorage }, READY],
  ['No camera yet', { camera: { ...WELL.camera, state: 'neverConnected' } }, READY],
  ['Camera can’t send', { camera: { ...WELL.camera, problem: 'wrongPassword' } }, READY],
])('the check line says "%s" for %j', (line, facts, models) => {
  const checks = wordChecks({ ...WELL, ...facts }, models);
  expect(headline(checks).line).toBe(line);
  expect(checks.filter(({ level, fix }) => level === 'problem' && !fix)).toEqual([]);
});

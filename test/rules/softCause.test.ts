import { softCauseOf } from '@/rules/softCause';

const needs = { requiredShutterFlightS: 1 / 2000, requiredShutterPerchedS: 1 / 500 };
const soft = { sharpness: 0.49, inFlight: true, headBox: { x: 0.4, y: 0.4, w: 0.2, h: 0.2 } };
const at = (x: number) => ({ x, y: 0.5 });

test.each([
  ['a sharp frame has no cause', { sharpness: 0.5 }, 1 / 250, at(0), 'none'],
  ['the shutter is tested first', {}, 1 / 250, at(0), 'slowShutter'],
  ['the needed speed is not slow', {}, 1 / 2000, at(0.5), 'other'],
  ['a third of a stop slower is', {}, 1 / 1600, at(0.5), 'slowShutter'],
  ['a perched bird needs less', { inFlight: false }, 1 / 1000, at(0.5), 'other'],
  ['the edge of the widened head is inside', {}, 1 / 2000, at(0.35), 'other'],
  ['just beyond it is off the head', {}, 1 / 2000, at(0.349), 'focusOffHead'],
  ['an unknown shutter is skipped', {}, null, at(0), 'focusOffHead'],
  ['an unknown focus point is skipped', {}, null, null, 'other'],
  ['an unknown head is skipped', { headBox: null }, null, at(0), 'other'],
])('%s', (_, bird, shutterS, focusPoint, cause) => {
  expect(softCauseOf({ ...soft, ...bird }, { shutterS, focusPoint }, needs)).toBe(cause);
});

import { lightAt } from '@/rules/light';
import type { SunCourse } from '@/rules/sunArc';

/** A picture of a sunrise, for while there is no place to show the real sun of. */
export const ANY_MORNING: SunCourse = lightAt(
  Date.parse('2000-04-20T05:50Z'),
  { lat: 50, lon: 0 },
  0,
);

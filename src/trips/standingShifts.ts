import { findLastLive } from '@/db/bodies';
import { closeShifts, listShiftsCovering, type ShiftRow } from '@/db/clockShifts';
import type { Db } from '@/db/database';
import { combined, showsClockSet } from '@/rules/cameraClock';
import { timeInTrip, type Moment } from '@/rules/captureTime';
import type { Trip } from '@/types/trip';
import { fromWallClock } from '@/utils/time';

import type { Shot } from './filing';

/**
 * The clock shifts that a new photo falls under. A live photo that shows the camera's clock to have
 * been set ends them. `asWritten` is its moment by that clock.
 */
export async function shiftsFor(
  tx: Db,
  shot: Shot,
  asWritten: Moment,
  open: Trip | null,
): Promise<ShiftRow[]> {
  const { body, cameraTime, arrivedAt } = shot;
  const covering = cameraTime ? await listShiftsCovering(tx, body, cameraTime) : [];
  if (!shot.live) return covering;

  const shifts = covering.filter((shift) => !shift.clockSet);
  const { shiftMs } = combined(shifts);
  const { takenAt, utcOffsetMin } = open ? timeInTrip(asWritten, open) : asWritten;
  if (!showsClockSet({ arrivedAt, takenAt }, null, shiftMs)) return shifts;

  const last = open && (await findLastLive(tx, open.id, body));
  const previous = last && { ...last, takenAt: fromWallClock(last.cameraTime, utcOffsetMin) };
  if (!showsClockSet({ arrivedAt, takenAt }, previous, shiftMs)) return shifts;
  await closeShifts(
    tx,
    shifts.map((shift) => shift.id),
  );
  return [];
}

import type { Point, Size } from '@/types/geometry';

import type { RecordedFocus } from './makers/note';

/** The picture that the point will be drawn on. */
export type FocusCanvas = {
  /** The pixels as stored. */
  stored: Size | null;
  /** The size whose shape the camera, or whoever cropped it, gave the picture. */
  framed: Size | null;
  orientation: number;
};

/** The shapes that cameras offer, as width over height. */
const CAMERA_SHAPES = [1, 5 / 4, 4 / 3, 3 / 2, 16 / 9];
const SHAPE_TOLERANCE = 0.02;
/** "Ver.01.00", "Version 1.2", "ILCE-1 v2.00", "Digital Camera X-H2S Ver7.00". */
const FIRMWARE = /^(digital camera .*|firmware )?v(er(sion)?)?[. ]*\d/i;

/**
 * An editor may have cropped or levelled the picture and kept the maker note. Cameras write their
 * firmware version in the Software tag, or nothing, so anything else there names an editor.
 */
export function namesEditor(software: string | null, model: string | null): boolean {
  return software !== null && !FIRMWARE.test(software.replace(model ?? '', '').trim());
}

function sameShape(one: number, other: number): boolean {
  return Math.abs(one / other - 1) <= SHAPE_TOLERANCE;
}

/** A camera's 1:1 or 16:9 picture is a centred window in the frame. Other crops are unknowable. */
function moveIntoWindow({ x, y, frame }: RecordedFocus, picture: Size | null): Point | null {
  if (!frame || !picture) return { x, y };
  const [from, to] = [frame.width / frame.height, picture.width / picture.height];
  if (sameShape(from, to)) return { x, y };
  const isOffered = (shape: number) => CAMERA_SHAPES.some((known) => sameShape(known, shape));
  if (!isOffered(from) || !isOffered(to)) return null;
  return to < from
    ? { x: 0.5 + ((x - 0.5) * from) / to, y }
    : { x, y: 0.5 + ((y - 0.5) * to) / from };
}

function turnUpright(point: Point, orientation: number): Point {
  const { x, y } = orientation >= 5 ? { x: point.y, y: point.x } : point;
  return {
    x: [2, 3, 6, 7].includes(orientation) ? 1 - x : x,
    y: [3, 4, 7, 8].includes(orientation) ? 1 - y : y,
  };
}

/** The recorded point in the upright picture, or null where it might be wrong. */
export function placeFocusPoint(focus: RecordedFocus, canvas: FocusCanvas): Point | null {
  // Makers write zeros, or values far outside the frame, for "no point".
  if (focus.x === 0 && focus.y === 0) return null;
  // Sensors are landscape. Software turned these pixels, and nothing says which way.
  if (canvas.stored && canvas.stored.height > canvas.stored.width) return null;
  // A half turn by software leaves the shape as it was, and shows only in this mismatch.
  if (focus.heldUpsideDown && canvas.orientation === 1) return null;
  const point = moveIntoWindow(focus, canvas.framed);
  const isInside = point && [point.x, point.y].every((value) => value >= 0 && value <= 1);
  return isInside ? turnUpright(point, canvas.orientation) : null;
}

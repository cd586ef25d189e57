import sharp, { type Sharp } from 'sharp';

import type { Box, Point } from '@/types/geometry';

/** RGB bytes that the faults of a real frame can be put into. */
export type Frame = { data: Buffer; width: number; height: number };

export const editFrame = ({ data, width, height }: Frame) =>
  sharp(data, { raw: { width, height, channels: 3 } });

export async function toFrame(image: Sharp): Promise<Frame> {
  const { data, info } = await image.removeAlpha().raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

const SPREAD_POINTS = 500;

/** Spreads each pixel over the points that `place` gives for 0–1, none farther than `reach`. */
function spread(frame: Frame, reach: number, place: (along: number) => Point): Promise<Frame> {
  const middle = Math.ceil(reach);
  const side = 2 * middle + 1;
  const kernel = new Array<number>(side * side).fill(0);
  for (let point = 0; point < SPREAD_POINTS; point++) {
    const { x, y } = place((point + 0.5) / SPREAD_POINTS);
    const cell = Math.round(middle + y) * side + Math.round(middle + x);
    kernel[cell] = (kernel[cell] ?? 0) + 1;
  }
  return toFrame(editFrame(frame).convolve({ width: side, height: side, kernel }));
}

const polar = (length: number, angle: number) => ({
  x: length * Math.cos(angle),
  y: length * Math.sin(angle),
});

/** Missed focus. Here and below, `width` is the blur's standard deviation in pixels. */
export function defocus(frame: Frame, width: number): Promise<Frame> {
  const goldenAngle = Math.PI * (3 - Math.sqrt(5));
  return spread(frame, 2 * width, (along) =>
    polar(2 * width * Math.sqrt(along), along * SPREAD_POINTS * goldenAngle),
  );
}

export function shake(frame: Frame, width: number, angle: number): Promise<Frame> {
  const length = width * Math.sqrt(12);
  return spread(frame, length / 2, (along) => polar(length * (along - 0.5), angle));
}

export const soften = (frame: Frame, width: number) =>
  toFrame(editFrame(frame).blur({ sigma: width, precision: 'float', minAmplitude: 0.02 }));

/** Seeded noise of `level` grey levels. Neighbours share it, as they do in a camera's JPEG. */
export function addNoise(frame: Frame, level: number): Frame {
  const { data, width, height } = frame;
  let seed = 1;
  const white = new Float32Array(width * (height + 2)).map(() => {
    seed = (seed * 48271) % 2147483647;
    return seed / 2147483647 - 0.5;
  });
  const at = (pixel: number) => white[pixel] ?? 0;
  const gain = level * Math.sqrt(3);
  const noisy = new Uint8ClampedArray(data).map((value, byte) => {
    const pixel = (byte - (byte % 3)) / 3;
    return value + gain * (at(pixel) + at(pixel + 1) + at(pixel + width) + at(pixel + width + 1));
  });
  return { ...frame, data: Buffer.from(noisy.buffer) };
}

/** Pulls every tone towards the grey level `towards`: mist, a white bird or a black one. */
export const flatten = (frame: Frame, contrast: number, towards = 140) =>
  toFrame(editFrame(frame).linear(contrast, (1 - contrast) * towards));

/** `inside` within the ellipse that fills `box`, fading into `outside` just beyond it. */
export function inlay(inside: Frame, outside: Frame, box: Box): Frame {
  const { width, height } = inside;
  const data = inside.data.map((value, byte) => {
    const x = (((byte / 3) % width) / width - box.x) / box.w - 0.5;
    const y = (byte / 3 / width / height - box.y) / box.h - 0.5;
    const beyond = (2 * (x * x + y * y) ** 0.5 - 1) / 0.25;
    const other = outside.data[byte] ?? 0;
    if (beyond <= 0) return value;
    return beyond >= 1 ? other : value + beyond * (other - value);
  });
  return { width, height, data: Buffer.from(data) };
}

import type { Size } from '@/types/geometry';

/** Blur of this share of the head's size takes the detail out of the feathers round the eye. */
const HEAD_SHARE = 0.009;
/** However small the head, blur that a screen this many pixels wide cannot show is forgiven. */
const SCREEN_PIXELS = 2600;
const SCREEN_BLUR = 1.1;

/** The blur width, in the picture's pixels, at which a head of this size turns soft. */
export function softWidth(headPixels: number, { width, height }: Size): number {
  const screenPixel = Math.max(1, Math.max(width, height) / SCREEN_PIXELS);
  return Math.hypot(HEAD_SHARE * headPixels, SCREEN_BLUR * screenPixel);
}

/**
 * Turns blur, counted in soft widths, into sharpness: 1 for none, 0.86 at a half, 0.5 at one. The
 * linear term keeps a slope near the top, so that the sharp frames of a burst do not tie.
 */
export function sharpnessOf(softness: number): number {
  return 1 / (1 + 0.15 * softness + 0.85 * softness ** 3.3);
}

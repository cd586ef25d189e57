import type { BirdMask } from '@/analysis/onnx/birdAnatomy';
import { pointIn } from '@/rules/boxes';
import type { Box, Point } from '@/types/geometry';

/** Values 0–1, row by row, laid over a view of the picture. */
export type Grid = Omit<BirdMask, 'box'>;

/** Fills a grid over `box` with what `valueAt` gives for the middle of each cell. */
export function gridOver(
  box: Box,
  columns: number,
  rows: number,
  valueAt: (point: Point) => number,
): Grid {
  const values = Float32Array.from({ length: columns * rows }, (_, cell) =>
    valueAt({
      x: box.x + (((cell % columns) + 0.5) / columns) * box.w,
      y: box.y + ((Math.floor(cell / columns) + 0.5) / rows) * box.h,
    }),
  );
  return { columns, rows, values };
}

/** The mask's centre of mass. */
export function middleOf({ box, columns, rows, values }: BirdMask): Point {
  const total = values.reduce((sum, value) => sum + value, Number.MIN_VALUE);
  const mean = (placeOf: (cell: number) => number) =>
    values.reduce((sum, value, cell) => sum + value * (placeOf(cell) + 0.5), 0) / total;
  return pointIn(box, {
    x: mean((cell) => cell % columns) / columns,
    y: mean((cell) => Math.floor(cell / columns)) / rows,
  });
}

/** How much of the picture is bird at a point, blended from the four nearest cells. */
export function maskAt({ box, columns, rows, values }: BirdMask, point: Point): number {
  const x = ((point.x - box.x) / box.w) * columns - 0.5;
  const y = ((point.y - box.y) / box.h) * rows - 0.5;
  const left = Math.floor(x);
  const top = Math.floor(y);
  const cell = (column: number, row: number) =>
    column < 0 || column >= columns ? 0 : (values[row * columns + column] ?? 0);
  const along = (row: number) =>
    cell(left, row) * (left + 1 - x) + cell(left + 1, row) * (x - left);
  return along(top) * (top + 1 - y) + along(top + 1) * (y - top);
}

import type { PackModels } from '@/analysis/onnx/packModels';
import { floats } from '@/analysis/onnx/tensors';
import { viewTensor, type View } from '@/analysis/onnx/views';

import type { Grid } from './grids';

/** The blur graph reports on squares this many pixels wide, and takes views made of whole ones. */
export const CELL = 16;

export type BlurReading = {
  /** Standard deviation of the blur under the window, in the view's pixels. */
  width: number;
  cellWidths: Float32Array;
  /** For each cell, the width at the strongest edges within a few cells of it. */
  nearbyWidths: Float32Array;
  /** How strong each cell's edges are, in grey levels. */
  cellEvidence: Float32Array;
};

export type QualityGraphs = {
  blur(view: View, window: Grid): Promise<BlurReading>;
  /** The chance that the eye in the middle of the view has a catchlight. */
  catchlight(view: View): Promise<number>;
  separation(view: View, mask: Grid): Promise<number>;
};

const only = ([value = 0]: Float32Array) => value;

export async function openQualityGraphs(models: PackModels): Promise<QualityGraphs> {
  const sharpness = await models.session('sharpness');
  const catchlight = await models.session('catchlight');
  const separation = await models.session('separation');
  const pixels = (view: View) => viewTensor(models.Tensor, view);
  const cells = ({ values, columns, rows }: Grid) =>
    new models.Tensor('float32', values, [rows, columns]);

  return {
    async blur(view, window) {
      const result = await sharpness.run({ rgb: pixels(view), window: cells(window) });
      return {
        width: only(floats(result, 'blur')),
        cellWidths: floats(result, 'cellBlur'),
        nearbyWidths: floats(result, 'nearbyBlur'),
        cellEvidence: floats(result, 'cellEvidence'),
      };
    },
    catchlight: async (view) => only(floats(await catchlight.run({ rgb: pixels(view) }), 'chance')),
    separation: async (view, mask) =>
      only(floats(await separation.run({ rgb: pixels(view), mask: cells(mask) }), 'separation')),
  };
}

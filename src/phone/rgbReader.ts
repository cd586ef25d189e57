import type { InferenceSession } from 'onnxruntime-common';
import type { RawPixelData } from 'react-native-nitro-image';

import type { FilesPort } from '@/ports/files';
import type { InferencePort } from '@/ports/inference';

import { CHANNEL_GRAPH } from './channelGraph';

const GRAPH_PATH = 'channels.onnx';

async function readSrgbPixels(uri: string): Promise<RawPixelData> {
  const { Images } = await import('react-native-nitro-image');
  const image = await Images.loadFromFileAsync(uri);
  // Raw pixels keep a wide-gamut photo's colour space, unless it is drawn on a canvas first.
  const canvas = Images.createBlankImage(image.width, image.height, true);
  const drawn = await canvas.renderIntoAsync(image, 0, 0, image.width, image.height);
  return drawn
    .toRawPixelDataAsync()
    .finally(() => [image, canvas, drawn].forEach((each) => each.dispose()));
}

/**
 * Reads a small image file as R, G, B bytes. Phones give four bytes a pixel, in an order that
 * varies, and Hermes is too slow to pick three of them, so ONNX Runtime does.
 */
export function createRgbReader(files: FilesPort, inference: InferencePort) {
  let opened: Promise<InferenceSession> | undefined;

  async function openGraph(): Promise<InferenceSession> {
    try {
      await files.write(GRAPH_PATH, CHANNEL_GRAPH);
      return await (await inference.load()).openSession(files.nativePath(GRAPH_PATH));
    } catch (error) {
      opened = undefined;
      throw error;
    }
  }

  return async function readRgb(uri: string): Promise<Uint8Array> {
    const { buffer, width, height, pixelFormat } = await readSrgbPixels(uri);
    const order = [...'RGB'].map((channel) => pixelFormat.indexOf(channel));
    if (order.includes(-1)) throw new Error('The phone gave pixels in an unknown format.');
    const { Tensor } = await inference.load();
    const graph = await (opened ??= openGraph());
    const { rgb } = await graph.run({
      pixels: new Tensor('uint8', new Uint8Array(buffer), [width * height, 4]),
      order: new Tensor('int32', order),
    });
    return rgb?.data as Uint8Array;
  };
}

import { readJpegHeader } from '../jpegHeader';
import type { Layout } from '../layout';
import type { RangeReader } from '../rangeReader';
import { findJpegMetadata } from './jpeg';

const HEADER_BYTES = 108;

export async function readRafLayout(file: RangeReader): Promise<Layout> {
  const header = await file.read(0, HEADER_BYTES);
  const rangeAt = (at: number) => ({ offset: header.u32(at), length: header.u32(at + 4) });
  const [jpeg, sensorTags, sensorData] = [rangeAt(84), rangeAt(92), rangeAt(100)];
  const metadata = await findJpegMetadata(file, await readJpegHeader(file, jpeg));
  return {
    ...metadata,
    fileType: 'raf',
    previews: [jpeg, ...metadata.previews],
    truncated:
      header.length < HEADER_BYTES ||
      [jpeg, sensorTags, sensorData].some((part) => !file.holds(part)),
  };
}

import { exposure, JPEG_WIDTH, PREVIEW_WIDTH, storedFiles } from '../imports/support/cards';
import { noiseJpeg } from '../reader/pictures';
import { startTestCore } from '../support/testCore';

test('a short file that Retry got scored is analysed again when the whole one comes', async () => {
  const app = await startTestCore();
  const { raw } = await exposure();
  await app.send('A.NEF', raw.subarray(0, -10));
  const [short] = await app.photos();
  await app.core.photos.retry([short!.id]);
  expect([short, ...(await app.photos())]).toMatchObject([
    { error: 'truncated' },
    { detections: [{ score: 80 }] },
  ]);

  app.standIns.analyzer.setDefault([{ sharpness: 0.9 }]);
  await app.send('A.NEF', raw);
  expect(await app.photos()).toMatchObject([{ id: short!.id, detections: [{ score: 90 }] }]);
});

test('on an old phone, the JPEG that follows a RAW gives the photo its full size', async () => {
  const app = await startTestCore({ phone: { canAnalyze: false } });
  const { raw, jpeg } = await exposure();
  await app.send('A.NEF', raw);
  expect(await app.photos()).toMatchObject([{ width: PREVIEW_WIDTH }]);
  await app.send('A.JPG', jpeg);
  expect(await app.photos()).toMatchObject([{ width: JPEG_WIDTH }]);
});

test('a picture past the pixel limit is kept, and never reaches a decoder', async () => {
  const app = await startTestCore();
  const opened = jest.spyOn(app.ports.pixels, 'open').mockRejectedValue(new Error('No memory.'));
  const claiming = async (height: number) => {
    const bytes = await noiseJpeg(48, 32);
    const frameHeader = bytes.indexOf(Buffer.of(0xff, 0xc0));
    bytes.writeUInt16BE(height, frameHeader + 5);
    bytes.writeUInt16BE(20_000, frameHeader + 7);
    return bytes;
  };
  await app.send('A.JPG', await claiming(10_001));
  const [photo] = await app.photos();
  await app.core.photos.retry([photo!.id]);
  expect(await app.photos()).toMatchObject([{ error: 'tooManyPixels', picturePath: null }]);
  expect([storedFiles(app).length, opened.mock.calls]).toEqual([1, []]);

  await app.send('B.JPG', await claiming(10_000));
  await app.idle();
  expect(opened).toHaveBeenCalled();
});

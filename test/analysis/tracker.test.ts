import type { AnalyzerPhoto } from '@/analysis/analyzer';
import type { Sighting } from '@/analysis/onnx/sighting';
import { createTracker } from '@/analysis/onnx/tracker';
import { WHOLE_PICTURE } from '@/rules/boxes';

const birdLike = (...appearance: number[]) =>
  ({ box: WHOLE_PICTURE, headBox: null, appearance: Float32Array.from(appearance) }) as Sighting;

test('a stranger in the last bird’s place is inspected afresh, so it takes none of its pose', async () => {
  const [first, stranger] = [birdLike(1, 0), birdLike(0, 1)];
  const handedOver: Sighting[][] = [];
  const track = createTracker({
    async search(_picture, _focusPoint, known) {
      handedOver.push(known);
      return [first];
    },
    inspect: async () => stranger,
    findAgain: null,
    newId: () => 'track',
  });
  const photo = { picture: { width: 30, height: 20 }, takenAt: 0, dated: true } as AnalyzerPhoto;
  await track(photo);
  await track(photo);
  expect(handedOver).toEqual([[], []]);
});

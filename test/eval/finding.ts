import { areaOf, contains, overlap } from '@/rules/boxes';
import { scoreOf } from '@/rules/score';

import { type AnalysedPhoto, analyseSets, keyOf } from './photoSets';
import { type Section, share } from './section';

const label = keyOf;
const hasBird = ({ main }: AnalysedPhoto) => main !== undefined;

export const boxes: Section = async (context) => {
  const cub = await analyseSets(context, 'cub');
  const headShares = cub
    .flatMap(({ main, box }) => (main?.headBox && box ? [areaOf(main.headBox) / areaOf(box)] : []))
    .sort((a, b) => a - b);
  return [
    share(
      'Box with IoU of 0.5 or more, cub',
      cub,
      ({ main, box }) => !!main && !!box && overlap(main.bbox, box) >= 0.5,
      { atLeast: 0.95, label },
    ),
    share(
      'Eye inside the head box, cub',
      cub.filter(({ eye }) => eye),
      ({ main, eye }) => !!main?.headBox && !!eye && contains(main.headBox, eye),
      { atLeast: 0.95, label },
    ),
    {
      name: "Head box as a share of the bird's box, median, cub",
      value: headShares[headShares.length >> 1] ?? NaN,
      count: headShares.length,
    },
    share(
      'Head called hidden though an eye is marked, cub',
      cub.filter(({ eye }) => eye),
      ({ main }) => main?.headHidden ?? false,
    ),
    share('Exactly one bird, cub', cub, ({ findings }) => findings.length === 1, { label }),
  ];
};

export const frames: Section = async (context) => {
  const europe = await analyseSets(context, 'frames-europe');
  const marked = (await analyseSets(context, 'frames-rated')).flatMap((photo) =>
    (photo.boxes ?? []).map((box) => ({ ...photo, box })),
  );
  return [
    share('Bird found, frames-europe', europe, hasBird, { atLeast: 0.9, label }),
    share(
      'Marked birds found with IoU of 0.5 or more, frames-rated',
      marked,
      ({ findings, box }) => findings.some(({ bbox }) => overlap(bbox, box) >= 0.5),
      { label },
    ),
  ];
};

export const falseAlarms: Section = async (context) => {
  const photos = await analyseSets(context, 'no-bird');
  const isScored = ({ findings }: AnalysedPhoto) => findings.some((bird) => scoreOf(bird) !== null);
  return [
    share('Scored, no-bird', photos, isScored, { atMost: 0.03, label }),
    share('Nothing found, no-bird', photos, (photo) => !hasBird(photo), { label }),
  ];
};

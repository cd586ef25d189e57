import { contours } from 'd3-contour';
import { curveBasisClosed, line } from 'd3-shape';
import { useId, useMemo } from 'react';
import Svg, { ClipPath, Defs, G, Path } from 'react-native-svg';

import { useFocusMap } from '@/hooks/useViewerData';
import { WHOLE_PICTURE } from '@/rules/boxes';
import { FAIR_FROM, litCells, ON_BIRD_FROM, SHARP_FROM } from '@/rules/xray';
import type { Placement } from '@/rules/zoom';
import { focusColors } from '@/theme';
import type { FocusMap } from '@/types/detection';

import { Layer } from './Layer';

const SHADE = 0.6;
/** Faint, so that feathers can be judged through it. Lines tell the bands apart. */
const TINT = 0.11;
/** As a share of the map's width. */
const LINE = 0.006;
const STRETCHED = { width: '100%', height: '100%', preserveAspectRatio: 'none' };

const smoothRing = line<number[]>().curve(curveBasisClosed);

/** An SVG path round the cells that reach `from`, in units of one cell. */
function outline({ columns, rows }: FocusMap, values: number[], from: number): string {
  const { coordinates } = contours()
    .size([columns, rows])
    .contour(values, from - 0.5);
  return coordinates.flatMap((rings) => rings.map((ring) => smoothRing(ring))).join('');
}

function shapesOf(map: FocusMap) {
  const bands = [
    { name: 'fair', path: outline(map, map.focus, FAIR_FROM) },
    { name: 'sharp', path: outline(map, map.focus, SHARP_FROM) },
  ] as const;
  return {
    lit: outline(map, litCells(map), ON_BIRD_FROM),
    bands: bands.filter((band) => band.path),
  };
}

/** The bird and whatever else is in focus stay lit. All of that is soft, until a band covers it. */
function XRay({ map, placement }: { map: FocusMap; placement: Placement }) {
  const id = useId();
  const { lit, bands } = useMemo(() => shapesOf(map), [map]);
  const { box, columns, rows } = map;
  const [across, down] = [columns / box.w, rows / box.h];
  const corner = `${-box.x * across} ${-box.y * down}`;
  const edge = { d: lit, fill: 'none', strokeWidth: LINE * columns };

  return (
    <>
      <Layer placement={placement} region={WHOLE_PICTURE}>
        <Svg {...STRETCHED} viewBox={`${corner} ${across} ${down}`}>
          <Path
            d={`M${corner}h${across}v${down}h${-across}Z${lit}`}
            fill="black"
            fillOpacity={SHADE}
            fillRule="evenodd"
          />
        </Svg>
      </Layer>
      <Layer testID="stage.xray" placement={placement} region={box}>
        <Svg {...STRETCHED} viewBox={`0 0 ${columns} ${rows}`}>
          <Defs>
            {[{ name: 'lit', path: lit }, ...bands].map(({ name, path }) => (
              <ClipPath key={name} id={name + id}>
                <Path d={path} clipRule="evenodd" />
              </ClipPath>
            ))}
          </Defs>
          <G opacity={TINT} clipPath={`url(#lit${id})`} fillRule="evenodd">
            <Path d={lit} fill={focusColors.soft} />
            {bands.map(({ name, path }) => (
              <Path key={name} d={path} fill={focusColors[name]} />
            ))}
          </G>
          <G
            opacity={0.8}
            clipPath={`url(#lit${id})`}
            fill="none"
            strokeWidth={edge.strokeWidth / 2}
          >
            {bands.map(({ name, path }) => (
              <Path key={name} d={path} stroke={focusColors[name === 'fair' ? 'soft' : name]} />
            ))}
          </G>
          <Path {...edge} stroke={focusColors.soft} strokeWidth={0.8 * edge.strokeWidth} />
          {bands.map(({ name }) => (
            <Path key={name} {...edge} stroke={focusColors[name]} clipPath={`url(#${name}${id})`} />
          ))}
        </Svg>
      </Layer>
    </>
  );
}

export function XRayLayer({ birdId, placement }: { birdId: string; placement: Placement }) {
  const map = useFocusMap(birdId);
  return map && <XRay map={map} placement={placement} />;
}

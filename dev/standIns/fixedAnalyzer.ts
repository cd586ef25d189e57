import type { Analyzer, AnalyzerPhoto } from '@/analysis/analyzer';
import type { Finding, FocusMap } from '@/types/detection';
import type { Box } from '@/types/geometry';
import { ANY_BIRD_ID } from '@/types/taxon';

/** The birds in a frame (none for an empty one), or the error that its analysis ends in. */
export type Script = Partial<Finding>[] | Error;

export type FixedAnalyzer = {
  /** For `CorePorts.wrapAnalyzer`: the real analyzer answers while this one is off. */
  wrap(real: Analyzer): Analyzer;
  setEnabled(enabled: boolean): void;
  enabled(): boolean;
  /** What is found in the photo that was sent under this file name. */
  script(name: string, script: Script): void;
  /** What is found in every other photo. */
  setDefault(script: Script): void;
  /** Real milliseconds that each frame takes. */
  setDelay(ms: number): void;
  /** No analysis ends until `release`. */
  hold(): void;
  release(): void;
  /** Every photo that it was asked about, in order. */
  seen: Omit<AnalyzerPhoto, 'picture'>[];
};

const MAP_SIDE = 16;

function ovalFocusMap(box: Box, sharpness: number): FocusMap {
  const fromMiddle = (index: number) => (2 * (index + 0.5)) / MAP_SIDE - 1;
  const onBird = Array.from(
    { length: MAP_SIDE ** 2 },
    (_, cell) =>
      Math.hypot(fromMiddle(cell % MAP_SIDE), fromMiddle(Math.floor(cell / MAP_SIDE))) < 0.9,
  );
  return {
    box,
    columns: MAP_SIDE,
    rows: MAP_SIDE,
    focus: onBird.map((on) => (on ? Math.round(100 * sharpness) : -1)),
    mask: onBird.map((on) => (on ? 100 : 0)),
  };
}

/** A perched bird in plain view with no catchlight, so its score is 100 × its sharpness. */
export function fixedFinding(given: Partial<Finding> = {}): Finding {
  const { taxonId = ANY_BIRD_ID, confidence = 0.95, sharpness = 0.8 } = given;
  const { bbox = { x: 0.3, y: 0.25, w: 0.4, h: 0.5 } } = given;
  return {
    bbox,
    headBox: { x: bbox.x + bbox.w * 0.6, y: bbox.y, w: bbox.w * 0.3, h: bbox.h * 0.3 },
    taxonId,
    confidence,
    candidates: taxonId === ANY_BIRD_ID ? [] : [{ taxonId, confidence }],
    inFlight: false,
    sharpness,
    headHidden: false,
    occluded: false,
    catchlight: false,
    separation: 0.7,
    focusMap: ovalFocusMap(bbox, sharpness),
    trackId: null,
    ...given,
  };
}

export function createFixedAnalyzer(initiallyOn = false, changed = () => {}): FixedAnalyzer {
  const scripts = new Map<string, Script>();
  const seen: FixedAnalyzer['seen'] = [];
  let enabled = initiallyOn;
  let fallback: Script = [{}];
  let delayMs = 0;
  let held: (() => void)[] | null = null;

  async function analyze({ picture: _picture, ...photo }: AnalyzerPhoto): Promise<Finding[]> {
    seen.push(photo);
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (held) await new Promise<void>((resolve) => held?.push(resolve));
    const script = scripts.get(photo.name) ?? fallback;
    if (!Array.isArray(script)) throw script;
    return script.map((given) => fixedFinding(given));
  }

  return {
    seen,
    wrap: (real) => ({
      ...real,
      analyze: (photo) => (enabled ? analyze(photo) : real.analyze(photo)),
      prepare: async () => (enabled ? undefined : real.prepare?.()),
    }),
    setEnabled(next) {
      enabled = next;
      changed();
    },
    enabled: () => enabled,
    script: (name, script) => void scripts.set(name, script),
    setDefault(script) {
      fallback = script;
    },
    setDelay(ms) {
      delayMs = ms;
    },
    hold() {
      held ??= [];
    },
    release() {
      held?.forEach((resume) => resume());
      held = null;
    },
  };
}

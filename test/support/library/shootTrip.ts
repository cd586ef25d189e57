import type { PhotoFindings } from '@/analysis/judge';
import type { NewPhoto } from '@/db/photos';
import { centreOf } from '@/rules/boxes';
import { scoreOf } from '@/rules/score';
import { neededShutter } from '@/rules/softCause';
import type { Position } from '@/types/geometry';
import type { AnalysisState, Mark } from '@/types/photo';
import type { Taxon } from '@/types/taxon';
import { HOUR, toWallClock } from '@/utils/time';

import { fixedFinding } from '../../../dev/standIns/fixedAnalyzer';
import type { Dice } from './dice';
import type { Scene } from './scenes';

export const TRIP_MS = 3 * HOUR;

const FRAME_GAP_MS = 50;
const SPEEDS = [250, 400, 500, 800, 1000, 1250, 1600, 2000, 2500, 3200, 4000];
const TOO_SMALL = { w: 0.1, h: 0.12 };

export type Subject = { taxon: Taxon; scene: Scene };

export type TripPlan = {
  tripId: string;
  startedAt: number;
  frames: number;
  /** The camera's file number before the trip. */
  firstNumber: number;
  subjects: Subject[];
  emptyScene: Scene;
  /** The share of frames, from the start, that the user has been through. */
  culled: number;
  pending: number;
  /** They are most of what a bird costs to store. */
  focusMaps: boolean;
};

/** A loop round a marsh in the Netherlands. */
export function positionAt(sinceStartMs: number): Position {
  const angle = (2 * Math.PI * sinceStartMs) / TRIP_MS;
  return { lat: 52.44 + 0.008 * Math.sin(angle), lon: 5.35 + 0.02 * Math.cos(angle) };
}

function markFor(score: number | null, dice: Dice): Mark {
  if (score === null || score < 55 || dice.chance(0.5)) return 'reject';
  if (score > 80 && dice.chance(0.4)) return 'pick';
  return dice.chance(0.2) ? 'flag' : 'none';
}

/** One press of the shutter. Slow speeds and missed focus tend to cost sharpness. */
function planBurst({ taxon, scene }: Subject, dice: Dice) {
  const inFlight = dice.chance(0.35);
  const shutterS = 1 / dice.oneOf(inFlight ? SPEEDS.slice(2) : SPEEDS.slice(0, -3));
  const stopsSlow = Math.max(0, Math.log2(shutterS / neededShutter(taxon, inFlight)));
  const missed = dice.chance(0.08);
  const head = scene.birds[0]?.headBox;
  return {
    inFlight,
    distant: dice.chance(0.05),
    confidence: dice.chance(0.85) ? 0.95 : 0.7,
    sharpness: 0.8 - 0.2 * stopsSlow - (missed ? 0.35 : 0) - 0.3 * dice.roll() ** 3,
    exposure: { shutterS, focusPoint: missed || !head ? { x: 0.95, y: 0.9 } : centreOf(head) },
  };
}

type Burst = ReturnType<typeof planBurst>;

function findBird(bird: Scene['birds'][number], taxonId: number, burst: Burst, dice: Dice) {
  return {
    ...bird,
    id: dice.uuid(),
    bbox: burst.distant ? { ...bird.bbox, ...TOO_SMALL } : bird.bbox,
    taxonId,
    confidence: burst.confidence,
    candidates: [{ taxonId, confidence: burst.confidence }],
    inFlight: burst.inFlight,
    sharpness: Math.max(0.02, burst.sharpness + 0.3 * (dice.roll() - 0.55)),
    headHidden: dice.chance(0.04),
    occluded: dice.chance(0.06),
    catchlight: dice.chance(0.4),
    separation: dice.roll(),
    trackId: null,
  };
}

/** A morning of bursts. Every subject gets its turn. */
export function shootTrip(plan: TripPlan, dice: Dice) {
  const { tripId, frames, subjects } = plan;
  const photos: NewPhoto[] = [];
  const findings: PhotoFindings[] = [];

  for (let turn = 0; photos.length < frames; turn += 1) {
    const subject = subjects[turn] ?? dice.oneOf(subjects);
    const companion = dice.chance(0.3) ? dice.oneOf(subjects) : subject;
    const burst = planBurst(subject, dice);
    const sinceStartMs = Math.round(((photos.length + 1) / (frames + 1)) * TRIP_MS);
    const fairShare = (frames - photos.length) / Math.max(1, subjects.length - turn);
    const length = Math.max(1, Math.min(1 + dice.below(20), Math.floor(fairShare)));

    for (let shot = 0; shot < length; shot += 1) {
      const id = dice.uuid();
      const takenAt = plan.startedAt + sinceStartMs + shot * FRAME_GAP_MS;
      let analysisState: AnalysisState = shot > 0 && photos.length % 250 === 27 ? 'failed' : 'done';
      if (photos.length >= frames - plan.pending) analysisState = 'pending';
      const scene = shot > 0 && dice.chance(0.03) ? plan.emptyScene : subject.scene;

      const birds = (analysisState === 'done' ? scene.birds : []).map((bird, index) =>
        findBird(bird, (index === 0 ? subject : companion).taxon.id, burst, dice),
      );
      findings.push({
        photo: { id, ...burst.exposure },
        birds: birds.map((bird) => ({
          ...bird,
          focusMap: plan.focusMaps ? fixedFinding(bird).focusMap : null,
        })),
      });

      const stem = `IMG_${String(((plan.firstNumber + photos.length) % 9999) + 1).padStart(4, '0')}`;
      const seen = photos.length < plan.culled * frames && analysisState === 'done';
      photos.push({
        id,
        tripId,
        source: 'ftp',
        name: `${stem}.JPG`,
        stem,
        filePath: scene.picturePath,
        format: 'jpeg',
        takenAt,
        utcOffsetMin: 0,
        cameraTime: toWallClock(takenAt, 0),
        arrivedAt: takenAt,
        ...positionAt(sinceStartMs),
        cameraModel: 'Canon EOS R5',
        cameraSerial: '012345678901',
        ...burst.exposure,
        focalMm: 500,
        iso: 800,
        analysisState,
        error: analysisState === 'failed' ? 'analysisFailed' : null,
        mark: seen ? markFor(birds[0] ? scoreOf(birds[0]) : null, dice) : 'none',
        picturePath: scene.picturePath,
        thumbPath: scene.thumbPath,
        width: scene.width,
        height: scene.height,
      });
    }
  }
  return { photos, findings };
}

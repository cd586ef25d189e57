import type { AnalyzerPhoto } from '@/analysis/analyzer';

import type { BackOff, Naming } from './backOff';
import type { SpeciesNamer, SpeciesPrior } from './speciesNamer';
import type { Followed } from './tracker';

type Evidence = { looks: Float32Array[]; naming: Naming; placed: boolean };

export type TrackNames = (
  photo: AnalyzerPhoto,
  birds: Followed[],
) => Promise<(Followed & { naming: Naming })[]>;

/** Names each bird of a frame from all that has been seen of it in its burst. */
export function createTrackNames(
  namer: SpeciesNamer,
  backOff: BackOff,
  prior: SpeciesPrior | null,
): TrackNames {
  let tracks = new Map<string | null, Evidence>();

  async function gather(photo: AnalyzerPhoto, { sighting, trackId }: Followed): Promise<Evidence> {
    const soFar = tracks.get(trackId);
    const confidence = soFar?.naming.candidates[0]?.confidence ?? 0;
    const placed = photo.position !== null;
    const isSettled =
      soFar?.placed === placed && !namer.wantsAnotherLook(soFar.looks.length, confidence);
    if (isSettled) return soFar;
    const looks = [...(soFar?.looks ?? []), await namer.look(photo.picture, sighting)];
    const { position, dated, takenAt } = photo;
    const expected = prior && position && (await prior(position, dated ? takenAt : null));
    return { looks, placed, naming: backOff(await namer.rank(looks, expected), sighting.birdness) };
  }

  return async (photo, birds) => {
    const living = new Map<string | null, Evidence>();
    const named = [];
    for (const bird of birds) {
      const evidence = await gather(photo, bird);
      if (bird.trackId !== null) living.set(bird.trackId, evidence);
      named.push({ ...bird, naming: evidence.naming });
    }
    tracks = living;
    return named;
  };
}

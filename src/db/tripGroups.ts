import { sql } from 'drizzle-orm';

import type { SightingKey } from '@/types/firsts';
import type { BirdlessGroup, GroupBirds, TripSpecies } from '@/types/journal';
import type { TaxonName } from '@/types/taxon';

import type { Db } from './database';
import { frameOfBird } from './frames';
import { jsonFlag, jsonObject, readJson } from './jsonRows';
import { birdlessKind } from './photoFilter';
import { sightings } from './schema/sightings';
import { taxa } from './schema/taxa';
import { taxonNameColumns } from './taxa';

const LIKELY_NAMES = 5;

type TaxonGroup = Omit<TripSpecies, 'first'>;

const taxonGroup = jsonObject<TaxonGroup>({
  taxon: jsonObject<TaxonName>(taxonNameColumns),
  frames: sightings.frames,
  marked: sql`culling.marked`,
  picks: sql`culling.picks`,
  firstUnmarkedId: sql`(
    select photoId from frames where taxonId = sightings.taxonId and mark = 'none'
    order by takenAt, stem, photoId limit 1)`,
  firstPhotoId: sightings.firstPhotoId,
  best: frameOfBird(sightings.bestDetectionId),
  bestScore: sightings.bestScore,
  counted: jsonFlag(sightings.counted),
  sure: jsonFlag(sightings.sure),
  confirmed: jsonFlag(sightings.confirmed),
  dismissed: jsonFlag(sightings.dismissed),
});

/** In the order in which the birds were met. */
export function listTaxonGroups(db: Db, tripId: string): Promise<TaxonGroup[]> {
  return readJson(
    db,
    sql`
    with frames as (
      select taxonId, photoId, mark, photos.takenAt, photos.stem
      from appearances cross join photos on photos.id = photoId
      where appearances.tripId = ${tripId}
    ), culling as (
      select taxonId, sum(mark <> 'none') as marked, sum(mark = 'pick') as picks
      from frames group by taxonId)
    select json_group_array(json(${taxonGroup}) order by firstAt, sightings.taxonId)
    from culling
    cross join sightings on sightings.tripId = ${tripId} and sightings.taxonId = culling.taxonId
    cross join taxa on taxa.id = sightings.taxonId`,
  );
}

export function listBirdlessGroups(db: Db, tripId: string): Promise<BirdlessGroup[]> {
  const group = jsonObject<BirdlessGroup>({
    kind: sql`kind`,
    frames: sql`frames`,
    thumbPath: sql`thumbPath`,
  });
  return readJson(
    db,
    sql`select json_group_array(${group}) from (
      select ${birdlessKind} as kind, count(*) as frames, min(thumbPath) as thumbPath
      from photos where tripId = ${tripId} and kind not null group by kind)`,
  );
}

/** Every bird of a group, with the names that are likeliest on average across them. */
export function findGroupBirds(db: Db, { tripId, taxonId }: SightingKey): Promise<GroupBirds> {
  const candidate = jsonObject<GroupBirds['candidates'][number]>({
    taxonId: taxa.id,
    confidence: sql`likely.confidence`,
    scientificName: taxa.scientificName,
    commonName: taxa.commonName,
  });
  const group = jsonObject<GroupBirds>({
    detectionIds: sql`json((select json_group_array(id) from birds))`,
    candidates: sql`json((
      select json_group_array(${candidate}) from likely cross join taxa on taxa.id = likely.taxonId))`,
  });
  return readJson(
    db,
    sql`
    with birds as (
      select detections.id, candidates from appearances
      cross join detections on detections.photoId = appearances.photoId
      where tripId = ${tripId} and appearances.taxonId = ${taxonId}
        and +detections.taxonId = ${taxonId}
    ), likely as (
      select value ->> 'taxonId' as taxonId,
        total(value ->> 'confidence') / (select count(*) from birds) as confidence
      from birds, json_each(birds.candidates)
      group by 1 order by 2 desc limit ${LIKELY_NAMES})
    select ${group}`,
  );
}

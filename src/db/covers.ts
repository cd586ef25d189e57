import { sql } from 'drizzle-orm';

import { coverDetectionId } from './lifeEntries';
import { tripCoverPhotoId } from './tripSummaries';

/** The photos that stand for a species or a trip, whether the user or the app chose them. */
export const coverPhotoIds = sql`
  select id from (
    select coverPhotoId as id from lifeEntries
    union select (select photoId from detections where id = ${coverDetectionId}) from lifeEntries
    union select ${tripCoverPhotoId} from trips where not isDemo)
  where id not null`;

import { z } from 'zod';

export const PLACE_NAME_LENGTH = 60;

export const placeSchema = z.object({
  /** Given to rename or move a saved place. */
  id: z.string().optional(),
  name: z.string().trim().min(1).max(PLACE_NAME_LENGTH),
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});

export type PlaceDraft = z.infer<typeof placeSchema>;

/** `zone` is an IANA name, such as `Europe/Oslo`. */
export type Place = Required<PlaceDraft> & { zone: string };

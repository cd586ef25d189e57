import { z } from 'zod';

export const BEAT_MARGIN = { min: 1, max: 30 } as const;
export const STANDBY_MINUTES = { min: 5, max: 240 } as const;

export const settingsSchema = z.object({
  announce: z.boolean().default(false),
  /** Speak through the phone's speaker when no earbuds are connected. */
  useSpeaker: z.boolean().default(false),
  beatMargin: z.int().min(BEAT_MARGIN.min).max(BEAT_MARGIN.max).default(5),
  locationOn: z.boolean().default(true),
  standby: z.boolean().default(true),
  standbyMin: z.int().min(STANDBY_MINUTES.min).max(STANDBY_MINUTES.max).default(30),
  wifiOnly: z.boolean().default(true),
  modelVersion: z.string().nullable().default(null),
  /** The user agreed to the model download and it has not finished, so a launch resumes it. */
  modelsWanted: z.boolean().default(false),
  onboarded: z.boolean().default(false),
  /** The saved place whose light Field shows; null means wherever the phone is. */
  lightPlaceId: z.string().nullable().default(null),
});

export type Settings = z.infer<typeof settingsSchema>;

import type { BirdFrame } from './frame';
import type { Position } from './geometry';
import type { Trip } from './trip';

/** Where a taxon's best photo with a position was taken. */
export type SightingPlace = Position & { taxonId: number; photoId: string };

export const CARD_FIRSTS = ['lifer', 'possibleLifer', 'firstPhoto', 'yearFirst'] as const;
export type CardFirst = (typeof CARD_FIRSTS)[number];

export type PhotoCredit = { author: string; licence: string };

/** A photo that is not the user's own carries its credit onto the card. */
export type CardPhoto = BirdFrame & { credit?: PhotoCredit };

export type TripCard = {
  trip: Trip;
  photos: number;
  /** Sure or confirmed species, and the other ones. */
  species: number;
  leftOut: number;
  /** From the highest kind down, without kinds that have no names. */
  firsts: { kind: CardFirst; names: string[] }[];
  /** The best sure or confirmed photo of each species, best first. */
  choices: CardPhoto[];
};

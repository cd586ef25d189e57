import type { Position } from './geometry';

export type TrackPoint = Position & { t: number; accuracyM: number };

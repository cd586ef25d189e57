import { StyleSheet } from 'react-native';

/** For what floats over the picture: touches pass through `all` of it, or through just its `box`. */
export const passThrough = StyleSheet.create({
  all: { pointerEvents: 'none' },
  box: { pointerEvents: 'box-none' },
});

/** How far a finger may slip and still have tapped. */
export const TAP_SLOP = 12;

/** How long a single tap waits for a second. */
export const DOUBLE_TAP_MS = 220;

/** A released drag runs on for as far as this many seconds would take it. */
export const COAST_S = 0.12;

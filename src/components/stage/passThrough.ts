import { StyleSheet } from 'react-native';

/** For what floats over the picture: touches pass through `all` of it, or through just its `box`. */
export const passThrough = StyleSheet.create({
  all: { pointerEvents: 'none' },
  box: { pointerEvents: 'box-none' },
});

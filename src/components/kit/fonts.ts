/** Each weight is a family of its own, since Android picks no weight among loaded fonts. */
export const fonts = {
  'Inter-Regular': require('../../../assets/fonts/Inter_400Regular.ttf'),
  'Inter-Italic': require('../../../assets/fonts/Inter_400Regular_Italic.ttf'),
  'Inter-SemiBold': require('../../../assets/fonts/Inter_600SemiBold.ttf'),
  'Inter-Bold': require('../../../assets/fonts/Inter_700Bold.ttf'),
  'Inter-ExtraBold': require('../../../assets/fonts/Inter_800ExtraBold.ttf'),
};

export type FontName = keyof typeof fonts;

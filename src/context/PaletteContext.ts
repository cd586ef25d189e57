import { useColorScheme } from 'react-native';

import { mapColors, palettes, type Palette, type PaletteName } from '@/theme';

import { requiredContext } from './requiredContext';

export const [PaletteContext, usePaletteName] = requiredContext<PaletteName>('Palette');

/** The colours in force here, for what takes no class name. */
export function useColors(): Palette {
  return palettes[usePaletteName()];
}

export function useMapColors() {
  return mapColors[usePaletteName() === 'day' ? 'day' : 'dawn'];
}

export function useSystemPalette(): 'day' | 'dawn' {
  return useColorScheme() === 'dark' ? 'dawn' : 'day';
}

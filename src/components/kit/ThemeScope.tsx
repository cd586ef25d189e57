import { vars } from 'nativewind';
import { useMemo } from 'react';
import { View, type ViewProps } from 'react-native';

import { PaletteContext } from '@/context/PaletteContext';
import { palettes, roleToken, type PaletteName } from '@/theme';

type Props = ViewProps & { palette: PaletteName };

/** A view in which role classes and `useColors` take the given palette. */
export function ThemeScope({ palette, style, ...view }: Props) {
  const variables = useMemo(() => {
    const roles = Object.entries(palettes[palette]);
    return vars(Object.fromEntries(roles.map(([role, hex]) => [`--${roleToken(role)}`, hex])));
  }, [palette]);

  return (
    <PaletteContext value={palette}>
      <View {...view} style={style ? [variables, style] : variables} />
    </PaletteContext>
  );
}

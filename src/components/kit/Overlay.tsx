import { NavigationContext, NavigationRouteContext, useIsFocused } from '@react-navigation/native';
import { useContext, useId, useLayoutEffect, type ReactNode } from 'react';
import { Pressable, StyleSheet, type View } from 'react-native';

import { usePaletteName, useSystemPalette } from '@/context/PaletteContext';

import { Appear } from './motion';
import { useSetLayer } from './OverlayHost';
import { ThemeScope } from './ThemeScope';

type Props = { onClose(): void; className: string; children: ReactNode };

/** Takes keyboard focus off the covered screen. A field with autoFocus then takes it in turn. */
function takeFocus(backdrop: View | null) {
  backdrop?.focus();
}

function Layer({ onClose, className, children }: Props) {
  const id = useId();
  const setLayer = useSetLayer();
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const system = useSystemPalette();
  const palette = usePaletteName() === 'viewer' ? 'viewer' : system;

  // A layout effect, so that a text field in the layer never lags behind its state.
  useLayoutEffect(() => {
    const view = (
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <ThemeScope palette={palette} className={className} onAccessibilityEscape={onClose}>
            <Appear style={StyleSheet.absoluteFill}>
              <Pressable
                ref={takeFocus}
                testID="overlay.backdrop"
                accessible={false}
                tabIndex={-1}
                onPress={() => onClose()}
                className="flex-1 bg-scrim web:cursor-default web:outline-none"
              />
            </Appear>
            {children}
          </ThemeScope>
        </NavigationRouteContext>
      </NavigationContext>
    );
    setLayer(id, { view, onClose });
  });

  useLayoutEffect(() => () => setLayer(id, null), [id, setLayer]);

  return null;
}

/** Shows its children over the dimmed app, for as long as their screen is in front. */
export function Overlay(props: Props) {
  return useIsFocused() ? <Layer {...props} /> : null;
}

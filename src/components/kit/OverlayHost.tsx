import { createContext, useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { requiredContext } from '@/context/requiredContext';

type SetLayer = (id: string, layer: ReactNode) => void;

const [SetLayerContext, useSetLayer] = requiredContext<SetLayer>('OverlayHost');
export { useSetLayer };

/** Whether a sheet or dialog is open. */
export const CoveredContext = createContext(false);

/**
 * Draws sheets and dialogs over the app, inside its root view. A native Modal would cover toasts,
 * and iOS presents neither a second one nor a share sheet while the first is closing.
 */
export function OverlayHost({ children, above }: { children: ReactNode; above: ReactNode }) {
  const [layers, setLayers] = useState<ReadonlyMap<string, ReactNode>>(new Map());
  const covered = layers.size > 0;

  const setLayer = useCallback<SetLayer>((id, layer) => {
    setLayers((current) => {
      const next = new Map(current);
      if (layer === null) next.delete(id);
      else next.set(id, layer);
      return next;
    });
  }, []);

  return (
    <SetLayerContext value={setLayer}>
      <CoveredContext value={covered}>
        <View className="flex-1 overflow-hidden">
          <View collapsable={false} aria-hidden={covered} inert={covered} className="flex-1">
            {children}
          </View>
          {[...layers].map(([id, layer], index) => {
            const buried = index < layers.size - 1;
            return (
              <View
                key={id}
                collapsable={false}
                aria-hidden={buried}
                inert={buried}
                className="absolute inset-0"
              >
                {layer}
              </View>
            );
          })}
          {above}
        </View>
      </CoveredContext>
    </SetLayerContext>
  );
}

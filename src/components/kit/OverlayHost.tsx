import {
  createContext,
  useCallback,
  useEffect,
  useEffectEvent,
  useState,
  type ReactNode,
} from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useDevice } from '@/context/DeviceContext';
import { requiredContext } from '@/context/requiredContext';

import { APPEAR_MS, LeavingContext } from './motion';
import { passThrough } from './touch';

type Content = { view: ReactNode; onClose(): void };
type Layer = Content & { id: string; leaving: boolean };
type SetLayer = (id: string, content: Content | null) => void;

const [SetLayerContext, useSetLayer] = requiredContext<SetLayer>('OverlayHost');
export { useSetLayer };

/** Whether a sheet or dialog is open. */
export const CoveredContext = createContext(false);

/** Android's Back and a keyboard's Escape close the layer on top. */
function useBackToClose(top: Layer | undefined): void {
  const device = useDevice();
  const covered = !!top;
  const close = useEffectEvent(() => top?.onClose());

  useEffect(() => {
    if (covered) return device.onKey?.((key) => key === 'Escape' && close());
  }, [device, covered]);

  useEffect(() => {
    if (!covered || Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => back.remove();
  }, [covered]);
}

function LayerView({ layer, onTop, onGone }: { layer: Layer; onTop: boolean; onGone(): void }) {
  const { view, leaving } = layer;
  const finish = useEffectEvent(onGone);

  useEffect(() => {
    if (!leaving) return;
    const timer = setTimeout(() => finish(), APPEAR_MS);
    return () => clearTimeout(timer);
  }, [leaving]);

  return (
    <View
      collapsable={false}
      aria-hidden={!onTop}
      inert={!onTop}
      className="absolute inset-0"
      style={leaving && passThrough.all}
    >
      <LeavingContext value={leaving}>{view}</LeavingContext>
    </View>
  );
}

/**
 * Draws sheets and dialogs over the app, inside its root view. A native Modal would cover toasts,
 * and iOS presents neither a second one nor a share sheet while the first is closing.
 */
export function OverlayHost({ children, above }: { children: ReactNode; above: ReactNode }) {
  const [layers, setLayers] = useState<Layer[]>([]);
  const still = useReducedMotion();
  const top = layers.findLast((layer) => !layer.leaving);
  useBackToClose(top);

  const remove = useCallback(
    (id: string) => setLayers((all) => all.filter((layer) => layer.id !== id)),
    [],
  );

  const setLayer = useCallback<SetLayer>(
    (id, content) => {
      if (!content && still) return remove(id);
      setLayers((all) => {
        if (content && all.every((layer) => layer.id !== id))
          return [...all, { ...content, id, leaving: false }];
        return all.map((layer) =>
          layer.id === id ? { ...layer, ...content, leaving: !content } : layer,
        );
      });
    },
    [remove, still],
  );

  return (
    <SetLayerContext value={setLayer}>
      <CoveredContext value={!!top}>
        <View className="flex-1 overflow-hidden">
          <View collapsable={false} aria-hidden={!!top} inert={!!top} className="flex-1">
            {children}
          </View>
          {layers.map((layer) => (
            <LayerView
              key={layer.id}
              layer={layer}
              onTop={layer === top}
              onGone={() => remove(layer.id)}
            />
          ))}
          {above}
        </View>
      </CoveredContext>
    </SetLayerContext>
  );
}

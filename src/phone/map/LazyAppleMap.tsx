import { useQuery } from '@tanstack/react-query';

import { Loaded } from '@/components/kit/LoadState';
import type { NativeMapProps } from '@/ports/map';

import { unpackTiles } from './unpackTiles';

/** Loads react-native-maps only when a map is shown: importing it throws where it is not linked. */
export function LazyAppleMap({ tiles, ...props }: NativeMapProps) {
  const parts = useQuery({
    queryKey: ['appleMap', tiles.version],
    queryFn: () => Promise.all([import('./AppleMap'), unpackTiles(tiles)]),
    staleTime: Infinity,
  });
  return (
    <Loaded query={parts}>
      {([{ AppleMap }, tileFolder]) => (
        <AppleMap {...props} tileFolder={tileFolder} tileZoom={tiles.maxZoom} />
      )}
    </Loaded>
  );
}

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { Component } from 'react';
import { Text, View, type ViewProps } from 'react-native';

import { ThemeScope } from '@/components/kit/ThemeScope';
import type { MapCamera, NativeMapProps } from '@/ports/map';

import { installPhone } from '../doubles/phone';

const CLEY = { lat: 52.96, lon: 1.05 };
const AT_CLEY = { latitude: 52.96, longitude: 1.05 };
const animateToRegion = jest.fn();

class MapView extends Component<ViewProps> {
  animateToRegion = animateToRegion;
  override render = () => <View {...this.props} testID="MapView" />;
}

jest.doMock('react-native-maps', () => ({
  __esModule: true,
  default: MapView,
  Marker: (props: ViewProps) => <View {...props} testID="Marker" />,
  Polyline: (props: ViewProps) => <View {...props} testID="Polyline" />,
  UrlTile: (props: ViewProps) => <View {...props} testID="UrlTile" />,
}));

test('the map draws the bundled tiles offline, and follows and reports the camera', async () => {
  const phone = installPhone('ios');
  const { LazyAppleMap } = await import('@/phone/map/LazyAppleMap');
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const onCameraChange = jest.fn<void, [MapCamera]>();
  const props: Omit<NativeMapProps, 'camera'> = {
    tiles: { version: '1', maxZoom: 2, base64: (z, x, y) => btoa(`tile ${z} ${x} ${y}`) },
    route: [[CLEY, CLEY]],
    routeColor: 'red',
    pins: [{ ...CLEY, id: 'bittern', view: <Text>Bittern</Text> }],
    onCameraChange,
    onPress: jest.fn(),
  };
  const mapAt = (camera: MapCamera) => (
    <QueryClientProvider client={client}>
      <ThemeScope palette="day">
        <LazyAppleMap {...props} camera={camera} />
      </ThemeScope>
    </QueryClientProvider>
  );
  const layOut = (layout: object) => ['layout', { nativeEvent: { layout } }] as const;
  const propsOf = (testID: string) => screen.getByTestId(testID).props;

  render(mapAt({ ...CLEY, zoom: 3 }));
  fireEvent(
    await screen.findByTestId('map.native', {}, { timeout: 20_000 }),
    ...layOut({ width: 512 }),
  );
  fireEvent(screen.getByText('Bittern'), ...layOut({ height: 40 }));

  expect(propsOf('UrlTile')).toMatchObject({ offlineMode: true, maximumNativeZ: 2 });
  const tile = phone.pathOf(`${propsOf('UrlTile').tileCachePath}/2/3/1`);
  expect(readFileSync(tile, 'utf8')).toBe('tile 2 3 1');
  expect(propsOf('MapView').initialRegion).toMatchObject({ ...AT_CLEY, longitudeDelta: 90 });
  expect(propsOf('Polyline').coordinates).toEqual([AT_CLEY, AT_CLEY]);
  expect(propsOf('Marker').centerOffset).toEqual({ x: 0, y: -20 });

  for (const action of ['marker-press', undefined]) {
    propsOf('MapView').onPress({ nativeEvent: { action, coordinate: AT_CLEY } });
  }
  expect(jest.mocked(props.onPress!).mock.calls).toEqual([[CLEY]]);

  propsOf('MapView').onRegionChangeComplete({ ...AT_CLEY, longitudeDelta: 45 });
  expect(onCameraChange.mock.calls).toEqual([[{ ...CLEY, zoom: 4 }]]);
  screen.rerender(mapAt(onCameraChange.mock.lastCall![0]));
  screen.rerender(mapAt({ ...CLEY, zoom: 0 }));
  expect(animateToRegion.mock.calls).toMatchObject([[{ longitudeDelta: 360 }]]);
});

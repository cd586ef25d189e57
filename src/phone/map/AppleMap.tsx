import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Marker, Polyline, UrlTile } from 'react-native-maps';

import type { MapCamera, MapPin, NativeMapProps } from '@/ports/map';

import { toCamera, toLatLng, toPosition, toRegion } from './region';

type Props = Omit<NativeMapProps, 'tiles'> & { tileFolder: string; tileZoom: number };

/** By then one pixel of a tile fills a whole one. */
const MOST_ENLARGEMENTS = 8;

function Pin({ pin }: { pin: MapPin }) {
  const [height, setHeight] = useState(0);
  return (
    <Marker
      coordinate={toLatLng(pin)}
      centerOffset={{ x: 0, y: -height / 2 }}
      onPress={() => pin.onPress?.()}
      accessibilityLabel={pin.label}
      stopPropagation
    >
      <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>{pin.view}</View>
    </Marker>
  );
}

function SizedMap({ width, camera, tileFolder, tileZoom, ...props }: Props & { width: number }) {
  const map = useRef<MapView>(null);
  const shown = useRef(camera);

  const moveTo = useEffectEvent((next: MapCamera) => {
    if (next !== shown.current) map.current?.animateToRegion(toRegion(next, width));
  });
  useEffect(() => moveTo(camera), [camera]);

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={toRegion(camera, width)}
      onRegionChangeComplete={(region) => {
        shown.current = toCamera(region, width);
        props.onCameraChange(shown.current);
      }}
      onPress={({ nativeEvent: { action, coordinate } }) => {
        if (action !== 'marker-press') props.onPress?.(toPosition(coordinate));
      }}
      scrollEnabled={!props.still}
      zoomEnabled={!props.still}
      // The tiles are light, and so must the ground be where they run out.
      userInterfaceStyle="light"
      rotateEnabled={false}
      pitchEnabled={false}
    >
      {/* First, so that the route is drawn over it. Offline it reads only its cache folder. */}
      <UrlTile
        offlineMode
        shouldReplaceMapContent
        tileCachePath={tileFolder}
        urlTemplate={`${tileFolder}/{z}/{x}/{y}`}
        maximumNativeZ={tileZoom}
        maximumZ={tileZoom + MOST_ENLARGEMENTS}
      />
      {props.route.map((line, index) => (
        <Polyline
          key={index}
          coordinates={line.map(toLatLng)}
          strokeColor={props.routeColor}
          strokeWidth={4}
        />
      ))}
      {props.pins.map((pin) => (
        <Pin key={pin.id} pin={pin} />
      ))}
    </MapView>
  );
}

/** Fills its parent. A zoom level means a span of the globe only once the width is known. */
export function AppleMap(props: Props) {
  const [width, setWidth] = useState(0);
  return (
    <View
      testID="map.native"
      className="flex-1"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && <SizedMap {...props} width={width} />}
    </View>
  );
}

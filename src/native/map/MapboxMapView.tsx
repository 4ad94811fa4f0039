import { Camera, Images, MapView } from '@rnmapbox/maps';
import { toGeoJsonPosition, type LatLon } from '@spanwise/core';
import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { StyleSheet, type ImageRequireSource } from 'react-native';
import destinationIcon from '../../shared/assets/map/destination.png';
import heightSignIcon from '../../shared/assets/map/height-sign.png';
import puckIcon from '../../shared/assets/map/puck.png';
import routeArrowIcon from '../../shared/assets/map/route-arrow.png';
import { CAMERA_ANIMATION_MS, PUCK_BOTTOM_LAYER_ID } from '../../shared/map/puckSource';
import type {
  MapIconName,
  MapPress,
  MapViewHandle,
  MapViewProps,
  PuckPosition,
} from '../../shared/services/map';
import { systemClock } from '../../shared/services/systemClock';
import { createCameraListener } from './cameraListener';
import { toCameraStop } from './cameraStop';
import { MapboxPuck } from './MapboxPuck';
import { MapboxSource } from './MapboxSource';
import { STYLE_URLS } from './mapboxStyles';

const ICONS: Record<MapIconName, ImageRequireSource> = {
  puck: puckIcon,
  'route-arrow': routeArrowIcon,
  destination: destinationIcon,
  'height-sign': heightSignIcon,
};
const ORNAMENT_MARGIN = 8;
const LOGO_WIDTH = 88;

export function MapboxMapView({ ref, ...props }: MapViewProps) {
  const { accessibilityLabel, appearance, sources, camera, attributionBottomInset = 0 } = props;
  const cameraRef = useRef<Camera>(null);
  const [puck, setPuck] = useState<MapViewHandle | null>(null);
  const puckPosition = useRef<PuckPosition>(null);
  const [initialStop] = useState(() => toCameraStop(camera, null));

  // The memoized sources need callbacks whose identity never changes.
  const latestProps = useRef(props);
  useLayoutEffect(() => {
    latestProps.current = props;
  });

  const moveCamera = useCallback(() => {
    const stop = toCameraStop(latestProps.current.camera, puckPosition.current);
    if (stop) {
      cameraRef.current?.setCamera(stop);
    }
  }, []);
  // `MapView` mounts the puck and the camera after its first layout, so earlier moves apply then.
  useEffect(moveCamera, [camera, puck, moveCamera]);
  useEffect(() => {
    if (puckPosition.current) {
      puck?.movePuck(puckPosition.current);
    }
  }, [puck]);

  useImperativeHandle(
    ref,
    () => ({
      movePuck(position) {
        puckPosition.current = position;
        puck?.movePuck(position);
        if (latestProps.current.camera.mode === 'follow') {
          moveCamera();
        }
      },
    }),
    [puck, moveCamera],
  );

  const handlePress = useCallback((press: MapPress) => latestProps.current.onPress?.(press), []);
  const handleClusterPress = useCallback((center: LatLon, zoomLevel: number) => {
    cameraRef.current?.setCamera({
      centerCoordinate: toGeoJsonPosition(center),
      zoomLevel,
      animationDuration: CAMERA_ANIMATION_MS,
    });
    latestProps.current.onPan?.();
  }, []);

  const [cameraListener] = useState(() =>
    createCameraListener(() => latestProps.current, systemClock),
  );
  useEffect(() => cameraListener.stopListening, [cameraListener]);

  const ornamentBottom = attributionBottomInset + ORNAMENT_MARGIN;
  const sourceElements = sources.map((source, index) => (
    <MapboxSource
      key={source.id}
      source={source}
      belowLayerId={sources[index + 1]?.layers[0].id ?? PUCK_BOTTOM_LAYER_ID}
      onPress={handlePress}
      onClusterPress={handleClusterPress}
    />
  ));

  return (
    <MapView
      style={StyleSheet.absoluteFill}
      accessibilityLabel={accessibilityLabel}
      styleURL={STYLE_URLS[appearance]}
      projection="mercator"
      scaleBarEnabled={false}
      logoPosition={{ left: ORNAMENT_MARGIN, bottom: ornamentBottom }}
      attributionPosition={{ left: ORNAMENT_MARGIN + LOGO_WIDTH, bottom: ornamentBottom }}
      onPress={({ geometry }) => {
        const [lon, lat] = geometry.coordinates;
        handlePress({ point: { lat, lon }, feature: null });
      }}
      onCameraChanged={cameraListener.handleCameraChange}
      onMapIdle={cameraListener.handleIdle}
    >
      <Camera ref={cameraRef} defaultSettings={initialStop} maxZoomLevel={19} />
      <Images images={ICONS} />
      {/* Top to bottom, so that each belowLayerId already exists when a layer is added. */}
      <MapboxPuck ref={setPuck} />
      {sourceElements.reverse()}
    </MapView>
  );
}

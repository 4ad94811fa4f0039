import { decodePolyline, type Route } from '@spanwise/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { radii } from '../../../shared/constants/theme';
import {
  AppMap,
  createEndpointSource,
  createFitCamera,
  createRouteSource,
  createTripStructureSource,
  getWarnedMarkers,
  useDownloadedOverlays,
} from '../../../shared/map';

const HEIGHT_FRACTION = 0.24;

export function RoutePreview({ route }: { route: Route }) {
  const { t } = useTranslation('routeDetail');
  const { height: screenHeight } = useSafeAreaFrame();
  const camera = useMemo(() => createFitCamera(decodePolyline(route.polyline)), [route.polyline]);
  const overlays = useDownloadedOverlays(route.id);
  const sources = useMemo(
    () => [
      overlays.roads,
      createRouteSource([route]),
      overlays.signs,
      createTripStructureSource(getWarnedMarkers(route)),
      createEndpointSource(route),
    ],
    [overlays, route],
  );
  return (
    <Frame style={{ height: screenHeight * HEIGHT_FRACTION }}>
      <AppMap accessibilityLabel={t('map')} sources={sources} camera={camera} />
    </Frame>
  );
}

/** Ignores touches, so that a drag on it scrolls the page. */
const Frame = styled.View`
  min-height: 176px;
  overflow: hidden;
  border-radius: ${radii.card}px;
  pointer-events: none;
`;

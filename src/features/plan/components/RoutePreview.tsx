import { decodePolyline, type Route } from '@spanwise/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { radii } from '../../../shared/constants/theme';
import {
  AppMap,
  createEndpointSource,
  createFitCamera,
  createRouteSource,
  createTripStructureSource,
  getWarnedMarkers,
} from '../../../shared/map';

export function RoutePreview({ route }: { route: Route }) {
  const { t } = useTranslation('routeDetail');
  const camera = useMemo(() => createFitCamera(decodePolyline(route.polyline)), [route.polyline]);
  const sources = useMemo(
    () => [
      createRouteSource([route]),
      createTripStructureSource(getWarnedMarkers(route)),
      createEndpointSource(route),
    ],
    [route],
  );
  return (
    <Frame>
      <AppMap accessibilityLabel={t('map')} sources={sources} camera={camera} />
    </Frame>
  );
}

/** Ignores touches, so that a drag on it scrolls the page. */
const Frame = styled.View`
  aspect-ratio: 1.7;
  overflow: hidden;
  border-radius: ${radii.card}px;
  pointer-events: none;
`;

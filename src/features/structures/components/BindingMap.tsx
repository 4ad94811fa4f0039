import type { LatLon } from '@spanwise/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { radii } from '../../../shared/constants/theme';
import { AppMap } from '../../../shared/map';
import type { MapCamera } from '../../../shared/services/map';
import { createPinSource } from '../utils/pinSource';
import { createRoadSource, STRUCTURE_ZOOM, type PreviewRoad } from '../utils/roadSource';

const MAP_HEIGHT = 200;

interface BindingMapProps {
  point: LatLon;
  roads: readonly PreviewRoad[] | undefined;
}

/** It ignores touches, so that it cannot take the gestures of the scroll view around it. */
export function BindingMap({ point: { lat, lon }, roads }: BindingMapProps) {
  const { t } = useTranslation('structures');
  const camera = useMemo(
    (): MapCamera => ({ mode: 'center', center: { lat, lon }, zoom: STRUCTURE_ZOOM }),
    [lat, lon],
  );
  const sources = useMemo(
    () => [createRoadSource(roads), createPinSource({ lat, lon })],
    [roads, lat, lon],
  );
  return (
    <Frame>
      <AppMap accessibilityLabel={t('road.map')} sources={sources} camera={camera} />
    </Frame>
  );
}

const Frame = styled.View`
  height: ${MAP_HEIGHT}px;
  overflow: hidden;
  border-radius: ${radii.card}px;
  pointer-events: none;
`;

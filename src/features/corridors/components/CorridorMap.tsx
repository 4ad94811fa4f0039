import { decodePolyline } from '@spanwise/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { radii } from '../../../shared/constants/theme';
import {
  AppMap,
  createEndpointSource,
  createFitCamera,
  createRouteSource,
} from '../../../shared/map';

const WINDOW_HEIGHT_SHARE = 0.34;

export function CorridorMap({ polyline }: { polyline: string }) {
  const { t } = useTranslation('corridors');
  const { height } = useWindowDimensions();
  const mapProps = useMemo(() => {
    const points = decodePolyline(polyline);
    const endpoints = { origin: points[0], destination: points.at(-1) };
    return {
      sources: [createRouteSource([{ polyline }]), createEndpointSource(endpoints)],
      camera: createFitCamera(points),
    };
  }, [polyline]);
  return (
    <Frame style={{ height: height * WINDOW_HEIGHT_SHARE }}>
      <AppMap accessibilityLabel={t('map')} {...mapProps} />
    </Frame>
  );
}

const Frame = styled.View`
  overflow: hidden;
  border-radius: ${radii.card}px;
`;

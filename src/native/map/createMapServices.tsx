import { offlineManager, setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Text } from '../../shared/components';
import { spacing } from '../../shared/constants/theme';
import type { Services } from '../../shared/services/Services';
import type { Clock } from '../../shared/services/system';
import { MapboxMapView } from './MapboxMapView';
import { createTilePacks, unavailableTilePacks } from './tilePacks';

const CenteredFill = styled.View`
  position: absolute;
  width: 100%;
  height: 100%;
  justify-content: center;
  padding: ${spacing.xl}px;
`;

function UnavailableMapView() {
  const { t } = useTranslation('device');
  return (
    <CenteredFill>
      <Text color="secondary" align="center">
        {t('mapUnavailable')}
      </Text>
    </CenteredFill>
  );
}

/** The Mapbox SDK throws when it has no token, so without one nothing in it is called. */
export async function createMapServices(
  accessToken: string | null,
  clock: Clock,
): Promise<Pick<Services, 'MapView' | 'tilePacks'>> {
  if (!accessToken) {
    return { MapView: UnavailableMapView, tilePacks: unavailableTilePacks };
  }
  await setAccessToken(accessToken);
  setTelemetryEnabled(false);
  return { MapView: MapboxMapView, tilePacks: createTilePacks(offlineManager, clock) };
}

import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Column,
  GlassThemeProvider,
  MapButton,
  MapOverlay,
  passThroughStyle,
  Row,
} from '../../../shared/components';
import { useDevicePosition } from '../../../shared/hooks/useDevicePosition';
import {
  AppMap,
  getPressedStructureId,
  OverlayControls,
  useMapPadding,
  useOverlays,
  useStructureMarkers,
} from '../../../shared/map';
import type { ScreenProps } from '../../../shared/navigation/stack';
import { useRecord } from '../../../store/hooks';
import { OfflineNotice } from '../../offline/components/OfflineNotice';
import { useActiveSelection } from '../../plan/hooks/useActiveSelection';
import { HomeCards } from '../components/HomeCards';
import { HomeMenu } from '../components/HomeMenu';
import { RegionSelector } from '../components/RegionSelector';
import { SelectionChip } from '../components/SelectionChip';
import { StructureSheet } from '../components/StructureSheet';
import { useHomeCamera } from '../hooks/useHomeCamera';

export function HomeScreen({ navigation }: ScreenProps<'Home'>) {
  const { t } = useTranslation('home');
  const position = useDevicePosition({ promptsOnMount: true });
  const layout = useMapPadding();
  const { camera, showPosition, releaseCamera } = useHomeCamera(position, layout.padding);
  const { vehicles, vehicle, permit } = useActiveSelection();
  const overlays = useOverlays(permit?.networks);
  const markers = useStructureMarkers(vehicle, permit);
  const sources = useMemo(
    () => [overlays.sources.roads, overlays.sources.signs, markers.source],
    [overlays.sources, markers.source],
  );
  const [structureId, setStructureId] = useState<string | null>(null);
  const structure = useRecord('structures', structureId);
  const hasLocationAccess = position.permission === 'granted';

  const top = (
    <>
      <Row style={passThroughStyle}>
        <Column $fill style={passThroughStyle}>
          <SelectionChip />
        </Column>
        <RegionSelector />
      </Row>
      <OfflineNotice />
    </>
  );

  const side = (
    <>
      <OverlayControls {...overlays} />
      <MapButton
        icon={hasLocationAccess ? 'crosshairs-gps' : 'crosshairs-off'}
        accessibilityLabel={t(hasLocationAccess ? 'showPosition' : 'allowLocation')}
        onPress={showPosition}
      />
    </>
  );

  const bottom = (
    <>
      <HomeCards />
      <Row style={passThroughStyle}>
        <HomeMenu />
        {vehicles.length > 0 && (
          <Column $fill>
            <Button
              label={t('planRoute')}
              icon="directions"
              isLarge
              onPress={() => navigation.navigate('Plan')}
            />
          </Column>
        )}
      </Row>
    </>
  );

  return (
    <Column $fill onLayout={layout.onMapLayout}>
      <AppMap
        ref={position.mapRef}
        accessibilityLabel={t('map')}
        sources={sources}
        camera={camera}
        attributionBottomInset={layout.coveredBottom}
        onPress={press => setStructureId(getPressedStructureId(press))}
        onPan={releaseCamera}
        onIdle={overlays.onIdle}
      />
      <MapOverlay
        top={top}
        side={side}
        bottom={bottom}
        onClearAreaLayout={layout.onClearAreaLayout}
      />
      {structure && (
        <GlassThemeProvider>
          <StructureSheet
            structure={structure}
            assessor={markers.assessor}
            onClose={() => setStructureId(null)}
          />
        </GlassThemeProvider>
      )}
    </Column>
  );
}

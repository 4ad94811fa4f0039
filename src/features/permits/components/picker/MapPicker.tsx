import type { MapStructure } from '@spanwise/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Column, ContentColumn, Text } from '../../../../shared/components';
import { spacing } from '../../../../shared/constants/theme';
import { useDebouncedRequest } from '../../../../shared/hooks/useDebouncedRequest';
import { useDevicePosition } from '../../../../shared/hooks/useDevicePosition';
import {
  AppMap,
  createClusteredStructureSource,
  createTripStructureSource,
  getPressedStructureId,
  useIdleCamera,
  type StructureMarker,
  type StructureStatus,
} from '../../../../shared/map';
import { DEFAULT_MAP_PADDING } from '../../../../shared/map/cameras';
import type { MapCamera, MapPress, MapViewport } from '../../../../shared/services/map';
import { MapFailureNotice } from './MapFailureNotice';
import { MAP_REQUEST_DELAY_MS, type PickerProps } from './pickerProps';
import { StructureOption } from './StructureOption';

const MIN_MAP_STRUCTURE_ZOOM = 11;
const FREE_CAMERA: MapCamera = { mode: 'free' };

function toMarkers(
  structures: readonly MapStructure[],
  status: StructureStatus,
): StructureMarker[] {
  return structures.map(({ id, name, lat, lon }) => ({ id, name, lat, lon, status }));
}

export function MapPicker({
  fleetStructures,
  searchMap,
  selection,
  selectedStatus,
}: PickerProps & { selectedStatus: StructureStatus }) {
  const { t } = useTranslation('permits', { keyPrefix: 'picker' });
  const position = useDevicePosition();
  const idleCamera = useIdleCamera(position.firstFix, DEFAULT_MAP_PADDING);
  const [hasPanned, setHasPanned] = useState(false);
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const [pressedStructure, setPressedStructure] = useState<MapStructure | null>(null);

  const { isListed } = selection;
  const box = viewport && viewport.zoom >= MIN_MAP_STRUCTURE_ZOOM ? viewport.box : null;
  const request = useMemo(() => box && (() => searchMap({ box })), [searchMap, box]);
  const {
    data: mapStructures,
    error,
    retryRequest,
  } = useDebouncedRequest(request, MAP_REQUEST_DELAY_MS);

  // The fleet's source can hold thousands of points, so it does not change with a pan or a tap.
  const fleetSource = useMemo(() => {
    const listed = fleetStructures.filter(({ id }) => isListed(id));
    const others = fleetStructures.filter(({ id }) => !isListed(id));
    return createClusteredStructureSource([
      ...toMarkers(others, 'open'),
      ...toMarkers(listed, selectedStatus),
    ]);
  }, [fleetStructures, isListed, selectedStatus]);
  const sources = useMemo(() => {
    const unlisted = (mapStructures ?? []).filter(({ id }) => !isListed(id));
    const markers = [
      ...toMarkers(unlisted, 'open'),
      ...toMarkers(selection.structures, selectedStatus),
    ];
    return [fleetSource, createTripStructureSource(markers)];
  }, [fleetSource, mapStructures, isListed, selection.structures, selectedStatus]);

  function handlePress(press: MapPress): void {
    const pressedId = getPressedStructureId(press);
    const candidates = [...selection.structures, ...fleetStructures, ...(mapStructures ?? [])];
    const structure = candidates.find(({ id }) => id === pressedId);
    if (structure) {
      setPressedStructure(structure);
      selection.toggleStructure(structure);
    }
  }

  return (
    <>
      <MapArea $fill>
        <AppMap
          ref={position.mapRef}
          accessibilityLabel={t('map')}
          sources={sources}
          camera={hasPanned ? FREE_CAMERA : idleCamera}
          onPress={handlePress}
          onPan={() => setHasPanned(true)}
          onIdle={setViewport}
        />
      </MapArea>
      <Caption>
        {error !== undefined && <MapFailureNotice onRetry={retryRequest} />}
        {pressedStructure ? (
          <StructureOption structure={pressedStructure} selection={selection} />
        ) : (
          <Text variant="caption" color="secondary" align="center">
            {t(box ? 'mapHint' : 'zoomHint')}
          </Text>
        )}
      </Caption>
    </>
  );
}

const MapArea = styled(Column)`
  margin-top: ${spacing.sm}px;
`;

const Caption = styled(ContentColumn)`
  padding: ${spacing.sm}px ${spacing.md}px;
`;

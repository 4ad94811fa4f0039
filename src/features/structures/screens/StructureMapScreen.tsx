import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Column, Screen, SearchField, Text } from '../../../shared/components';
import { spacing } from '../../../shared/constants/theme';
import {
  AppMap,
  createClusteredStructureSource,
  createFitCamera,
  getPressedStructureId,
} from '../../../shared/map';
import type { ScreenProps } from '../../../shared/navigation/stack';
import type { MapCamera } from '../../../shared/services/map';
import { useRecords, useSettings } from '../../../store/hooks';
import { StructureCard } from '../components/StructureCard';
import { StructureFilters } from '../components/StructureFilters';
import { useStructureList } from '../hooks/useStructureList';
import { createPinSource } from '../utils/pinSource';
import { toStructureMarkers } from '../utils/structureMarkers';

const FREE_CAMERA: MapCamera = { mode: 'free' };

export function StructureMapScreen({ route }: ScreenProps<'StructureMap'>) {
  const { t } = useTranslation(['structures', 'forms']);
  const region = useSettings(settings => settings.region);
  const list = useStructureList(useRecords('structures'), route.params);
  const { matches } = list;
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selected = matches.find(structure => structure.id === selectedId);
  // The camera stays where the user moved it, until the search or the filter changes.
  const searchKey = `${list.filter} ${list.query}`;
  const [pannedSearchKey, setPannedSearchKey] = useState<string | null>(null);

  const markerSource = useMemo(
    () => createClusteredStructureSource(toStructureMarkers(matches)),
    [matches],
  );
  const sources = useMemo(
    () => [markerSource, createPinSource(selected)],
    [markerSource, selected],
  );
  const fitCamera = useMemo(() => {
    const inRegion = matches.filter(structure => structure.region === region);
    const framed = inRegion.length > 0 ? inRegion : matches;
    return framed.length > 0 ? createFitCamera(framed) : FREE_CAMERA;
  }, [matches, region]);

  const header = (
    <>
      <SearchField
        accessibilityLabel={t('search')}
        value={list.query}
        onChangeText={list.setQuery}
      />
      <StructureFilters list={list} />
    </>
  );
  const hint = (
    <Text variant="caption" color="secondary" align="center">
      {t(matches.length > 0 ? 'mapHint' : 'forms:list.noMatch')}
    </Text>
  );
  return (
    <Screen header={header} footer={selected ? <StructureCard structure={selected} /> : hint}>
      <MapArea $fill>
        <AppMap
          accessibilityLabel={t('map')}
          sources={sources}
          camera={pannedSearchKey === searchKey ? FREE_CAMERA : fitCamera}
          onPress={press => setSelectedId(getPressedStructureId(press))}
          onPan={() => setPannedSearchKey(searchKey)}
        />
      </MapArea>
    </Screen>
  );
}

const MapArea = styled(Column)`
  margin-top: ${spacing.sm}px;
`;

import type { MapStructure, Place, Region } from '@spanwise/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Column,
  EmptyState,
  MenuRow,
  Notice,
  SearchOverlay,
  Text,
} from '../../../../shared/components';
import { STRUCTURE_ICONS } from '../../../../shared/constants/icons';
import { useDebouncedRequest } from '../../../../shared/hooks/useDebouncedRequest';
import { formatError } from '../../../../shared/wording';
import { useFleetData, useServices, useSettings } from '../../../../store/hooks';
import { describeStructure } from '../../../permits/utils/describeStructure';
import type { Placement } from '../../hooks/usePlacement';

const MIN_QUERY_LENGTH = 2;
const REQUEST_DELAY_MS = 300;
const MAX_STRUCTURE_RESULTS = 10;

function useMapSearch(region: Region, query: string) {
  const { api } = useServices();
  const request = useMemo(() => {
    async function searchMap() {
      const [structures, places] = await Promise.all([
        api.findMapStructures(region, { query }),
        api.searchPlaces(region, query),
      ]);
      return { structures: structures.slice(0, MAX_STRUCTURE_RESULTS), places };
    }
    return query.length >= MIN_QUERY_LENGTH ? searchMap : null;
  }, [api, region, query]);
  const { data, ...status } = useDebouncedRequest(request, REQUEST_DELAY_MS);
  return { results: request && status.error === undefined ? data : undefined, ...status };
}

export function PlacementSearch({
  placement,
  onClose,
}: {
  placement: Placement;
  onClose: () => void;
}) {
  const { t } = useTranslation(['structures', 'forms', 'common']);
  const units = useSettings(settings => settings.units);
  const fleetStructures = useFleetData(state => state.recordsById.structures);
  const [query, setQuery] = useState('');
  const { results, error, isLoading, retryRequest } = useMapSearch(
    placement.draft.region,
    query.trim(),
  );

  function selectPlace(place: Place): void {
    placement.placePin(place);
    onClose();
  }

  function selectStructure(structure: MapStructure): void {
    if (placement.canAdopt && !fleetStructures.has(structure.id)) {
      placement.adoptStructure(structure);
    } else {
      placement.placePin(structure);
    }
    onClose();
  }

  const hasNoMatch = results?.structures.length === 0 && results.places.length === 0 && !isLoading;
  return (
    <SearchOverlay
      accessibilityLabel={t('placement.search')}
      value={query}
      onChangeText={setQuery}
      isLoading={isLoading}
      onClose={onClose}
    >
      {error !== undefined && (
        <Notice
          tone="caution"
          title={t('placement.searchFailed')}
          message={formatError(error)}
          action={{ label: t('common:retry'), onPress: retryRequest }}
        />
      )}
      {results ? (
        <Column $gap="none">
          {results.structures.map(structure => (
            <MenuRow
              key={structure.id}
              icon={STRUCTURE_ICONS[structure.kind]}
              title={structure.name}
              subtitle={describeStructure(structure, units)}
              onPress={() => selectStructure(structure)}
            />
          ))}
          {results.places.map(place => (
            <MenuRow
              key={`${place.name} ${place.lat} ${place.lon}`}
              icon="map-marker-outline"
              tone="secondary"
              title={place.name}
              subtitle={place.locality ?? undefined}
              onPress={() => selectPlace(place)}
            />
          ))}
        </Column>
      ) : (
        <Text variant="caption" color="secondary">
          {t('placement.searchHint')}
        </Text>
      )}
      {hasNoMatch && (
        <EmptyState
          icon="map-search-outline"
          title={t('forms:list.noMatch')}
          message={t('forms:list.noMatchHint')}
        />
      )}
    </SearchOverlay>
  );
}

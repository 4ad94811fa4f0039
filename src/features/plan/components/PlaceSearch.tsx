import { formatDistance, getDistanceM, type LatLon, type Place } from '@spanwise/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Column,
  EmptyState,
  MenuRow,
  SearchOverlay,
  Section,
  Text,
  type IconName,
} from '../../../shared/components';
import type { DevicePosition } from '../../../shared/hooks/useDevicePosition';
import { useSettings } from '../../../store/hooks';
import { usePlaceSearch, useRecentPlaces } from '../hooks/usePlaceSearch';
import type { StopRole } from '../utils/stops';
import { FailureNotice } from './FailureNotice';

const PLACE_ICONS: Record<Place['kind'], IconName> = {
  locality: 'city-variant-outline',
  street: 'road-variant',
  address: 'home-outline',
  site: 'warehouse',
  coordinates: 'crosshairs',
};

interface PlaceListProps {
  places: readonly Place[];
  near: LatLon | null;
  onSelect: (place: Place) => void;
}

function PlaceList({ places, near, onSelect }: PlaceListProps) {
  const units = useSettings(settings => settings.units);
  return places.map(place => (
    <MenuRow
      key={`${place.name} ${place.lat} ${place.lon}`}
      icon={PLACE_ICONS[place.kind]}
      tone="secondary"
      title={place.name}
      subtitle={[place.locality, near && formatDistance(getDistanceM(near, place), units)]
        .filter(Boolean)
        .join(' · ')}
      onPress={() => onSelect(place)}
    />
  ));
}

interface PlaceSearchProps {
  stopRole: StopRole;
  position: DevicePosition;
  /** Null selects the device's position. */
  onSelect: (place: Place | null) => void;
  onPickOnMap: () => void;
  onClose: () => void;
}

export function PlaceSearch({
  stopRole,
  position,
  onSelect,
  onPickOnMap,
  onClose,
}: PlaceSearchProps) {
  const { t } = useTranslation('plan');
  const [query, setQuery] = useState('');
  const near = position.firstFix;
  const { places, error, isLoading, retryRequest } = usePlaceSearch(query, near);
  const { recentPlaces, addRecentPlace } = useRecentPlaces();
  const hasLocationAccess = position.permission === 'granted';

  function selectPlace(place: Place) {
    addRecentPlace(place);
    onSelect(place);
  }

  function selectPosition() {
    if (!hasLocationAccess) {
      position.requestAccess();
    }
    onSelect(null);
  }

  return (
    <SearchOverlay
      accessibilityLabel={t(`stops.${stopRole}.search`)}
      value={query}
      onChangeText={setQuery}
      isLoading={isLoading}
      onClose={onClose}
    >
      {error !== undefined && (
        <FailureNotice error={error} title={t('search.failed')} onRetry={retryRequest} />
      )}
      <Column $gap="none">
        {places && <PlaceList places={places} near={near} onSelect={selectPlace} />}
        {stopRole === 'origin' && !places && (
          <MenuRow
            icon="crosshairs-gps"
            title={t('stops.currentPosition')}
            subtitle={hasLocationAccess ? undefined : t('search.needsPermission')}
            onPress={selectPosition}
          />
        )}
        <MenuRow
          icon="map-marker-radius-outline"
          title={t('search.pickOnMap')}
          onPress={onPickOnMap}
        />
      </Column>
      {places?.length === 0 && !isLoading && (
        <EmptyState
          icon="map-search-outline"
          title={t('search.noMatch')}
          message={t('search.noMatchHint')}
        />
      )}
      {!places && recentPlaces.length > 0 && (
        <Section title={t('search.recent')} gap="none">
          <PlaceList places={recentPlaces} near={near} onSelect={selectPlace} />
        </Section>
      )}
      {!places && (
        <Text variant="caption" color="secondary">
          {t('search.hint')}
        </Text>
      )}
    </SearchOverlay>
  );
}

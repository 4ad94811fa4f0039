import { isInRegion, type LatLon, type Place } from '@spanwise/core';
import { useMemo } from 'react';
import { useDebouncedRequest } from '../../../shared/hooks/useDebouncedRequest';
import { useServices, useSettings } from '../../../store/hooks';

const MIN_QUERY_LENGTH = 2;
const TYPING_DELAY_MS = 250;
const MAX_RECENT_PLACES = 8;

/** Ranking needs only the district, so the position is rounded to about 10 km before it is sent. */
function roundToDistrict({ lat, lon }: LatLon): LatLon {
  return { lat: Number(lat.toFixed(1)), lon: Number(lon.toFixed(1)) };
}

/** `places` is undefined until a query has been answered, and after a failure. */
export function usePlaceSearch(query: string, near: LatLon | null) {
  const { api } = useServices();
  const region = useSettings(settings => settings.region);
  const searchText = query.trim();
  const request = useMemo(() => {
    if (searchText.length < MIN_QUERY_LENGTH) {
      return null;
    }
    return () => api.searchPlaces(region, searchText, near ? roundToDistrict(near) : undefined);
  }, [api, region, searchText, near]);
  const { data, ...status } = useDebouncedRequest(request, TYPING_DELAY_MS);
  return { places: request && status.error === undefined ? data : undefined, ...status };
}

/** Kept on the device only. */
export function useRecentPlaces() {
  const { recentPlaces, region, updateSettings } = useSettings(settings => settings);

  function addRecentPlace(place: Place) {
    const others = recentPlaces.filter(({ lat, lon }) => lat !== place.lat || lon !== place.lon);
    updateSettings({ recentPlaces: [place, ...others].slice(0, MAX_RECENT_PLACES) });
  }

  return { recentPlaces: recentPlaces.filter(place => isInRegion(region, place)), addRecentPlace };
}

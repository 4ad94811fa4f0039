import type { BoundingBox, Network } from '@spanwise/core';
import { useMemo, useState } from 'react';
import { useIsOnline, useRecords, useServices, useSettings } from '../../store/hooks';
import { useDebouncedRequest } from '../hooks/useDebouncedRequest';
import type { MapViewport } from '../services/map';
import { createOverlaySources, OVERLAY_NAMES } from './overlaySource';

const REQUEST_DELAY_MS = 250;

/** A map that shows the antimeridian reports longitudes beyond ±180. */
function clampLongitudes(box: BoundingBox): BoundingBox {
  const clampLongitude = (lon: number) => Math.min(180, Math.max(-180, lon));
  return { ...box, west: clampLongitude(box.west), east: clampLongitude(box.east) };
}

/**
 * Loads the enabled overlays for the viewport. Pass `onIdle` to the map. A memoized `networks`
 * hides the lines of every other network.
 */
export function useOverlays(networks?: readonly Network[]) {
  const { api } = useServices();
  const region = useSettings(settings => settings.region);
  const units = useSettings(settings => settings.units);
  const visibility = useSettings(settings => settings.overlays);
  const segments = useRecords('networkSegments');
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const isEnabled = useIsOnline() && OVERLAY_NAMES.some(name => visibility[name]);

  // The overlays include the fleet's corridors, so a change to those is a new query too.
  const query = useMemo(() => ({ region, viewport, segments }), [region, viewport, segments]);
  const request = useMemo(() => {
    if (!isEnabled || !query.viewport) {
      return null;
    }
    const { box, zoom } = query.viewport;
    return () => api.getOverlays(query.region, clampLongitudes(box), zoom);
  }, [api, isEnabled, query]);
  const { data, error } = useDebouncedRequest(request, REQUEST_DELAY_MS);

  const sources = useMemo(() => {
    const features = (data?.features ?? []).filter(({ properties: { overlay, network } }) => {
      const belongsToNetwork = overlay === 'network' || overlay === 'network_ban';
      return !belongsToNetwork || !network || !networks || networks.includes(network);
    });
    return createOverlaySources(features, visibility, units);
  }, [data, networks, visibility, units]);
  return {
    sources,
    onIdle: setViewport,
    hasFailed: error !== undefined,
    isTruncated: isEnabled && data?.isTruncated === true,
  };
}

import { useMemo } from 'react';
import { useDownloads, useSettings } from '../../store/hooks';
import type { MapSource } from '../services/map';
import { createOverlaySource } from './overlaySource';

/** The source is empty unless the route with `routeId` is downloaded. */
export function useDownloadedOverlays(routeId: string | undefined): MapSource {
  const features = useDownloads(({ downloads }) =>
    routeId ? downloads.get(routeId)?.overlays.features : undefined,
  );
  const visibility = useSettings(settings => settings.overlays);
  const units = useSettings(settings => settings.units);
  return useMemo(
    () => createOverlaySource(features ?? [], visibility, units),
    [features, visibility, units],
  );
}

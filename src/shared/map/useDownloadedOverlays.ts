import { useMemo } from 'react';
import { useDownloads, useSettings } from '../../store/hooks';
import { createOverlaySources, type OverlaySources } from './overlaySource';

/** The sources are empty unless the route with `routeId` is downloaded. */
export function useDownloadedOverlays(routeId: string | undefined): OverlaySources {
  const features = useDownloads(({ downloads }) =>
    routeId ? downloads.get(routeId)?.overlays.features : undefined,
  );
  const visibility = useSettings(settings => settings.overlays);
  const units = useSettings(settings => settings.units);
  return useMemo(
    () => createOverlaySources(features ?? [], visibility, units),
    [features, visibility, units],
  );
}

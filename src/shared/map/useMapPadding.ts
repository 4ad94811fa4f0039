import { useMemo, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { spacing } from '../constants/theme';
import type { MapPadding } from '../services/map';
import { DEFAULT_MAP_PADDING } from './cameras';

/**
 * Camera padding that keeps content inside the area that a `MapOverlay` leaves clear. Pass
 * `onMapLayout` to the view that holds the map, and `onClearAreaLayout` to the overlay.
 */
export function useMapPadding() {
  const [mapHeight, setMapHeight] = useState(0);
  const [{ x, y, height }, setClearArea] = useState({ x: 0, y: 0, height: 0 });
  const coveredBottom = height === 0 ? 0 : Math.max(0, mapHeight - y - height);

  const padding = useMemo(
    (): MapPadding => ({
      // A map refuses padding that leaves it no room, so the margins shrink with the clear area.
      top: y + Math.min(DEFAULT_MAP_PADDING.top, height / 5),
      bottom: coveredBottom + Math.min(DEFAULT_MAP_PADDING.bottom, height / 8),
      left: x + DEFAULT_MAP_PADDING.left,
      right: DEFAULT_MAP_PADDING.right + spacing.xl,
    }),
    [x, y, height, coveredBottom],
  );

  return {
    padding,
    coveredBottom,
    onMapLayout: ({ nativeEvent }: LayoutChangeEvent) => setMapHeight(nativeEvent.layout.height),
    onClearAreaLayout: ({ nativeEvent }: LayoutChangeEvent) => setClearArea(nativeEvent.layout),
  };
}

import { useMemo, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { MapPadding } from '../services/map';
import { DEFAULT_MAP_PADDING } from './cameras';

/**
 * Camera padding that keeps content inside the area that a `MapOverlay` leaves clear. Pass
 * `onMapLayout` to the view that holds the map, and `onClearAreaLayout` to the overlay.
 */
export function useMapPadding() {
  const [mapHeight, setMapHeight] = useState(0);
  const [clearTop, setClearTop] = useState(0);
  const [clearHeight, setClearHeight] = useState(0);
  const coveredBottom = clearHeight === 0 ? 0 : Math.max(0, mapHeight - clearTop - clearHeight);

  const padding = useMemo((): MapPadding => {
    // A map refuses padding that leaves it no room, so the margins shrink with the clear area.
    const maxMargin = clearHeight / 4;
    return {
      ...DEFAULT_MAP_PADDING,
      top: clearTop + Math.min(DEFAULT_MAP_PADDING.top, maxMargin),
      bottom: coveredBottom + Math.min(DEFAULT_MAP_PADDING.bottom, maxMargin / 2),
    };
  }, [clearTop, clearHeight, coveredBottom]);

  return {
    padding,
    coveredBottom,
    onMapLayout: ({ nativeEvent }: LayoutChangeEvent) => setMapHeight(nativeEvent.layout.height),
    onClearAreaLayout: ({ nativeEvent }: LayoutChangeEvent) => {
      setClearTop(nativeEvent.layout.y);
      setClearHeight(nativeEvent.layout.height);
    },
  };
}

import { useMemo, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import type { MapPadding } from '../../../shared/services/map';

const MAX_SIDE_PANEL_WIDTH = 360;
const SIDE_PANEL_FRACTION = 0.47;
const MIN_REGULAR_HEIGHT = 700;
/** From the puck to the bottom of the area that no overlay covers. */
const PUCK_MARGIN = 36;

export interface DrivingLayout {
  isLandscape: boolean;
  /** On a short screen, secondary information gives way to the map. */
  isCompact: boolean;
  sidePanelWidth: number;
  cameraPadding: MapPadding;
  attributionInset: number;
  onClearAreaLayout: (event: LayoutChangeEvent) => void;
  onSheetLayout: (event: LayoutChangeEvent) => void;
}

export function useDrivingLayout(): DrivingLayout {
  const { width, height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const [clearAreaBottom, setClearAreaBottom] = useState(0);
  const [sheetHeight, setSheetHeight] = useState(0);

  const isLandscape = width > height;
  const safeWidth = width - insets.left - insets.right;
  const sidePanelWidth = Math.min(MAX_SIDE_PANEL_WIDTH, safeWidth * SIDE_PANEL_FRACTION);
  const left = insets.left + (isLandscape ? sidePanelWidth : 0);
  // The camera centers the puck in the padded area, so this top padding puts it at `puckY`.
  const puckY = clearAreaBottom - PUCK_MARGIN;
  const top = Math.max(0, Math.min(2 * puckY - height, height * 0.7));
  const right = insets.right;
  const cameraPadding = useMemo(() => ({ top, right, bottom: 0, left }), [top, right, left]);

  return {
    isLandscape,
    isCompact: height - insets.top - insets.bottom < MIN_REGULAR_HEIGHT,
    sidePanelWidth,
    cameraPadding,
    attributionInset: sheetHeight,
    onClearAreaLayout: ({ nativeEvent: { layout } }) =>
      setClearAreaBottom(Math.round(layout.y + layout.height)),
    onSheetLayout: ({ nativeEvent: { layout } }) => setSheetHeight(layout.height),
  };
}

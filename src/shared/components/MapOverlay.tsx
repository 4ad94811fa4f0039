import type { ReactNode } from 'react';
import { StyleSheet, type LayoutChangeEvent, type ViewProps, type ViewStyle } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { glowStyle, radii, spacing, themeColor } from '../constants/theme';
import { GlassThemeProvider } from './GlassPanel';
import { Column, ContentColumn } from './layout';
import { StatusBarBackdrop } from './StatusBarBackdrop';

const LANDSCAPE_COLUMN_WIDTH = 380;

const styles = StyleSheet.create({
  passThrough: { pointerEvents: 'box-none' },
  aboveSheet: { minHeight: '26%' },
});

/** For a row or column over a map: touches between its children reach the map. */
export const passThroughStyle = styles.passThrough;

interface MapOverlayProps {
  /** Stacked downward from the safe top edge. */
  top?: ReactNode;
  /** Stacked above `sheet`, or above the safe bottom edge. */
  bottom?: ReactNode;
  /** Round buttons at the right edge of the clear area, above `bottom`. */
  side?: ReactNode;
  /** A `MapSheet`. */
  sheet?: ReactNode;
  /** Reports the part of the map that nothing covers. See `useMapPadding`. */
  onClearAreaLayout?: (event: LayoutChangeEvent) => void;
}

/** In landscape the controls keep to a column at the left, and the clear area is beside it. */
function useOverlayStyles(hasSheet: boolean): { column: ViewStyle; clearArea?: ViewStyle } {
  const insets = useSafeAreaInsets();
  const { width, height } = useSafeAreaFrame();
  const column = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasSheet ? spacing.none : insets.bottom + spacing.sm,
  };
  if (width <= height) {
    return { column, clearArea: hasSheet ? styles.aboveSheet : undefined };
  }
  const columnEnd = insets.left + LANDSCAPE_COLUMN_WIDTH;
  return {
    column: { ...column, paddingRight: width - columnEnd },
    clearArea: { position: 'absolute', ...insets, left: columnEnd },
  };
}

/** Lays out controls over a full-screen map, in the glass look. Render it after the map. */
export function MapOverlay({ top, side, bottom, sheet, onClearAreaLayout }: MapOverlayProps) {
  const { column, clearArea } = useOverlayStyles(Boolean(sheet));
  return (
    <GlassThemeProvider>
      <StatusBarBackdrop />
      <Column $gap="none" style={[StyleSheet.absoluteFill, passThroughStyle, column]}>
        <TopControls style={passThroughStyle}>{top}</TopControls>
        <Column $fill style={[passThroughStyle, clearArea]} onLayout={onClearAreaLayout}>
          <SideControls style={[StyleSheet.absoluteFill, passThroughStyle]}>{side}</SideControls>
        </Column>
        {bottom ? <BottomControls style={passThroughStyle}>{bottom}</BottomControls> : null}
        {sheet}
      </Column>
    </GlassThemeProvider>
  );
}

/** A sheet that stays at the bottom of a map. It shrinks to fit, so put long content in a ScrollView. */
export function MapSheet({ style, ...rest }: ViewProps) {
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(insets.bottom, spacing.md);
  return <Sheet style={[glowStyle, { paddingBottom }, style]} {...rest} />;
}

const TopControls = styled(ContentColumn)`
  margin-bottom: auto;
  padding: ${spacing.sm}px ${spacing.md}px;
`;

const BottomControls = styled(ContentColumn)`
  flex-shrink: 1;
  padding: ${spacing.sm}px ${spacing.md}px;
`;

const SideControls = styled(Column)`
  align-items: flex-end;
  justify-content: flex-end;
  overflow: hidden;
  padding: ${spacing.sm}px ${spacing.md}px;
`;

const Sheet = styled(ContentColumn)`
  flex-shrink: 1;
  padding: ${spacing.md}px;
  border: 1.5px solid ${themeColor('accent')};
  border-bottom-width: 0px;
  border-top-left-radius: ${radii.sheet}px;
  border-top-right-radius: ${radii.sheet}px;
  background-color: ${themeColor('sheet')};
`;

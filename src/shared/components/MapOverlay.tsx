import type { ReactNode } from 'react';
import { StyleSheet, type LayoutChangeEvent, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { glowStyle, radii, spacing, themeColor } from '../constants/theme';
import { GlassThemeProvider } from './GlassPanel';
import { Column, ContentColumn } from './layout';

const styles = StyleSheet.create({ passThrough: { pointerEvents: 'box-none' } });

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

/** Lays out controls over a full-screen map, in the glass look. Render it after the map. */
export function MapOverlay({ top, side, bottom, sheet, onClearAreaLayout }: MapOverlayProps) {
  const insets = useSafeAreaInsets();
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: sheet ? spacing.none : insets.bottom + spacing.sm,
  };
  return (
    <GlassThemeProvider>
      <Column $gap="none" style={[StyleSheet.absoluteFill, passThroughStyle, safeAreaStyle]}>
        <Controls style={passThroughStyle}>{top}</Controls>
        <Column $fill style={passThroughStyle} onLayout={onClearAreaLayout}>
          <SideControls style={[StyleSheet.absoluteFill, passThroughStyle]}>{side}</SideControls>
        </Column>
        {bottom ? <Controls style={passThroughStyle}>{bottom}</Controls> : null}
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

const Controls = styled(ContentColumn)`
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

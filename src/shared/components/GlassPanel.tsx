import type { PropsWithChildren } from 'react';
import type { ViewProps } from 'react-native';
import styled, { ThemeProvider } from 'styled-components/native';
import { glassTheme, glowStyle, radii, spacing, themeColor, type Tone } from '../constants/theme';

/** Gives the components inside it the glass look. */
export function GlassThemeProvider({ children }: PropsWithChildren) {
  return <ThemeProvider theme={glassTheme}>{children}</ThemeProvider>;
}

/** A card over a map. `tone` colors its border. */
export function GlassPanel({ tone = 'accent', style, ...rest }: ViewProps & { tone?: Tone }) {
  return (
    <GlassThemeProvider>
      <Panel $tone={tone} style={[tone === 'accent' && glowStyle, style]} {...rest} />
    </GlassThemeProvider>
  );
}

const Panel = styled.View<{ $tone: Tone }>`
  gap: ${spacing.sm}px;
  padding: ${spacing.md}px;
  border: 1.5px solid ${({ theme, $tone }) => theme.colors[$tone]};
  border-radius: ${radii.panel}px;
  background-color: ${themeColor('page')};
`;

import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, G, Path, RadialGradient, Rect, Stop, Text } from 'react-native-svg';
import styled from 'styled-components/native';
import {
  flatTheme,
  fonts,
  glassTheme,
  mapColors,
  signColors,
  spacing,
} from '../../../shared/constants/theme';

const { page, surface, raised, accentFill, controlBorder } = flatTheme.colors;
const { accent, caution } = glassTheme.colors;

const WHEEL_OFFSETS = [16, 37, 70, 91];

function Crane() {
  return (
    <G transform="translate(92 108)" strokeLinejoin="round" strokeLinecap="round">
      <Path d="M8 40V24H44L52 40Z" fill={controlBorder} />
      <Path d="M54 40 68 14" stroke={controlBorder} strokeWidth={4} />
      <Path d="M100 7 136 0" stroke={signColors.disc} strokeWidth={6} />
      <Path d="M22 22 104 6" stroke={caution} strokeWidth={11} />
      <Path d="M136 0V20a4 4 0 1 1 -4 4" fill="none" stroke={signColors.disc} strokeWidth={2} />
      <Path d="M2 38H92V22H112L122 38V52H2Z" fill={caution} stroke={caution} strokeWidth={3} />
      <Path d="M99 27H110L116 37H99Z" fill={mapColors.casing} />
      {WHEEL_OFFSETS.map(offset => (
        <Circle
          key={offset}
          cx={offset}
          cy={54}
          r={6.5}
          fill={signColors.disc}
          stroke={mapColors.casing}
          strokeWidth={7}
        />
      ))}
    </G>
  );
}

function MassLimitSign() {
  return (
    <G transform="translate(296 104)">
      <Path d="M0 0V68" stroke={controlBorder} strokeWidth={3} />
      <Circle r={21} fill={signColors.disc} stroke={signColors.ring} strokeWidth={5} />
      <Text
        y={5}
        fill={signColors.figure}
        fontFamily={fonts.extraBold}
        fontSize={14}
        textAnchor="middle"
      >
        60 t
      </Text>
    </G>
  );
}

/** A crane crossing an arch bridge. It takes the spare height, so it gives way to the keyboard. */
export function BridgeScene() {
  return (
    <Frame aria-hidden>
      <Svg
        style={StyleSheet.absoluteFill}
        width="100%"
        height="100%"
        viewBox="0 40 390 240"
        preserveAspectRatio="xMidYMax meet"
      >
        <Defs>
          <RadialGradient id="glow">
            <Stop offset={0} stopColor={accentFill} stopOpacity={0.55} />
            <Stop offset={1} stopColor={accentFill} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={195} cy={180} r={140} fill="url(#glow)" />
        <Path
          d="M-600 176-300 130-120 160-20 124 60 156 130 140 230 164 340 126 430 156 600 128 990 176V280H-600Z"
          fill={surface}
        />
        <Rect x={-600} y={246} width={1590} height={80} fill={page} />
        <Path
          d="M70 256H150M176 256H320M110 268H210M236 268H280"
          stroke={raised}
          strokeWidth={4}
          strokeLinecap="round"
        />
        <Path
          d="M45 176V226M85 176V205M125 176V191M265 176V191M305 176V205M345 176V226"
          stroke={accent}
          strokeOpacity={0.55}
          strokeWidth={3}
        />
        <Path
          d="M15 246Q195 116 375 246"
          fill="none"
          stroke={accent}
          strokeWidth={5}
          strokeLinecap="round"
        />
        <Path d="M-600 175H990" stroke={accent} strokeWidth={6} />
        <MassLimitSign />
        <Crane />
      </Svg>
    </Frame>
  );
}

const Frame = styled.View`
  flex-grow: 1;
  margin: 0px -${spacing.md}px;
`;

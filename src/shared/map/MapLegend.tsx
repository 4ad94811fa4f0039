import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, Line, Text as SvgText } from 'react-native-svg';
import { Row, Section, Text } from '../components';
import { fonts, mapColors, signColors } from '../constants/theme';
import { MARKER_STYLES } from './structureSource';

const LINES = [
  { name: 'network', color: mapColors.network, dashes: undefined },
  { name: 'networkBan', color: mapColors.closed, dashes: '10 5' },
  { name: 'dangerousGoods', color: mapColors.dangerousGoods, dashes: '3 3' },
  { name: 'offNetwork', color: mapColors.offNetwork, dashes: '6 3' },
] as const;

const STATUSES = ['open', 'warned', 'closed'] as const;

function LegendEntry({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <Row $gap="md">
      <Svg aria-hidden width={40} height={26}>
        {children}
      </Svg>
      <Text variant="caption">{label}</Text>
    </Row>
  );
}

export function MapLegend() {
  const { t } = useTranslation('map');
  return (
    <Section title={t('legend.title')} gap="xs">
      {LINES.map(({ name, color, dashes }) => (
        <LegendEntry key={name} label={t(`legend.${name}`)}>
          <Line
            x1={0}
            x2={40}
            y1={13}
            y2={13}
            stroke={color}
            strokeWidth={5}
            strokeDasharray={dashes}
          />
        </LegendEntry>
      ))}
      <LegendEntry label={t('legend.height')}>
        <Circle
          cx={20}
          cy={13}
          r={10}
          fill={signColors.disc}
          stroke={signColors.ring}
          strokeWidth={3}
        />
      </LegendEntry>
      {STATUSES.map(status => {
        const { radius, color, glyph, glyphColor } = MARKER_STYLES[status];
        return (
          <LegendEntry key={status} label={t(`legend.${status}`)}>
            <Circle
              cx={20}
              cy={13}
              r={radius}
              fill={color}
              stroke={mapColors.label}
              strokeWidth={2}
            />
            <SvgText
              x={20}
              y={18}
              fill={glyphColor}
              fontFamily={fonts.bold}
              fontSize={15}
              textAnchor="middle"
            >
              {glyph}
            </SvgText>
          </LegendEntry>
        );
      })}
    </Section>
  );
}

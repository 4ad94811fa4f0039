import { formatMass, type VehicleFields } from '@spanwise/core';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, G, Line, Text as SvgText } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import { fonts } from '../../../shared/constants/theme';
import { useSettings } from '../../../store/hooks';
import { getGroupSizes, layOutAxles, type AxleLayout } from '../utils/axleLayout';
import { RigBody } from './RigBody';

const WIDTH = 320;
const TOP_Y = 10;
const AXLE_Y = 90;
const AXLE_START_X = 34;
const AXLE_END_X = 294;
const BODY_HEIGHT = 98;
const LABEL_HEIGHT = 22;
const LABEL_WIDTHS = { metric: 52, imperial: 70 };
const THUMBNAIL_WIDTH = 76;

/** In the form, the numbers may be blank or invalid. */
type Rig = Pick<VehicleFields, 'type' | 'handling' | 'axleCount' | 'axleGroups'>;

function getAxleLayout({ axleGroups, axleCount }: Rig): AxleLayout {
  return layOutAxles(getGroupSizes(axleGroups, axleCount), AXLE_START_X, AXLE_END_X);
}

function RigShape({ rig, layout }: { rig: Rig; layout: AxleLayout }) {
  const { colors } = useTheme();
  const isCombination = rig.type === 'truck' && rig.handling === 'long_combination';
  const radius = layout.wheelRadius;
  return (
    <>
      <RigBody shape={isCombination ? 'combination' : rig.type} />
      {layout.wheelXsByGroup.flat().map(x => (
        <G key={x}>
          <Circle
            cx={x}
            cy={AXLE_Y}
            r={radius}
            fill={colors.onBright}
            stroke={colors.secondary}
            strokeWidth={1.5}
          />
          <Circle cx={x} cy={AXLE_Y} r={radius * 0.38} fill={colors.secondary} />
        </G>
      ))}
    </>
  );
}

export function RigThumbnail({ rig }: { rig: Rig }) {
  return (
    <Svg
      aria-hidden
      width={THUMBNAIL_WIDTH}
      height={(THUMBNAIL_WIDTH * BODY_HEIGHT) / WIDTH}
      viewBox={`0 ${TOP_Y} ${WIDTH} ${BODY_HEIGHT}`}
    >
      <RigShape rig={rig} layout={getAxleLayout(rig)} />
    </Svg>
  );
}

/** A side view, not to scale, with each axle group's mass below it where the labels fit. */
export function RigDrawing({ rig }: { rig: Rig }) {
  const { t } = useTranslation('vehicles');
  const { colors } = useTheme();
  const units = useSettings(settings => settings.units);
  const layout = getAxleLayout(rig);
  const groundY = AXLE_Y + layout.wheelRadius + 1;
  const centerXs = layout.wheelXsByGroup.map(xs => (xs[0] + xs[xs.length - 1]) / 2);
  const hasLabels =
    rig.axleGroups.length > 0 &&
    centerXs.every((x, index) => index === 0 || x - centerXs[index - 1] >= LABEL_WIDTHS[units]);
  const height = BODY_HEIGHT + (hasLabels ? LABEL_HEIGHT : 0);

  return (
    <Frame accessible role="img" aria-label={t('drawing')} style={{ aspectRatio: WIDTH / height }}>
      <Svg width="100%" height="100%" viewBox={`0 ${TOP_Y} ${WIDTH} ${height}`}>
        <Line x1={0} y1={groundY} x2={WIDTH} y2={groundY} stroke={colors.controlBorder} />
        <RigShape rig={rig} layout={layout} />
        {hasLabels &&
          rig.axleGroups.map(({ massT }, index) => (
            <SvgText
              key={centerXs[index]}
              x={centerXs[index]}
              y={groundY + 18}
              fill={colors.text}
              fontFamily={fonts.semiBold}
              fontSize={13}
              textAnchor="middle"
            >
              {massT > 0 ? formatMass(massT, units, 'vehicle') : '–'}
            </SvgText>
          ))}
      </Svg>
    </Frame>
  );
}

const Frame = styled.View`
  width: 100%;
  max-width: 400px;
  align-self: center;
`;

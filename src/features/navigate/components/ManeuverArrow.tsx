import type { Maneuver } from '@spanwise/core';
import Svg, { G, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { Icon, type IconName } from '../../../shared/components';
import type { ColorRole } from '../../../shared/constants/theme';
import { ARROW_GRID_SIZE, getArrowShape, type ArrowManeuver } from './arrowShapes';

export const ARROW_VIEW_BOX = `0 0 ${ARROW_GRID_SIZE} ${ARROW_GRID_SIZE}`;

const STOP_ICONS: Partial<Record<Maneuver['type'], IconName>> = {
  ferry: 'ferry',
  via: 'map-marker',
  arrive: 'flag-checkered',
};

const MIRROR_TRANSFORM = `translate(${ARROW_GRID_SIZE} 0) scale(-1 1)`;
const HEAD_PATH = 'M-11 0L0 -14L11 0Z';

interface ArrowGraphicProps {
  maneuver: ArrowManeuver;
  color?: ColorRole;
}

/** Render inside an `Svg` that has `ARROW_VIEW_BOX`. */
export function ArrowGraphic({ maneuver, color = 'text' }: ArrowGraphicProps) {
  const { colors } = useTheme();
  const { path, head, contextPath, isMirrored } = getArrowShape(maneuver);
  return (
    <G
      transform={isMirrored ? MIRROR_TRANSFORM : undefined}
      fill="none"
      stroke={colors[color]}
      strokeWidth={7}
      strokeLinejoin="round"
    >
      {contextPath ? <Path d={contextPath} stroke={colors.controlBorder} /> : null}
      <Path d={path} />
      <Path
        d={HEAD_PATH}
        transform={`translate(${head.x} ${head.y}) rotate(${head.angleDeg})`}
        fill={colors[color]}
        strokeWidth={3}
      />
    </G>
  );
}

export function ManeuverArrow({ maneuver, size }: { maneuver: ArrowManeuver; size: number }) {
  const icon = STOP_ICONS[maneuver.type];
  if (icon && maneuver.direction !== 'u_turn') {
    return <Icon name={icon} size={size} />;
  }
  return (
    <Svg width={size} height={size} viewBox={ARROW_VIEW_BOX}>
      <ArrowGraphic maneuver={maneuver} />
    </Svg>
  );
}

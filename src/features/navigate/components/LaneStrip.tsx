import type { Lane, Maneuver } from '@spanwise/core';
import { useTranslation } from 'react-i18next';
import Svg from 'react-native-svg';
import styled from 'styled-components/native';
import { Row } from '../../../shared/components';
import { radii } from '../../../shared/constants/theme';
import { ARROW_VIEW_BOX, ArrowGraphic } from './ManeuverArrow';

const ARROW_SIZE = 32;

interface LaneStripProps {
  lanes: readonly Lane[];
  drivingSide: Maneuver['drivingSide'];
}

export function LaneStrip({ lanes, drivingSide }: LaneStripProps) {
  const { t } = useTranslation('navigate');
  const activeLanes = lanes.flatMap((lane, index) => (lane.isActive ? index + 1 : [])).join(', ');
  const label = t('maneuver.lanes', { activeLanes, laneCount: lanes.length });
  return (
    <Row accessible role="img" aria-label={label} $gap="xs" $justify="center">
      {lanes.map(({ directions, isActive }, index) => (
        <LaneCell key={index} $isActive={isActive}>
          {directions.map(direction => (
            <ArrowSlot key={direction}>
              <Svg width="100%" height={ARROW_SIZE} viewBox={ARROW_VIEW_BOX}>
                <ArrowGraphic
                  maneuver={{ type: 'turn', direction, drivingSide }}
                  color={isActive ? 'text' : 'controlBorder'}
                />
              </Svg>
            </ArrowSlot>
          ))}
        </LaneCell>
      ))}
    </Row>
  );
}

const LaneCell = styled.View<{ $isActive: boolean }>`
  flex: 1;
  flex-direction: row;
  align-items: center;
  justify-content: center;
  max-width: 60px;
  height: 40px;
  border: 2px solid ${({ theme, $isActive }) => theme.colors[$isActive ? 'accent' : 'surface']};
  border-radius: ${radii.field}px;
  background-color: ${({ theme, $isActive }) => theme.colors[$isActive ? 'selected' : 'surface']};
`;

const ArrowSlot = styled.View`
  flex-shrink: 1;
  width: ${ARROW_SIZE}px;
`;

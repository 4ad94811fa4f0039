import type { Maneuver } from '@spanwise/core';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { i18n } from '../../../i18n';
import { Column, GlassPanel, Row } from '../../../shared/components';
import { radii, spacing, themeColor } from '../../../shared/constants/theme';
import { PROMPT_BANDS, type Instruction } from '../guidance/prompts';
import { useGuidance } from '../hooks/useTrip';
import { capitalizePhrase, formatAction } from '../speech/maneuverPhrases';
import { DistanceFigure, DrivingText } from './DrivingText';
import { LaneStrip } from './LaneStrip';
import { ManeuverArrow } from './ManeuverArrow';

const COUNTDOWN_DISTANCE_M = PROMPT_BANDS[0].maxDistanceM;
const LANE_DISTANCE_M = 500;
const MAX_NEXT_MANEUVER_GAP_M = 1000;

function formatActionLabel(maneuver: Maneuver): string {
  const { type, direction, exitNumber } = maneuver;
  if (exitNumber) {
    return i18n.t('navigate:maneuver.exit', { exitNumber });
  }
  if ((type === 'via' || type === 'arrive') && direction !== 'u_turn') {
    return i18n.t(`navigate:maneuver.${type}`);
  }
  return capitalizePhrase(formatAction(i18n.getFixedT(null, 'speech'), maneuver));
}

function CountdownBar({ offsetM }: { offsetM: number }) {
  const percent = useGuidance(({ progressM }) => {
    const fraction = 1 - (offsetM - progressM) / COUNTDOWN_DISTANCE_M;
    return Math.round(100 * Math.min(1, Math.max(0, fraction)));
  });
  return (
    <CountdownTrack>
      <CountdownFill style={{ width: `${percent ?? 0}%` }} />
    </CountdownTrack>
  );
}

function NextManeuverRow({ maneuver }: { maneuver: Maneuver }) {
  const { t } = useTranslation('navigate');
  return (
    <Row>
      <DrivingText variant="bodyStrong" color="secondary">
        {t('maneuver.then')}
      </DrivingText>
      <ManeuverArrow maneuver={maneuver} size={24} />
      <Column $fill>
        <DrivingText variant="bodyStrong" numberOfLines={1}>
          {formatActionLabel(maneuver)}
        </DrivingText>
      </Column>
    </Row>
  );
}

export function ManeuverCard({
  instruction,
  isCompact,
}: {
  instruction: Instruction;
  isCompact: boolean;
}) {
  const { t } = useTranslation('navigate');
  const { maneuver, nextManeuver, isChained } = instruction;
  const { distanceFromStartM: offsetM, lanes, roadNumber } = maneuver;
  const isNear = useGuidance(({ progressM }) => offsetM - progressM <= LANE_DISTANCE_M);
  const road = maneuver.toward ?? maneuver.roadName;
  const showsLanes = lanes && isNear;
  const isNextSoon =
    nextManeuver && nextManeuver.distanceFromStartM - offsetM <= MAX_NEXT_MANEUVER_GAP_M;
  const hasRoomForNext = !isCompact || (isChained && !showsLanes);

  return (
    <DrivingPanel role="region" aria-label={t('maneuver.label')}>
      <Row $gap={isCompact ? 'sm' : 'md'}>
        <ManeuverArrow maneuver={maneuver} size={isCompact ? 60 : 76} />
        <Column $fill $gap="none">
          <Row $justify="space-between">
            <DistanceFigure
              size={isCompact ? 36 : 44}
              color="accent"
              zeroLabel={t('now')}
              selectDistanceM={({ progressM }) => offsetM - progressM}
            />
            {roadNumber ? (
              <RoadShield>
                <DrivingText variant={isCompact ? 'captionStrong' : 'heading'} numberOfLines={1}>
                  {roadNumber}
                </DrivingText>
              </RoadShield>
            ) : null}
          </Row>
          <DrivingText
            variant={road ? 'bodyStrong' : 'title'}
            color={road ? 'secondary' : 'text'}
            numberOfLines={road ? 1 : 2}
          >
            {formatActionLabel(maneuver)}
          </DrivingText>
          {road ? (
            <DrivingText
              variant={isCompact ? 'heading' : 'title'}
              numberOfLines={isCompact ? 1 : 2}
            >
              {road}
            </DrivingText>
          ) : null}
        </Column>
      </Row>
      <CountdownBar offsetM={offsetM} />
      {showsLanes && <LaneStrip lanes={lanes} drivingSide={maneuver.drivingSide} />}
      {isNextSoon && hasRoomForNext && <NextManeuverRow maneuver={nextManeuver} />}
    </DrivingPanel>
  );
}

export const DrivingPanel = styled(GlassPanel)`
  padding: ${spacing.sm + spacing.xs}px ${spacing.md}px;
  background-color: ${themeColor('sheet')};
`;

const RoadShield = styled.View`
  flex-shrink: 1;
  padding: 0px ${spacing.xs}px;
  border: 2px solid ${themeColor('text')};
  border-radius: ${radii.field}px;
`;

const CountdownTrack = styled.View`
  height: 4px;
  overflow: hidden;
  border-radius: ${radii.pill}px;
  background-color: ${themeColor('border')};
`;

const CountdownFill = styled.View`
  height: 100%;
  background-color: ${themeColor('accent')};
`;

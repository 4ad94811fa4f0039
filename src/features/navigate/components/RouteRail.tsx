import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Icon } from '../../../shared/components';
import { mapColors, radii, spacing, themeColor } from '../../../shared/constants/theme';
import { listUpcomingWarnings } from '../guidance/selectors';
import type { GuidanceState } from '../guidance/state';
import { useGuidance } from '../hooks/useTrip';

const RAIL_WIDTH = 32;
const MIN_RAIL_HEIGHT = 140;
const TRACK_WIDTH = 4;
const PIN_SIZE = 14;

function toPercent({ prepared }: GuidanceState, offsetM: number): number {
  return Math.round((100 * offsetM) / Math.max(1, prepared.line.lengthM));
}

function listWarningPercents(guidance: GuidanceState): number[] {
  const warnings = listUpcomingWarnings(guidance);
  return [...new Set(warnings.map(warning => toPercent(guidance, warning.distanceFromStartM)))];
}

function getViaPercent(guidance: GuidanceState): number | null {
  const { viaOffsetM } = guidance.prepared.route;
  return viaOffsetM === null ? null : toPercent(guidance, viaOffsetM);
}

function Rail() {
  const { t } = useTranslation('navigate');
  const percent = useGuidance(guidance => toPercent(guidance, guidance.progressM)) ?? 0;
  const warningPercents = useGuidance(listWarningPercents) ?? [];
  const viaPercent = useGuidance(getViaPercent);
  return (
    <Capsule
      accessible
      role="progressbar"
      aria-label={t('rail')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Icon name="flag-checkered" size={18} />
      <Track>
        <Traveled style={{ height: `${percent}%` }} />
        {viaPercent !== null && <Pin $color={mapColors.via} style={{ bottom: `${viaPercent}%` }} />}
        {warningPercents.map(warningPercent => (
          <WarningPin
            key={warningPercent}
            $color={mapColors.warned}
            style={{ bottom: `${warningPercent}%` }}
          />
        ))}
        <Pin $color={mapColors.label} style={{ bottom: `${percent}%` }} />
      </Track>
    </Capsule>
  );
}

/** The whole trip as a vertical line. It is left out when the space for it is too short. */
export function RouteRail() {
  const [hasRoom, setHasRoom] = useState(false);
  return (
    <Slot onLayout={({ nativeEvent }) => setHasRoom(nativeEvent.layout.height >= MIN_RAIL_HEIGHT)}>
      {hasRoom && <Rail />}
    </Slot>
  );
}

const Slot = styled.View`
  align-self: flex-end;
  width: ${RAIL_WIDTH}px;
  height: 100%;
  max-height: 240px;
  pointer-events: none;
`;

const Capsule = styled.View`
  flex: 1;
  align-items: center;
  gap: ${spacing.sm}px;
  padding: ${spacing.sm}px 0px ${spacing.md}px;
  border: 1px solid ${themeColor('border')};
  border-radius: ${radii.pill}px;
  background-color: ${themeColor('page')};
`;

const Track = styled.View`
  flex: 1;
  justify-content: flex-end;
  width: ${TRACK_WIDTH}px;
  border-radius: ${radii.pill}px;
  background-color: ${themeColor('controlBorder')};
`;

const Traveled = styled.View`
  border-radius: ${radii.pill}px;
  background-color: ${themeColor('accent')};
`;

const Pin = styled.View<{ $color: string }>`
  position: absolute;
  left: ${(TRACK_WIDTH - PIN_SIZE) / 2}px;
  width: ${PIN_SIZE}px;
  height: ${PIN_SIZE}px;
  margin-bottom: ${-PIN_SIZE / 2}px;
  border: 2px solid ${mapColors.casing};
  border-radius: ${radii.pill}px;
  background-color: ${({ $color }) => $color};
`;

const WarningPin = styled(Pin)`
  border-radius: 3px;
  transform: rotate(45deg);
`;

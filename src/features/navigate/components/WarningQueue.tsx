import type { Route, Warning } from '@spanwise/core';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Icon, Touchable } from '../../../shared/components';
import { sizes, spacing } from '../../../shared/constants/theme';
import { useAppNavigation } from '../../../shared/navigation/stack';
import { getBannerWarning, listUpcomingWarnings } from '../guidance/selectors';
import type { GuidanceState } from '../guidance/state';
import { getActiveWarnings, getWarningKey } from '../guidance/warnings';
import { useGuidance } from '../hooks/useTrip';
import { getWarningIcon } from '../warningDisplay';
import { DistanceFigure, DrivingText } from './DrivingText';
import { Pill, PILL_HEIGHT } from './Pill';

const MAX_VISIBLE_COUNT = 2;

function listQueuedWarnings(guidance: GuidanceState): Warning[] {
  const bannerWarning = getBannerWarning(guidance);
  return listUpcomingWarnings(guidance).filter(warning => warning !== bannerWarning);
}

interface QueuedWarningProps {
  route: Route;
  warning: Warning;
  showsName: boolean;
}

function QueuedWarning({ route, warning, showsName }: QueuedWarningProps) {
  const isActive = useGuidance(guidance => getActiveWarnings(guidance).includes(warning)) === true;
  const color = isActive ? 'onBright' : 'text';
  return (
    <Pill $tone="caution" $isFilled={isActive} $canShrink={showsName}>
      <Icon name={getWarningIcon(route, warning)} color={isActive ? color : 'caution'} size={20} />
      {showsName && (
        <DrivingText variant="bodyStrong" color={color} numberOfLines={1}>
          {warning.name}
        </DrivingText>
      )}
      <DistanceFigure
        size={20}
        color={color}
        selectDistanceM={({ progressM }) => warning.distanceFromStartM - progressM}
      />
    </Pill>
  );
}

/** The warned structures after the one in the banner. Opens the Warnings list. */
export function WarningQueue() {
  const { t } = useTranslation('navigate');
  const navigation = useAppNavigation();
  const route = useGuidance(({ prepared }) => prepared.route);
  const warnings = useGuidance(listQueuedWarnings) ?? [];
  if (route === null || warnings.length === 0) {
    return null;
  }
  return (
    <Queue accessibilityLabel={t('queue')} onPress={() => navigation.navigate('Warnings')}>
      {warnings.slice(0, MAX_VISIBLE_COUNT).map((warning, index) => (
        <QueuedWarning
          key={getWarningKey(warning)}
          route={route}
          warning={warning}
          showsName={index === 0}
        />
      ))}
    </Queue>
  );
}

/** The negative margin gives a full touch target that takes only the height of a pill. */
const Queue = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  align-self: flex-start;
  gap: ${spacing.xs}px;
  max-width: 100%;
  margin: ${(PILL_HEIGHT - sizes.drivingTouchTarget) / 2}px 0px;
`;

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Column, Icon, IconDisc, Row } from '../../../shared/components';
import type { Tone } from '../../../shared/constants/theme';
import { getCurrentInstruction } from '../guidance/prompts';
import { getRelativeDirection } from '../guidance/returnToRoute';
import { getGuidanceMode } from '../guidance/selectors';
import { useLocationAccess } from '../hooks/useLocationAccess';
import { useGuidance, useTrip } from '../hooks/useTrip';
import { DistanceFigure, DrivingText } from './DrivingText';
import { DrivingPanel, ManeuverCard } from './ManeuverCard';

const DISC_SIZE = 64;
const POINTER_STEP_DEG = 10;

/** Points at the nearest part of the route, relative to the vehicle's heading. */
function RoutePointer({ tone }: { tone: Tone }) {
  const angleDeg = useGuidance(({ returnTarget }) => {
    const bearingDeg = returnTarget?.relativeBearingDeg ?? null;
    return bearingDeg === null
      ? null
      : Math.round(bearingDeg / POINTER_STEP_DEG) * POINTER_STEP_DEG;
  });
  return (
    <View style={{ transform: [{ rotate: `${angleDeg ?? 0}deg` }] }}>
      <Icon
        name={angleDeg === null ? 'map-marker-distance' : 'arrow-up-circle'}
        color={tone}
        size={DISC_SIZE}
      />
    </View>
  );
}

interface OffRouteCardProps {
  mode: 'approaching' | 'rerouting' | 'returning';
  isCompact: boolean;
}

function OffRouteCard({ mode, isCompact }: OffRouteCardProps) {
  const { t } = useTranslation('navigate');
  const failure = useGuidance(({ reroute }) => reroute.failure);
  const direction = useGuidance(
    ({ returnTarget }) => returnTarget && getRelativeDirection(returnTarget),
  );
  const tone = mode === 'approaching' ? 'accent' : 'caution';
  const reason = failure ? t(`rerouteFailures.${failure}`) : '';
  return (
    <DrivingPanel tone={tone}>
      <DrivingText role="heading" variant={isCompact ? 'heading' : 'title'}>
        {t(`modes.${mode}`)}
      </DrivingText>
      <Row $gap="md">
        <RoutePointer tone={tone} />
        <Column $fill $gap="none">
          <DistanceFigure
            size={36}
            color={tone}
            selectDistanceM={({ returnTarget }) => returnTarget?.distanceM ?? 0}
          />
          <DrivingText variant="heading">{t(`directions.${direction ?? 'unknown'}`)}</DrivingText>
        </Column>
      </Row>
      <DrivingText variant="caption" color="secondary">
        {t(`modeHints.${mode}`, { reason })}
      </DrivingText>
    </DrivingPanel>
  );
}

function IdleCard({ mode }: { mode: 'locating' | 'paused' }) {
  const { t } = useTranslation('navigate');
  const resumeTrip = useTrip(state => state.resumeTrip);
  return (
    <DrivingPanel>
      <Row $gap="md">
        <IconDisc name={mode === 'paused' ? 'pause' : 'crosshairs-question'} size={DISC_SIZE} />
        <Column $fill $gap="none">
          <DrivingText role="heading" variant="title">
            {t(`modes.${mode}`)}
          </DrivingText>
          <DrivingText color="secondary">{t(`modeHints.${mode}`)}</DrivingText>
        </Column>
      </Row>
      {mode === 'paused' && (
        <Button isLarge icon="play" label={t('controls.resume')} onPress={resumeTrip} />
      )}
    </DrivingPanel>
  );
}

function LocationLostCard() {
  const { t } = useTranslation('navigate');
  const { openSettings } = useLocationAccess();
  return (
    <DrivingPanel role="alert" tone="danger">
      <DrivingText variant="title">{t('permission.title')}</DrivingText>
      <DrivingText color="secondary">{t('permission.denied')}</DrivingText>
      <Button isLarge icon="cog" label={t('permission.openSettings')} onPress={openSettings} />
    </DrivingPanel>
  );
}

/** The top card: what the driver should do next. */
export function GuidanceCard({ isCompact }: { isCompact: boolean }) {
  const mode = useGuidance(getGuidanceMode);
  const instruction = useGuidance(getCurrentInstruction);
  const isLocationLost = useTrip(({ trip }) => trip?.hasLocationAccess === false);
  if (isLocationLost) {
    return <LocationLostCard />;
  }
  switch (mode) {
    case null:
      return null;
    case 'following':
      return instruction && <ManeuverCard instruction={instruction} isCompact={isCompact} />;
    case 'locating':
    case 'paused':
      return <IdleCard mode={mode} />;
    default:
      return <OffRouteCard mode={mode} isCompact={isCompact} />;
  }
}

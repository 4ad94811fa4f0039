import moment from 'moment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, type ViewProps } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import styled from 'styled-components/native';
import {
  Button,
  Column,
  Divider,
  Icon,
  MapSheet,
  Row,
  SlideIn,
  Touchable,
} from '../../../shared/components';
import { spacing } from '../../../shared/constants/theme';
import { useAppNavigation } from '../../../shared/navigation/stack';
import { formatDuration, formatVehicleSize } from '../../../shared/wording';
import { useRecord, useSettings } from '../../../store/hooks';
import { getRemainingDistanceM, getRemainingDurationS } from '../guidance/arrival';
import type { GuidanceState } from '../guidance/state';
import { useDistanceText, useGuidance, useTrip } from '../hooks/useTrip';
import { DrivingText, Figure } from './DrivingText';

const SWIPE_DISTANCE = 16;

function formatArrivalTime(guidance: GuidanceState): string | null {
  const { lastFix } = guidance.fixFilter;
  return (
    lastFix &&
    moment(lastFix.timestampMs).add(getRemainingDurationS(guidance), 'seconds').format('h:mm a')
  );
}

function RemainingTrip() {
  const { t } = useTranslation('navigate');
  const duration = useGuidance(guidance => formatDuration(getRemainingDurationS(guidance)));
  const distance = useDistanceText(getRemainingDistanceM);
  const arrivalTime = useGuidance(formatArrivalTime);
  return (
    <Column $fill $gap="none">
      <Figure $size={28} numberOfLines={1} adjustsFontSizeToFit>
        {duration}
      </Figure>
      <DrivingText variant="bodyStrong" color="secondary" numberOfLines={1} adjustsFontSizeToFit>
        {arrivalTime ? t('progress', { distance, arrivalTime }) : distance}
      </DrivingText>
    </Column>
  );
}

function TripDetails({ onAction }: { onAction: () => void }) {
  const { t } = useTranslation('navigate');
  const navigation = useAppNavigation();
  const units = useSettings(settings => settings.units);
  const destinationName = useTrip(({ trip }) => trip?.details.destinationName ?? '');
  const vehicle = useRecord(
    'vehicles',
    useTrip(({ trip }) => trip?.plannedRoute.vehicleId),
  );
  const isPaused = useGuidance(({ tripState }) => tripState) === 'paused';
  const pauseTrip = useTrip(state => state.pauseTrip);

  function handleWarnings() {
    onAction();
    navigation.navigate('Warnings');
  }

  function handlePause() {
    onAction();
    pauseTrip();
  }

  return (
    <Column>
      <Divider />
      <Row>
        <Column $fill>
          <Button
            isLarge
            variant="secondary"
            label={t('warnings.title')}
            onPress={handleWarnings}
          />
        </Column>
        <Column $fill>
          <Button
            isLarge
            variant="secondary"
            label={t('controls.pause')}
            isDisabled={isPaused}
            onPress={handlePause}
          />
        </Column>
      </Row>
      <Column $gap="none">
        <DrivingText variant="bodyStrong" numberOfLines={1}>
          {t('resume.destination', { destination: destinationName })}
        </DrivingText>
        {vehicle && (
          <DrivingText variant="caption" color="caution">
            {formatVehicleSize(vehicle, units)}
          </DrivingText>
        )}
      </Column>
    </Column>
  );
}

export function TripSheet({
  onEnd,
  onLayout,
}: { onEnd: () => void } & Pick<ViewProps, 'onLayout'>) {
  const { t } = useTranslation('navigate');
  const [isExpanded, setIsExpanded] = useState(false);
  const swipe = usePanGesture({
    runOnJS: true,
    activeOffsetY: [-SWIPE_DISTANCE, SWIPE_DISTANCE],
    onDeactivate: ({ translationY }) => setIsExpanded(translationY < 0),
  });
  return (
    <Sheet onLayout={onLayout} $isExpanded={isExpanded}>
      <GestureDetector gesture={swipe}>
        <Row $gap="none" collapsable={false}>
          <RemainingTrip />
          <Toggle
            accessibilityLabel={t(isExpanded ? 'controls.hideDetails' : 'controls.showDetails')}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          >
            <Icon name={isExpanded ? 'chevron-down' : 'chevron-up'} color="accent" size={28} />
          </Toggle>
          <EndSlot>
            <Button isLarge variant="danger" label={t('controls.end')} onPress={onEnd} />
          </EndSlot>
        </Row>
      </GestureDetector>
      {isExpanded && (
        <ScrollView>
          <SlideIn startOffset={spacing.lg}>
            <TripDetails onAction={() => setIsExpanded(false)} />
          </SlideIn>
        </ScrollView>
      )}
    </Sheet>
  );
}

const Sheet = styled(MapSheet)<{ $isExpanded: boolean }>`
  flex-shrink: ${({ $isExpanded }) => ($isExpanded ? 1 : 0)};
  padding-top: ${spacing.sm + spacing.xs}px;
`;

const EndSlot = styled.View`
  min-width: 24%;
`;

const Toggle = styled(Touchable)`
  align-items: center;
  justify-content: center;
  margin-left: ${-spacing.md}px;
`;

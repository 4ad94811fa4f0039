import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import styled from 'styled-components/native';
import { Column, Row, SlideIn } from '../../../shared/components';
import { radii, spacing, themeColor } from '../../../shared/constants/theme';
import type { GuidanceState } from '../guidance/state';
import { DistanceFigure, DrivingText } from './DrivingText';

export const ALERT_SIGN_SIZE = 56;
const PULSE_SCALE = 1.16;
const PULSE_DURATION_MS = 400;
/** Even, so that the sign ends at its normal size. */
const PULSE_REPEAT_COUNT = 8;

interface AlertBannerProps {
  tone: 'caution' | 'danger';
  accessibilityLabel?: string;
  sign: ReactNode;
  title: string;
  message: string;
  selectDistanceM?: (guidance: GuidanceState) => number;
}

export function AlertBanner({
  tone,
  sign,
  title,
  message,
  selectDistanceM,
  accessibilityLabel = title,
}: AlertBannerProps) {
  const { t } = useTranslation('navigate');
  const scale = useSharedValue(1);
  useEffect(() => {
    scale.set(
      withRepeat(
        withTiming(PULSE_SCALE, { duration: PULSE_DURATION_MS }),
        PULSE_REPEAT_COUNT,
        true,
      ),
    );
  }, [scale]);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <SlideIn startOffset={-spacing.xl}>
      <Banner role="alert" aria-label={accessibilityLabel} $tone={tone}>
        <Animated.View style={pulseStyle}>{sign}</Animated.View>
        <Column $fill $gap="none">
          <Row $justify="space-between">
            <DrivingText variant="heading" color="onBright" numberOfLines={2}>
              {title}
            </DrivingText>
            {selectDistanceM && (
              <DistanceFigure
                size={28}
                color="onBright"
                zeroLabel={t('now')}
                selectDistanceM={selectDistanceM}
              />
            )}
          </Row>
          <DrivingText variant="bodyStrong" color="onBright" numberOfLines={3}>
            {message}
          </DrivingText>
        </Column>
      </Banner>
    </SlideIn>
  );
}

const Banner = styled(Row)<{ $tone: AlertBannerProps['tone'] }>`
  gap: ${spacing.sm + spacing.xs}px;
  padding: ${spacing.sm}px ${spacing.sm + spacing.xs}px;
  border: 1.5px solid ${themeColor('onBright')};
  border-radius: ${radii.panel}px;
  background-color: ${({ theme, $tone }) => theme.colors[$tone]};
`;

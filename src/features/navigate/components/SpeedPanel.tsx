import { formatSpeed, toDisplaySpeed } from '@spanwise/core';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Column, LimitRoundel, Row } from '../../../shared/components';
import { radii, spacing, themeColor, type ColorRole } from '../../../shared/constants/theme';
import { useSettings } from '../../../store/hooks';
import { getCurrentSpeedKmh, getSpeedAdvice, isOverAdvisedSpeed } from '../guidance/speedAdvice';
import { useGuidance } from '../hooks/useTrip';
import { DrivingText, Figure } from './DrivingText';

const DIAL_SIZE = 88;
const ROUNDEL_SIZE = 72;
const UNKNOWN_FIGURE = '–';

function SpeedDial() {
  const { t } = useTranslation('navigate');
  const units = useSettings(settings => settings.units);
  const isOver = useGuidance(isOverAdvisedSpeed) === true;
  const speed = useGuidance(guidance => {
    const speedKmh = getCurrentSpeedKmh(guidance);
    return speedKmh === null ? null : toDisplaySpeed(speedKmh, units, 'measured');
  });
  const label = speed ? t('speed.current', { ...speed }) : t('speed.currentUnknown');
  const ringColor = speed ? 'good' : 'controlBorder';
  return (
    <Column $align="center">
      <Dial
        accessible
        role="img"
        aria-label={label}
        $size={DIAL_SIZE}
        $ring={isOver ? 'onBright' : ringColor}
        $fill={isOver ? 'danger' : 'page'}
      >
        <Figure $size={34} $color={isOver ? 'onBright' : 'text'}>
          {speed?.amount ?? UNKNOWN_FIGURE}
        </Figure>
        {speed && (
          <DrivingText variant="label" color={isOver ? 'onBright' : 'secondary'}>
            {speed.unit}
          </DrivingText>
        )}
      </Dial>
      {isOver && (
        <Tag role="alert">
          <DrivingText
            variant="captionStrong"
            color="danger"
            allowFontScaling={false}
            numberOfLines={1}
          >
            {t('speed.slowDown')}
          </DrivingText>
        </Tag>
      )}
    </Column>
  );
}

function AdvisoryBadge() {
  const { t } = useTranslation('navigate');
  const units = useSettings(settings => settings.units);
  const advice = useGuidance(getSpeedAdvice);
  if (advice === null) {
    // A dash inside a roundel would look like a no-entry sign.
    return (
      <Dial
        accessible
        role="img"
        aria-label={t('speed.advisoryUnknown')}
        $size={ROUNDEL_SIZE}
        $ring="controlBorder"
        $fill="page"
      >
        <Figure $size={28}>{UNKNOWN_FIGURE}</Figure>
        <DrivingText variant="label" color="secondary">
          {t('speed.limit')}
        </DrivingText>
      </Dial>
    );
  }
  return (
    <Column $align="center">
      <LimitRoundel
        size={ROUNDEL_SIZE}
        figure={String(toDisplaySpeed(advice.limitKmh, units).amount)}
        accessibilityLabel={t('speed.advisory', { speed: formatSpeed(advice.limitKmh, units) })}
      />
      {advice.source !== 'road' && (
        <Tag>
          <DrivingText variant="label" allowFontScaling={false} numberOfLines={1}>
            {t(`speed.sources.${advice.source}`)}
          </DrivingText>
        </Tag>
      )}
    </Column>
  );
}

export function SpeedPanel() {
  return (
    <Row $align="flex-end">
      <SpeedDial />
      <AdvisoryBadge />
    </Row>
  );
}

const Dial = styled.View<{ $size: number; $ring: ColorRole; $fill: ColorRole }>`
  align-items: center;
  justify-content: center;
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  border: 5px solid ${({ theme, $ring }) => theme.colors[$ring]};
  border-radius: ${radii.pill}px;
  background-color: ${({ theme, $fill }) => theme.colors[$fill]};
`;

/** Sits across the bottom edge of a disc, so that showing it moves nothing. */
const Tag = styled.View`
  position: absolute;
  bottom: ${-spacing.sm}px;
  padding: 1px ${spacing.xs + 1}px;
  border-radius: ${radii.field}px;
  background-color: ${themeColor('onBright')};
`;

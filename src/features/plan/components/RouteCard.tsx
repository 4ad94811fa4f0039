import { formatDistance, type Route } from '@spanwise/core';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Icon, PressableCard, Row, Text } from '../../../shared/components';
import { radii, spacing } from '../../../shared/constants/theme';
import { getRouteColor } from '../../../shared/map';
import { formatDuration, formatNetworks } from '../../../shared/wording';
import { useSettings } from '../../../store/hooks';
import { findMainRoad } from '../utils/findMainRoad';
import { countWarnedStructures } from '../utils/response';

interface RouteCardProps {
  routes: readonly Route[];
  routeIndex: number;
  selectedIndex: number;
  onPress: () => void;
}

export function RouteCard({ routes, routeIndex, selectedIndex, onPress }: RouteCardProps) {
  const { t } = useTranslation('plan');
  const units = useSettings(settings => settings.units);
  const route = routes[routeIndex];
  const isSelected = routeIndex === selectedIndex;
  const count = countWarnedStructures(route);
  const warningTone = count > 0 ? 'caution' : 'good';

  const name = t('results.routeName', { number: routeIndex + 1 });
  const road = findMainRoad(route, routes);
  const viaRoad = road && t('results.viaRoad', { road });
  const duration = formatDuration(route.durationS);
  const distance = formatDistance(route.distanceM, units);
  const warnings = count > 0 ? t('results.warnings', { count }) : t('results.noWarnings');
  const networks = formatNetworks(route.networksUsed) || t('results.localRoads');

  return (
    <Container
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={[name, viaRoad, duration, distance, warnings, networks]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      $isSelected={isSelected}
    >
      <Row>
        <Swatch style={{ backgroundColor: getRouteColor(routeIndex, selectedIndex) }} />
        <Text
          variant="label"
          color={isSelected ? 'text' : 'secondary'}
          numberOfLines={1}
          style={roadNameStyle}
        >
          {viaRoad ?? name}
        </Text>
      </Row>
      <Row $align="baseline">
        <Text variant="heading">{duration}</Text>
        <Text variant="captionStrong" color="secondary">
          {distance}
        </Text>
      </Row>
      <Row $gap="xs">
        <Icon name={count > 0 ? 'alert' : 'check-circle'} color={warningTone} size={14} />
        <Text variant="label" color={warningTone}>
          {warnings}
        </Text>
      </Row>
      <Row $gap="xs">
        <Icon name="road-variant" color="secondary" size={14} />
        <Text variant="label" color="secondary">
          {networks}
        </Text>
      </Row>
    </Container>
  );
}

/** A long name must not widen its card so far that the next card is out of view. */
const roadNameStyle = { maxWidth: 170 };

const Container = styled(PressableCard)<{ $isSelected: boolean }>`
  flex-grow: 1;
  gap: 2px;
  padding: ${spacing.sm}px ${spacing.sm + spacing.xs}px;
  border: 1.5px solid ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'accent' : 'border']};
  background-color: ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'raised' : 'surface']};
`;

const Swatch = styled.View`
  width: ${spacing.md}px;
  height: 6px;
  border-radius: ${radii.pill}px;
`;

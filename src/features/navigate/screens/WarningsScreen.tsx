import { formatDistance, type Route, type Warning } from '@spanwise/core';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import {
  Badge,
  EmptyState,
  ListScreen,
  MenuRow,
  Row,
  RowCard,
  Text,
} from '../../../shared/components';
import { spacing } from '../../../shared/constants/theme';
import { useAppNavigation, type ScreenProps } from '../../../shared/navigation/stack';
import { useSettings } from '../../../store/hooks';
import { getWarningKey, isWarningPassed } from '../guidance/warnings';
import { useDistanceText, useGuidance } from '../hooks/useTrip';
import { formatWarningHazards, getWarningIcon } from '../warningDisplay';

interface WarningRowProps {
  route: Route;
  warning: Warning;
  isCurrentTrip: boolean;
}

function DistanceAhead({ warning }: { warning: Warning }) {
  const { t } = useTranslation('navigate');
  const isPassed = useGuidance(({ progressM }) => isWarningPassed(warning, progressM));
  const distance = useDistanceText(({ progressM }) => warning.distanceFromStartM - progressM);
  return isPassed ? t('warnings.passed') : t('warnings.ahead', { distance });
}

function WarningRow({ route, warning, isCurrentTrip }: WarningRowProps) {
  const { t } = useTranslation('navigate');
  const navigation = useAppNavigation();
  const units = useSettings(settings => settings.units);
  const distance = formatDistance(warning.distanceFromStartM, units);
  return (
    <RowCard>
      <MenuRow
        icon={getWarningIcon(route, warning)}
        tone="caution"
        title={warning.name}
        subtitle={formatWarningHazards(route, warning, units)}
        onPress={() =>
          navigation.navigate('RouteStructure', { route, structureId: warning.structureId })
        }
      >
        <Position $wrap>
          <Badge tone="caution" label={t(`warnings.severities.${warning.severity}`)} />
          <Text variant="captionStrong">
            {isCurrentTrip ? (
              <DistanceAhead warning={warning} />
            ) : (
              t('warnings.fromStart', { distance })
            )}
          </Text>
        </Position>
      </MenuRow>
    </RowCard>
  );
}

/** Lists the warnings of `params.route`, or of the current trip when there is no parameter. */
export function WarningsScreen({ route: { params } }: ScreenProps<'Warnings'>) {
  const { t } = useTranslation('navigate');
  const tripRoute = useGuidance(({ prepared }) => prepared.route);
  const route = params?.route ?? tripRoute;
  if (route === null) {
    return null;
  }
  return (
    <ListScreen
      data={route.warnings}
      keyExtractor={getWarningKey}
      renderItem={({ item }) => (
        <WarningRow route={route} warning={item} isCurrentTrip={route === tripRoute} />
      )}
      ListEmptyComponent={
        <EmptyState
          icon="check-circle-outline"
          tone="good"
          title={t('warnings.emptyTitle')}
          message={t('warnings.emptyMessage')}
        />
      }
    />
  );
}

const Position = styled(Row)`
  margin-top: ${spacing.sm}px;
`;

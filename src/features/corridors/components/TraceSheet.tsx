import { formatDistance, type RoadSpan } from '@spanwise/core';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import styled from 'styled-components/native';
import {
  Button,
  Column,
  LoadingState,
  MapSheet,
  Notice,
  Row,
  Text,
  ViolationRow,
} from '../../../shared/components';
import { spacing } from '../../../shared/constants/theme';
import { isApiError } from '../../../shared/services/ApiError';
import { useSettings } from '../../../store/hooks';
import { FailureNotice } from '../../plan/components/FailureNotice';
import { PlanSheet } from '../../plan/components/PlanSheet';
import type { Trace } from '../hooks/useTrace';
import { listRoads } from '../utils/listRoads';

function RoadRow({ road, number }: { road: RoadSpan; number: number }) {
  const { t } = useTranslation('wording');
  const units = useSettings(settings => settings.units);
  return (
    <Row $align="baseline">
      <RoadNumber variant="label" color="accent">
        {number}
      </RoadNumber>
      <Column $fill>
        <Text variant="bodyStrong" color={road.name ? 'text' : 'secondary'}>
          {road.name ?? t('unnamedRoad')}
        </Text>
      </Column>
      <Text variant="caption" color="secondary">
        {formatDistance(road.endM - road.startM, units)}
      </Text>
    </Row>
  );
}

function TraceFailure({ trace: { error, violations, retryRequest } }: { trace: Trace }) {
  const { t } = useTranslation(['corridors', 'common']);
  const units = useSettings(settings => settings.units);
  if (isApiError(error, 'unreachable')) {
    return (
      <Notice
        tone="caution"
        icon="cloud-off-outline"
        message={t('editor.offline')}
        action={{ label: t('common:retry'), onPress: retryRequest }}
      />
    );
  }
  if (error !== undefined) {
    return (
      <FailureNotice
        error={error}
        title={t('editor.failed')}
        onRetry={isApiError(error, 'invalid') ? undefined : retryRequest}
      />
    );
  }
  return (
    <>
      <Text role="heading" variant="heading" color="danger">
        {t('editor.blocked')}
      </Text>
      <Text variant="caption" color="secondary">
        {t(violations.length > 0 ? 'editor.blockedHint' : 'editor.disconnected')}
      </Text>
      {violations.map((violation, index) => (
        <ViolationRow key={index} violation={violation} units={units} />
      ))}
    </>
  );
}

export function TraceSheet({ trace, onConfirm }: { trace: Trace; onConfirm: () => void }) {
  const { t } = useTranslation('corridors', { keyPrefix: 'editor' });
  const units = useSettings(settings => settings.units);
  const { corridor, isLoading } = trace;

  if (!corridor) {
    return (
      <PlanSheet>
        {isLoading ? <LoadingState message={t('tracing')} /> : <TraceFailure trace={trace} />}
      </PlanSheet>
    );
  }
  const roads = listRoads(corridor.roads);
  const summary = t('roads', {
    length: formatDistance(corridor.distanceM, units),
    count: roads.length,
  });
  return (
    <RoadSheet>
      <Text role="heading" variant="heading">
        {summary}
      </Text>
      <ScrollView persistentScrollbar>
        <Column>
          <Text variant="caption" color="secondary">
            {t('adjustHint')}
          </Text>
          {roads.map((road, index) => (
            <RoadRow key={index} road={road} number={index + 1} />
          ))}
        </Column>
      </ScrollView>
      <Button
        icon="check"
        label={t(isLoading ? 'tracing' : 'confirm')}
        isLoading={isLoading}
        onPress={onConfirm}
      />
    </RoadSheet>
  );
}

/** The height is fixed, so that a longer list never covers the point that was just tapped. */
const RoadSheet = styled(MapSheet)`
  height: 41%;
`;

const RoadNumber = styled(Text)`
  min-width: ${spacing.md}px;
`;

import {
  isObstacle,
  type LatLon,
  type RouteRequest,
  type RouteResponse,
  type Violation,
} from '@spanwise/core';
import { useTranslation } from 'react-i18next';
import { Button, Column, Notice, Text, Touchable, ViolationRow } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation/stack';
import { describeViolation } from '../../../shared/wording';
import { useIsManager, useSettings } from '../../../store/hooks';
import { getViolationKey, listViolations } from '../utils/response';
import { toLatLon } from '../utils/stops';
import { HiddenRoutes } from './HiddenRoutes';
import { PlanSheet } from './PlanSheet';
import { ResultHeader } from './ResultHeader';

function BlockerRow({
  violation,
  onShow,
}: {
  violation: Violation;
  onShow: (point: LatLon) => void;
}) {
  const { t } = useTranslation('plan');
  const units = useSettings(settings => settings.units);
  const row = <ViolationRow violation={violation} units={units} />;
  if (!isObstacle(violation)) {
    return row;
  }
  const { subject, reason, remedies } = describeViolation(violation, units);
  return (
    <Touchable
      accessibilityLabel={[subject, reason, ...remedies].join('. ')}
      accessibilityHint={t('noRoute.showOnMap')}
      onPress={() => onShow(toLatLon(violation))}
    >
      {row}
    </Touchable>
  );
}

interface NoRouteSheetProps {
  request: RouteRequest;
  response: RouteResponse;
  onShowPoint: (point: LatLon) => void;
  onChangeInputs: () => void;
}

export function NoRouteSheet({
  request,
  response,
  onShowPoint,
  onChangeInputs,
}: NoRouteSheetProps) {
  const { t } = useTranslation('plan');
  const navigation = useAppNavigation();
  const isManager = useIsManager();
  const cause = response.noRoute?.cause ?? 'blocked';
  const violations = listViolations(response);
  const needsCorridor =
    cause === 'no_network_data' || violations.some(violation => violation.rule === 'network_share');

  function openCorridorEditor() {
    const { permitId, networks, origin, via, destination } = request;
    const points = (via ? [origin, via, destination] : [origin, destination]).map(toLatLon);
    navigation.navigate('CorridorEditor', { permitId, networks, points });
  }

  return (
    <PlanSheet
      header={
        <ResultHeader
          title={t('noRoute.title')}
          isCompliant={false}
          onChangeInputs={onChangeInputs}
        />
      }
      footer={
        needsCorridor &&
        isManager && (
          <Button
            label={t('noRoute.addCorridor')}
            icon="map-marker-path"
            onPress={openCorridorEditor}
          />
        )
      }
    >
      <Text variant="caption" color="secondary">
        {t(`noRoute.${cause}`)}
      </Text>
      <Column $gap="none">
        {violations.map(violation => (
          <BlockerRow key={getViolationKey(violation)} violation={violation} onShow={onShowPoint} />
        ))}
      </Column>
      {needsCorridor && !isManager && <Notice message={t('noRoute.askManager')} />}
      {response.hiddenCount > 0 && <HiddenRoutes response={response} />}
    </PlanSheet>
  );
}

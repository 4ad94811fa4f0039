import type { Hazard, Route, RouteStructure, Violation } from '@spanwise/core';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import {
  Button,
  Card,
  Column,
  ListScreen,
  Notice,
  Section,
  ViolationRow,
} from '../../../shared/components';
import { spacing } from '../../../shared/constants/theme';
import type { ScreenProps } from '../../../shared/navigation/stack';
import { useSettings } from '../../../store/hooks';
import { useRouteVerification } from '../../../store/useRouteVerification';
import { listViolationsAhead } from '../../navigate/guidance/routeClosure';
import { LastCheckNotice } from '../../offline/components/LastCheckNotice';
import { usePlanAgain } from '../../offline/hooks/usePlanAgain';
import { RouteActions } from '../components/RouteActions';
import { OffNetworkSection, RoadDataNote } from '../components/RouteFootnotes';
import { RouteNotices } from '../components/RouteNotices';
import { RoutePreview } from '../components/RoutePreview';
import { RouteStructureRow } from '../components/RouteStructureRow';
import { RouteSummary } from '../components/RouteSummary';
import { getViolationKey } from '../utils/response';

/** The warnings in a list this short need no list of their own. */
const SHORT_LIST_LENGTH = 3;

/** A structure that is passed twice has a warning for each pass. */
function getHazards({ warnings }: Route, { id, endM }: RouteStructure): Hazard[] {
  return (
    warnings.find(warning => warning.structureId === id && warning.endM === endM)?.hazards ?? []
  );
}

function FailureCard({ violations }: { violations: readonly Violation[] }) {
  const { t } = useTranslation('routeDetail');
  const units = useSettings(settings => settings.units);
  return (
    <Card>
      <Notice tone="danger" title={t('failed.title')} />
      {violations.map(violation => (
        <ViolationRow key={getViolationKey(violation)} violation={violation} units={units} />
      ))}
    </Card>
  );
}

export function RouteDetailScreen({ navigation, route: { params } }: ScreenProps<'RouteDetail'>) {
  const { t } = useTranslation('routeDetail');
  const { destinationName } = params;
  const verification = useRouteVerification(params.route);
  const { route } = verification;
  const violations = listViolationsAhead(verification.violations, 0);
  const { structures, offNetworkSpans } = route;
  const isCompliant = violations.length === 0;
  const planAgain = usePlanAgain(route, destinationName);

  const header = (
    <Column $gap="lg">
      <Column>
        {isCompliant ? <RoutePreview route={route} /> : <FailureCard violations={violations} />}
        <RouteSummary route={route} destinationName={destinationName} isCompliant={isCompliant} />
        <LastCheckNotice verification={verification} />
        <RouteNotices route={route} />
      </Column>
      <Section
        title={t('structures.title', { count: structures.length })}
        description={structures.length === 0 ? t('structures.none') : undefined}
      >
        {route.warnings.length > 0 && structures.length > SHORT_LIST_LENGTH && (
          <Button
            label={t('structures.showWarnings')}
            icon="alert-outline"
            variant="secondary"
            onPress={() => navigation.navigate('Warnings', { route })}
          />
        )}
      </Section>
    </Column>
  );

  const actions = isCompliant ? (
    <RouteActions {...params} />
  ) : (
    <Button label={t('failed.action')} icon="directions" isLarge onPress={planAgain} />
  );

  return (
    <ListScreen
      data={structures}
      keyExtractor={({ id, startM }) => `${id} ${startM}`}
      renderItem={({ item }) => (
        <RouteStructureRow
          structure={item}
          hazards={getHazards(route, item)}
          onPress={() => navigation.navigate('RouteStructure', { route, structureId: item.id })}
        />
      )}
      ListHeaderComponent={header}
      ListFooterComponent={
        <Footnotes $gap="md">
          {offNetworkSpans.length > 0 && <OffNetworkSection spans={offNetworkSpans} />}
          <RoadDataNote {...route.roadData} />
        </Footnotes>
      }
      footer={actions}
    />
  );
}

const Footnotes = styled(Column)`
  padding-top: ${spacing.md}px;
`;

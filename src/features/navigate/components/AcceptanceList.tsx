import type { Route } from '@spanwise/core';
import { Fragment } from 'react';
import { Divider, ListRow, RowCard } from '../../../shared/components';
import { formatRouteNotice } from '../../../shared/wording';
import { useSettings } from '../../../store/hooks';
import type { Acceptance } from '../guidance/acceptances';
import { formatWarningHazards } from '../warningDisplay';

function AcceptanceRow({ route, acceptance }: { route: Route; acceptance: Acceptance }) {
  const units = useSettings(settings => settings.units);
  if (acceptance.type === 'notice') {
    return (
      <ListRow
        icon="alert-outline"
        tone="caution"
        title={formatRouteNotice(acceptance.notice, units)}
      />
    );
  }
  const { warning, hazard } = acceptance;
  return (
    <ListRow
      icon={hazard.type === 'condition' ? 'car-emergency' : 'help-rhombus-outline'}
      tone="caution"
      title={warning.name}
      subtitle={formatWarningHazards(route, { ...warning, hazards: [hazard] }, units)}
    />
  );
}

export function AcceptanceList({
  route,
  acceptances,
}: {
  route: Route;
  acceptances: readonly Acceptance[];
}) {
  return (
    <RowCard>
      {acceptances.map((acceptance, index) => (
        <Fragment key={acceptance.key}>
          {index > 0 && <Divider />}
          <AcceptanceRow route={route} acceptance={acceptance} />
        </Fragment>
      ))}
    </RowCard>
  );
}

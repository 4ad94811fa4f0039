import { formatSpeed, type Route } from '@spanwise/core';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../shared/components';
import { formatRouteNotice } from '../../../shared/wording';
import { useSettings } from '../../../store/hooks';

function joinDistinct(names: readonly string[]): string {
  return [...new Set(names)].join(', ');
}

/** What the driver must arrange or know before leaving. */
export function RouteNotices({ route }: { route: Route }) {
  const { t } = useTranslation('routeDetail');
  const units = useSettings(settings => settings.units);
  const { structures, notices, ferrySpans, permitSpeedLimitKmh } = route;
  const pilotedNames = structures
    .filter(({ condition }) => condition?.pilotRequired)
    .map(({ name }) => name);
  const ferryNames = ferrySpans.map(({ name }) => name ?? t('unnamedFerry'));
  const noticeMessages = notices.map(notice => formatRouteNotice(notice, units));
  return (
    <>
      {pilotedNames.length > 0 && (
        <Notice
          tone="caution"
          icon="car-emergency"
          title={t('pilot.title')}
          message={t('pilot.message', { structures: joinDistinct(pilotedNames) })}
        />
      )}
      {noticeMessages.map(message => (
        <Notice key={message} tone="caution" message={message} />
      ))}
      {permitSpeedLimitKmh !== null && (
        <Notice
          icon="speedometer-slow"
          message={t('permitSpeed', { speed: formatSpeed(permitSpeedLimitKmh, units) })}
        />
      )}
      {ferryNames.length > 0 && (
        <Notice icon="ferry" message={t('ferry', { names: joinDistinct(ferryNames) })} />
      )}
    </>
  );
}

import {
  formatCalendarDay,
  formatDistance,
  getCalendarDay,
  LOCAL_ACCESS_ALLOWANCE_M,
  MIN_NETWORK_SHARE,
  sumSpanLengthsM,
  type RoadSpan,
  type Route,
} from '@spanwise/core';
import { useTranslation } from 'react-i18next';
import { ListRow, RowCard, Section, Text } from '../../../shared/components';
import { useServices, useSettings } from '../../../store/hooks';

export function OffNetworkSection({ spans }: { spans: readonly RoadSpan[] }) {
  const { t } = useTranslation(['routeDetail', 'wording']);
  const units = useSettings(settings => settings.units);
  return (
    <Section
      title={t('offNetwork.title')}
      description={t('offNetwork.description', {
        total: formatDistance(sumSpanLengthsM(spans), units),
        allowance: formatDistance(LOCAL_ACCESS_ALLOWANCE_M, units),
        percent: Math.round((1 - MIN_NETWORK_SHARE) * 100),
      })}
    >
      <RowCard>
        {spans.map(({ name, startM, endM }) => (
          <ListRow
            key={startM}
            title={name ?? t('wording:unnamedRoad')}
            subtitle={
              startM === 0
                ? t('offNetwork.atStart')
                : t('offNetwork.position', { distance: formatDistance(startM, units) })
            }
            trailing={
              <Text variant="bodyStrong" color="caution">
                {formatDistance(endM - startM, units)}
              </Text>
            }
          />
        ))}
      </RowCard>
    </Section>
  );
}

export function RoadDataNote({ sourceDate, importedAt }: Route['roadData']) {
  const { t } = useTranslation('routeDetail');
  const { clock } = useServices();
  const date = formatCalendarDay(
    sourceDate ?? getCalendarDay(Date.parse(importedAt), clock.getTimeZone()),
  );
  return (
    <Text variant="caption" color="secondary">
      {t(sourceDate ? 'roadData.dated' : 'roadData.imported', { date })} {t('roadData.caution')}
    </Text>
  );
}

import { formatCalendarDay, getCalendarDay, type NetworkSource } from '@spanwise/core';
import { useTranslation } from 'react-i18next';
import { ListRow, Section } from '../../../shared/components';
import { SearchableRows } from '../../../shared/search/SearchableRows';
import { formatNetwork } from '../../../shared/wording';
import { useFleetData, useServices } from '../../../store/hooks';

function getSourceName(source: NetworkSource): string {
  return source.name;
}

export function NetworkSourceSection() {
  const { t } = useTranslation('settings', { keyPrefix: 'about.map' });
  const { clock } = useServices();
  const regions = useFleetData(state => state.fleet?.regionsEnabled);
  const sources = useFleetData(state => state.networkSources).filter(source =>
    regions?.includes(source.region),
  );

  function renderSource({ name, network, importedAt }: NetworkSource) {
    const date = formatCalendarDay(getCalendarDay(Date.parse(importedAt), clock.getTimeZone()));
    return (
      <ListRow
        key={`${network} ${name}`}
        title={name}
        subtitle={t('networkSource', { network: formatNetwork(network), date })}
      />
    );
  }

  if (sources.length === 0) {
    return null;
  }
  return (
    <Section title={t('networks')}>
      <SearchableRows items={sources} getText={getSourceName} renderItem={renderSource} />
    </Section>
  );
}

import { isPermitValid } from '@spanwise/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../shared/components';
import { useToday } from '../../../shared/hooks/useToday';
import type { ScreenProps } from '../../../shared/navigation/stack';
import { FilterChips, RecordListScreen } from '../../../shared/records';
import { useSearch } from '../../../shared/search/useSearch';
import { useFleetData, useIsManager, useRecords } from '../../../store/hooks';
import { listSelectableVehicles } from '../../plan/utils/selection';
import { VehicleCard } from '../components/VehicleCard';
import { getVehicleLabel, useSortedVehicles } from '../hooks/useSortedVehicles';

const FILTERS = ['inService', 'archived'] as const;

function usePermittedVehicleIds(): Set<string> {
  const permits = useRecords('permits');
  const today = useToday();
  return useMemo(() => {
    const validPermits = permits.filter(permit => isPermitValid(permit, today));
    return new Set(validPermits.map(permit => permit.vehicleId));
  }, [permits, today]);
}

export function VehiclesScreen({ navigation }: ScreenProps<'Vehicles'>) {
  const { t } = useTranslation('vehicles');
  const isManager = useIsManager();
  const memberId = useFleetData(state => state.member?.id);
  const vehicles = useSortedVehicles();
  const permittedIds = usePermittedVehicleIds();
  const [query, setQuery] = useState('');
  const [selectedFilter, setSelectedFilter] = useState<(typeof FILTERS)[number]>('inService');

  const vehiclesByFilter = useMemo(
    () => ({
      inService: listSelectableVehicles(vehicles, memberId),
      archived: vehicles.filter(vehicle => vehicle.archived),
    }),
    [vehicles, memberId],
  );
  const filters = FILTERS.filter(name => vehiclesByFilter[name].length > 0);
  const filter = filters.includes(selectedFilter) ? selectedFilter : (filters[0] ?? 'inService');
  const filterOptions = filters.map(value => ({
    value,
    label: t(`filters.${value}`, { count: vehiclesByFilter[value].length }),
  }));
  const matches = useSearch(vehiclesByFilter[filter], getVehicleLabel, query);

  return (
    <RecordListScreen
      items={matches}
      totalCount={vehicles.length}
      renderItem={({ item }) => (
        <VehicleCard vehicle={item} hasValidPermit={permittedIds.has(item.id)} />
      )}
      search={{ label: t('search'), query, onChange: setQuery }}
      listHeader={
        filters.length > 1 && (
          <FilterChips options={filterOptions} value={filter} onChange={setSelectedFilter} />
        )
      }
      emptyState={
        <EmptyState
          icon="truck-outline"
          title={t('empty.title')}
          message={t(isManager ? 'empty.manager' : 'empty.driver')}
        />
      }
      addAction={{ label: t('add'), onPress: () => navigation.navigate('VehicleForm') }}
    />
  );
}

import type { Vehicle } from '@spanwise/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Column, EmptyState, Icon, Row, Text } from '../../../shared/components';
import { VEHICLE_ICONS } from '../../../shared/constants/icons';
import { spacing } from '../../../shared/constants/theme';
import { useToday } from '../../../shared/hooks/useToday';
import type { ScreenProps } from '../../../shared/navigation/stack';
import { FilterChips, RecordListScreen } from '../../../shared/records';
import { useSearch } from '../../../shared/search/useSearch';
import { useIsManager, useRecords } from '../../../store/hooks';
import { useSortedVehicles } from '../../vehicles/hooks/useSortedVehicles';
import { PermitCard } from '../components/PermitCard';
import {
  getPermitItemText,
  listPermitsByFilter,
  PERMIT_FILTERS,
  type PermitFilter,
} from '../utils/permitList';

function VehicleHeading({ vehicle }: { vehicle: Vehicle }) {
  return (
    <HeadingRow>
      <Icon name={VEHICLE_ICONS[vehicle.type]} color="accent" size={18} />
      <Text role="heading" variant="captionStrong" color="accent" numberOfLines={1}>
        {vehicle.label}
      </Text>
    </HeadingRow>
  );
}

export function PermitsScreen({ navigation, route }: ScreenProps<'Permits'>) {
  const { t } = useTranslation(['permits', 'vehicles']);
  const vehicleId = route.params?.vehicleId;
  const isManager = useIsManager();
  const today = useToday();
  const permits = useRecords('permits');
  const vehicles = useSortedVehicles();
  const [query, setQuery] = useState('');
  const [selectedFilter, setSelectedFilter] = useState<PermitFilter>('all');

  const itemsByFilter = useMemo(() => {
    const listedVehicles = vehicleId ? vehicles.filter(({ id }) => id === vehicleId) : vehicles;
    return listPermitsByFilter(permits, listedVehicles, today);
  }, [permits, vehicles, vehicleId, today]);
  const filters = PERMIT_FILTERS.filter(name => itemsByFilter[name].length > 0);
  const filter = filters.includes(selectedFilter) ? selectedFilter : 'all';
  const filterOptions = filters.map(value => ({
    value,
    label: t(`filters.${value}`, { count: itemsByFilter[value].length }),
  }));
  const matches = useSearch(itemsByFilter[filter], getPermitItemText, query);

  const hasVehicle = vehicles.some(vehicle => !vehicle.archived);
  const managerMessage = t(hasVehicle ? 'empty.manager' : 'empty.noVehicle');
  return (
    <RecordListScreen
      items={matches}
      totalCount={itemsByFilter.all.length}
      renderItem={({ item, index }) => (
        <Column>
          {item.vehicle !== matches[index - 1]?.vehicle && (
            <VehicleHeading vehicle={item.vehicle} />
          )}
          <PermitCard permit={item.permit} />
        </Column>
      )}
      search={{ label: t('search'), query, onChange: setQuery }}
      listHeader={
        filters.length > 1 && (
          <FilterChips options={filterOptions} value={filter} onChange={setSelectedFilter} />
        )
      }
      emptyState={
        <EmptyState
          icon="file-document-outline"
          title={t('empty.title')}
          message={isManager ? managerMessage : t('empty.driver')}
        />
      }
      addAction={
        hasVehicle
          ? { label: t('add'), onPress: () => navigation.navigate('PermitForm', { vehicleId }) }
          : { label: t('vehicles:add'), onPress: () => navigation.navigate('VehicleForm') }
      }
    />
  );
}

const HeadingRow = styled(Row)`
  margin-top: ${spacing.sm}px;
`;

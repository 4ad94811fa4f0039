import type { Vehicle } from '@spanwise/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, OptionRow, SearchField, Text } from '../../../shared/components';
import { VEHICLE_ICONS } from '../../../shared/constants/icons';
import { useSearch } from '../../../shared/search/useSearch';
import { formatVehicleSize } from '../../../shared/wording';
import { useFleetData, useSettings } from '../../../store/hooks';
import { useActiveSelection } from '../hooks/useActiveSelection';
import { isAssignedTo } from '../utils/selection';

const MAX_UNSEARCHED_VEHICLES = 8;
const MAX_LISTED_VEHICLES = 30;

function getLabel(vehicle: Vehicle): string {
  return vehicle.label;
}

export function VehicleOptions({ onSelect }: { onSelect: (vehicle: Vehicle) => void }) {
  const { t } = useTranslation('plan');
  const { vehicles, vehicle: activeVehicle } = useActiveSelection();
  const units = useSettings(settings => settings.units);
  const memberId = useFleetData(fleetData => fleetData.member?.id);
  const [query, setQuery] = useState('');

  const matches = useSearch(vehicles, getLabel, query);
  const unlistedCount = matches.length - MAX_LISTED_VEHICLES;

  return (
    <Column $gap="xs">
      {vehicles.length > MAX_UNSEARCHED_VEHICLES && (
        <SearchField
          accessibilityLabel={t('vehicle.search')}
          value={query}
          onChangeText={setQuery}
        />
      )}
      {matches.slice(0, MAX_LISTED_VEHICLES).map(vehicle => (
        <OptionRow
          key={vehicle.id}
          icon={VEHICLE_ICONS[vehicle.type]}
          title={vehicle.label}
          subtitle={formatVehicleSize(vehicle, units)}
          isSelected={vehicle.id === activeVehicle?.id}
          onPress={() => onSelect(vehicle)}
        >
          {isAssignedTo(vehicle, memberId) && (
            <Text variant="label" color="good">
              {t('vehicle.assigned')}
            </Text>
          )}
        </OptionRow>
      ))}
      {matches.length === 0 && <Text color="secondary">{t('vehicle.noMatch')}</Text>}
      {unlistedCount > 0 && (
        <Text color="secondary">{t('vehicle.moreMatches', { count: unlistedCount })}</Text>
      )}
    </Column>
  );
}

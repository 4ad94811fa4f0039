import { formatDistance, type Route } from '@spanwise/core';
import { useTranslation } from 'react-i18next';
import { Divider, ListRow, RowCard } from '../../../shared/components';
import { VEHICLE_ICONS } from '../../../shared/constants/icons';
import { formatDuration, formatVehicleSize } from '../../../shared/wording';
import { useRecord, useSettings } from '../../../store/hooks';

/** Lets the driver confirm that the route was planned for the vehicle as it is loaded today. */
export function TripSummaryCard({
  route,
  destinationName,
}: {
  route: Route;
  destinationName: string;
}) {
  const { t } = useTranslation('navigate');
  const units = useSettings(settings => settings.units);
  const vehicle = useRecord('vehicles', route.vehicleId);
  const summary = t('start.summary', {
    distance: formatDistance(route.distanceM, units),
    duration: formatDuration(route.durationS),
  });
  return (
    <RowCard>
      <ListRow icon="flag-checkered" title={destinationName} subtitle={summary} />
      {vehicle && (
        <>
          <Divider />
          <ListRow
            icon={VEHICLE_ICONS[vehicle.type]}
            title={vehicle.label}
            subtitle={formatVehicleSize(vehicle, units)}
          />
        </>
      )}
    </RowCard>
  );
}

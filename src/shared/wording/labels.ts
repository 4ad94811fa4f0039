import {
  formatDimension,
  formatMass,
  type Network,
  type Region,
  type StructureKind,
  type UnitSystem,
  type VehicleFields,
} from '@spanwise/core';
import { i18n } from '../../i18n';

export function formatRegion(region: Region): string {
  return i18n.t(`wording:regions.${region}`);
}

export function formatNetwork(network: Network): string {
  return i18n.t(`wording:networks.${network}`);
}

export function formatNetworks(networks: readonly Network[]): string {
  return networks.map(formatNetwork).join(', ');
}

export function formatStructureKind(kind: StructureKind): string {
  return i18n.t(`wording:structureKinds.${kind}`);
}

/** Returns text such as "25 min" or "1 h 5 min", and never less than a minute. */
export function formatDuration(durationS: number): string {
  const totalMinutes = Math.max(1, Math.round(durationS / 60));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return hours === 0
    ? i18n.t('wording:duration.minutes', { minutes })
    : i18n.t('wording:duration.hours', { hours, minutes });
}

export function formatVehicleSize(
  vehicle: Pick<VehicleFields, 'heightM' | 'widthM' | 'grossMassT'>,
  units: UnitSystem,
): string {
  return i18n.t('wording:vehicleSize', {
    height: formatDimension(vehicle.heightM, units, 'vehicle'),
    width: formatDimension(vehicle.widthM, units, 'vehicle'),
    mass: formatMass(vehicle.grossMassT, units, 'vehicle'),
  });
}

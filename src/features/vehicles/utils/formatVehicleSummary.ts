import { formatDimension, formatMass, type UnitSystem, type VehicleFields } from '@spanwise/core';
import { i18n } from '../../../i18n';
import { keepUnitsTogether } from '../../../shared/wording';

/** Returns text such as "4.3 m high · 48 t · 4 axles", which fits beside a `RigThumbnail`. */
export function formatVehicleSummary(
  { heightM, grossMassT, axleCount }: Pick<VehicleFields, 'heightM' | 'grossMassT' | 'axleCount'>,
  units: UnitSystem,
): string {
  const height = formatDimension(heightM, units, 'vehicle');
  const mass = formatMass(grossMassT, units, 'vehicle');
  return keepUnitsTogether(i18n.t('vehicles:summary', { height, mass, axleCount }));
}

import type { LimitRule } from '../schemas/routeFacts.ts';
import type { VehicleFields } from '../schemas/vehicle.ts';

export const CLEARANCE_MARGIN_M = 0.1;

export type CheckedVehicle = Pick<
  VehicleFields,
  | 'heightM'
  | 'widthM'
  | 'lengthM'
  | 'grossMassT'
  | 'axleCount'
  | 'maxAxleLoadT'
  | 'axleGroups'
  | 'dgClass'
  | 'handling'
>;

/** Absorbs binary representation error: 4.35 * 1000 is 4349.999999999999. */
const ROUNDING_EPSILON = 1e-6;

/** Meters to whole millimeters, or tonnes to whole kilograms. */
export function floorThousandths(value: number): number {
  return Math.floor(value * 1000 + ROUNDING_EPSILON);
}

export function ceilThousandths(value: number): number {
  return Math.ceil(value * 1000 - ROUNDING_EPSILON);
}

/** An axle group can imply a heavier axle than `maxAxleLoadT` states. */
function getHeaviestAxleT(vehicle: CheckedVehicle): number {
  return vehicle.axleGroups.reduce(
    (heaviestT, group) => Math.max(heaviestT, group.massT / group.axleCount),
    vehicle.maxAxleLoadT,
  );
}

/** The vehicle's figure that `rule` limits, or null when `rule` is a ban. */
export function getVehicleValue(rule: LimitRule, vehicle: CheckedVehicle): number | null {
  switch (rule) {
    case 'height':
      return vehicle.heightM;
    case 'width':
      return vehicle.widthM;
    case 'length':
      return vehicle.lengthM;
    case 'mass':
      return vehicle.grossMassT;
    case 'axle_load':
      return getHeaviestAxleT(vehicle);
    case 'axle_count':
      return vehicle.axleCount;
    default:
      return null;
  }
}

/** How far the vehicle is over a limit, in the limit's unit. A height includes the margin. */
export function getLimitExcess(rule: LimitRule, limitValue: number, vehicleValue: number): number {
  const margin = rule === 'height' ? ceilThousandths(CLEARANCE_MARGIN_M) : 0;
  return (ceilThousandths(vehicleValue) + margin - floorThousandths(limitValue)) / 1000;
}

/** `value` is null for a ban. */
export function isLimitViolated(
  rule: LimitRule,
  value: number | null,
  vehicle: CheckedVehicle,
): boolean {
  if (rule === 'dangerous_goods') {
    return vehicle.dgClass !== null;
  }
  if (rule === 'ford') {
    return vehicle.handling === 'low_clearance';
  }
  const vehicleValue = getVehicleValue(rule, vehicle);
  return value === null || vehicleValue === null || getLimitExcess(rule, value, vehicleValue) > 0;
}

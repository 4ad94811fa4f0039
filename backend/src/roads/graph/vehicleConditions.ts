import type { VehicleFields } from '@spanwise/core';

export type VehicleMeasure =
  'heightM' | 'widthM' | 'lengthM' | 'grossMassT' | 'maxAxleLoadT' | 'axleCount';

export type ComparisonOperator = '<' | '<=' | '=' | '>=' | '>';

export interface MeasureCondition {
  property: VehicleMeasure;
  operator: ComparisonOperator;
  /** In the unit of `property`. */
  value: number;
}

/** Selects the vehicles that a limit or turn ban is aimed at, as in `no @ (weight>7.5)`. */
export type VehicleCondition = MeasureCondition | { property: 'dgClass' };

export type ConditionVehicle = Pick<VehicleFields, VehicleMeasure | 'dgClass'>;

function meetsCondition(vehicle: ConditionVehicle, condition: VehicleCondition): boolean {
  if (condition.property === 'dgClass') {
    return vehicle.dgClass != null;
  }
  // Whole millimeters and kilograms, so that equal figures compare as equal.
  const difference =
    Math.round(vehicle[condition.property] * 1000) - Math.round(condition.value * 1000);
  switch (condition.operator) {
    case '<':
      return difference < 0;
    case '<=':
      return difference <= 0;
    case '=':
      return difference === 0;
    case '>=':
      return difference >= 0;
    case '>':
      return difference > 0;
  }
}

export function meetsConditions(
  vehicle: ConditionVehicle,
  conditions: readonly VehicleCondition[],
): boolean {
  return conditions.every(condition => meetsCondition(vehicle, condition));
}

import { REGION_RULES, type PermitFields, type VehicleFields } from '@spanwise/core';

const LONG_VEHICLE_LENGTH_M = 25;
const WIDE_VEHICLE_WIDTH_M = 3.1;
const HEAVY_HAUL_MASS_T = 100;
const HEAVY_HAUL_SPEED_KMH = 60;
const TOP_SPEEDS_KMH = { truck: 100, crane: 80, oversize: 80 } as const;

/** All that costs and times depend on. It is coarse, so that many vehicles share one metric. */
export interface DrivingProfile {
  topSpeedKmh: number;
  isLong: boolean;
  isWide: boolean;
  hasLowClearance: boolean;
}

export function createDrivingProfile(vehicle: VehicleFields, permit: PermitFields): DrivingProfile {
  const isHeavyHaul = vehicle.type !== 'truck' && vehicle.grossMassT > HEAVY_HAUL_MASS_T;
  return {
    topSpeedKmh: Math.min(
      isHeavyHaul ? HEAVY_HAUL_SPEED_KMH : TOP_SPEEDS_KMH[vehicle.type],
      REGION_RULES[permit.region].heavyVehicleSpeedCapKmh ?? Infinity,
      permit.speedLimitKmh ?? Infinity,
    ),
    isLong: vehicle.handling === 'long_combination' || vehicle.lengthM > LONG_VEHICLE_LENGTH_M,
    isWide: vehicle.widthM > WIDE_VEHICLE_WIDTH_M,
    hasLowClearance: vehicle.handling === 'low_clearance',
  };
}

export function getProfileKey(profile: DrivingProfile): string {
  return [profile.topSpeedKmh, profile.isLong, profile.isWide, profile.hasLowClearance].join();
}

import { containsPoint, type BoundingBox } from './geometry/boundingBox.ts';
import type { LatLon } from './schemas/primitives.ts';
import type { DrivingSide, Network, Region, RegionFlags } from './schemas/region.ts';

export interface RegionRules {
  networks: Network[];
  /** A region that crosses the antimeridian has a box on each side. The mainland is first. */
  bounds: [BoundingBox, ...BoundingBox[]];
  drivingSide: DrivingSide;
  /** Decides the permit's calendar day when a request has no `timeZone`. */
  defaultTimeZone: string;
  legalHeightM: number;
  generalAccessMassT: number;
  /** Null where each state sets its own. */
  heavyVehicleSpeedCapKmh: number | null;
}

export const REGION_RULES: Record<Region, RegionRules> = {
  NZ: {
    networks: ['HEAVY_HAUL', 'HPMV', '50MAX'],
    bounds: [
      { west: 164, south: -53, east: 180, north: -29 },
      { west: -180, south: -46, east: -175, north: -29 },
    ],
    drivingSide: 'left',
    defaultTimeZone: 'Pacific/Auckland',
    legalHeightM: 4.3,
    generalAccessMassT: 44,
    heavyVehicleSpeedCapKmh: 90,
  },
  AU: {
    networks: ['NHVR_GAZETTED'],
    bounds: [{ west: 110, south: -45, east: 160, north: -9 }],
    drivingSide: 'left',
    defaultTimeZone: 'Australia/Sydney',
    legalHeightM: 4.3,
    generalAccessMassT: 42.5,
    heavyVehicleSpeedCapKmh: 100,
  },
  US: {
    networks: ['US_CORRIDOR'],
    bounds: [
      { west: -180, south: 17, east: -64, north: 72 },
      { west: 172, south: 50, east: 180, north: 54 },
    ],
    drivingSide: 'right',
    defaultTimeZone: 'America/New_York',
    legalHeightM: 4.115,
    generalAccessMassT: 36.288,
    heavyVehicleSpeedCapKmh: null,
  },
};

export function isInRegion(region: Region, point: LatLon): boolean {
  return REGION_RULES[region].bounds.some(box => containsPoint(box, point));
}

/** The networks that a fleet may use in `region`. US corridors also need the remote flag. */
export function getAvailableNetworks(
  region: Region,
  regionsEnabled: readonly Region[],
  flags: RegionFlags,
): Network[] {
  if (!regionsEnabled.includes(region)) {
    return [];
  }
  return REGION_RULES[region].networks.filter(
    network => network !== 'US_CORRIDOR' || flags.usCorridors,
  );
}

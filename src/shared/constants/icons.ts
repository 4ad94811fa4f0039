import type { StructureKind, VehicleType } from '@spanwise/core';
import type { IconName } from '../components';

export const STRUCTURE_ICONS: Record<StructureKind, IconName> = {
  bridge: 'bridge',
  overpass: 'arrow-collapse-up',
  tunnel: 'tunnel',
  culvert: 'waves',
  crossing: 'railroad-light',
};

export const VEHICLE_ICONS: Record<VehicleType, IconName> = {
  crane: 'tow-truck',
  truck: 'truck',
  oversize: 'truck-flatbed',
};

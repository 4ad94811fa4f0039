import type { LatLon, Region, StructureFields } from '@spanwise/core';
import type { MapFeature } from '../baseMap/readMapFeatures';
import type { PreviewInfo } from '../previewInfo';

export const DEMO_MANAGER_EMAIL = 'manager@demo.example';
export const DEMO_DRIVER_EMAIL = 'driver@demo.example';

export type DemoStructure = Pick<StructureFields, 'name' | 'kind' | 'lat' | 'lon'> &
  Partial<StructureFields> & {
    /** How the demo crane's permit treats the structure. */
    craneRule?: 'excluded' | 'conditional';
  };

/** The roads that the demo fleet works on. */
export interface DemoArea {
  region: Region;
  mapFeatures: MapFeature[];
  description: string;
  attribution: string;
  startPosition: LatLon;
  suggestedDestinations: string[];
  structures: DemoStructure[];
}

export function createPreviewInfo(area: DemoArea, storageName: string): PreviewInfo {
  return {
    storageName,
    roadsDescription: area.description,
    mapAttribution: area.attribution,
    startPosition: area.startPosition,
    suggestedDestinations: area.suggestedDestinations,
    logins: [
      { role: 'Manager', email: DEMO_MANAGER_EMAIL },
      { role: 'Driver', email: DEMO_DRIVER_EMAIL },
    ],
  };
}

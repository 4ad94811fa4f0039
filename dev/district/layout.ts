// Port Kestrel is made up. Coordinates are kilometers east and north of its origin.
import type { LatLon } from '@spanwise/core';
import { createCurve, createOutline, type Point, type Tags } from './plane';

/** Open sea, inside the NZ region, so that the district cannot be taken for a real place. */
export const DISTRICT_ORIGIN: LatLon = { lat: -38.5, lon: 172 };

export const RIVER = createCurve(
  '-20,2.6 -14,1.6 -11,0.6 -8,0.5 -6.3,1.1 -4.6,0.6 -3,0 -1.4,0.3 0.4,0.6 2,0.1 3.8,-0.4 6.2,-0.2 7.6,0',
);
export const COAST = createCurve(
  '4,30 7.4,12 8.3,7.6 8.1,5.9 7.2,4 7.7,2.2 7.1,0.3 7.5,-1.2 8.7,-2 8.8,-3.3 7.4,-4.6 7.9,-7 10,-12 8,-30',
);
export const RAILWAY = createCurve('-13,-2 -8,-1.7 -4.5,-1.5 -1.5,-1.3 2,-1.4 6,-1.7 8.2,-2.2');
export const MOTORWAY = createCurve(
  '-5.4,9.5 -4.8,6.6 -4.5,3.2 -4.7,0 -4.5,-2.6 -4.2,-5.7 -3.4,-9',
);

export const ISLAND = { centerKm: [9.2, 6.2], radiusM: 700 } as const;
export const INTERCHANGES_KM: Point[] = [
  [-4.8, 6.6],
  [-4.5, 3.2],
  [-4.5, -2.6],
  [-4.2, -5.7],
];
export const ROUNDABOUTS_KM: Point[] = [
  [-1.5, 2.8],
  [6, 1.8],
  [-1.5, -2.2],
  [6, -2.5],
  [1.6, 5.6],
];

export interface Arterial {
  path: string;
  tags: Tags;
  riverBridgeTags?: Tags;
}

export const ARTERIALS: Arterial[] = [
  {
    path: '-13,4.5 -8,3.8 -4.5,3.2 -1.5,2.8 2,2.2 4,2.3 6,1.8',
    tags: { highway: 'primary', name: 'Northern Highway', ref: 'SH 102', maxspeed: '70' },
  },
  {
    path: '-13,-3.5 -8,-2.8 -4.5,-2.6 -1.5,-2.2 2,-2.2 4,-2.6 6,-2.5 8.3,-2.7',
    tags: { highway: 'primary', name: 'Port Road', ref: 'SH 103', maxspeed: '70' },
  },
  {
    path: '-8.6,7 -8,3.8 -8.3,1.5 -7.8,-0.8 -8,-2.8 -7.2,-6',
    tags: { highway: 'tertiary', name: 'Gorge Road', maxspeed: '80' },
    riverBridgeTags: { 'bridge:name': 'Gorge Bridge', maxweight: '30' },
  },
  {
    path: '-1.9,6 -1.5,2.8 -1.3,1.2 -1.6,-0.6 -1.5,-2.2 -1,-5.2',
    tags: { highway: 'secondary', name: 'Mill Road', maxspeed: '60' },
    riverBridgeTags: { 'bridge:name': 'Mill Bridge' },
  },
  {
    path: '1.6,5.6 2,2.2 2.2,0.8 1.9,-0.8 2,-2.2 2.6,-4.9',
    tags: { highway: 'primary', name: 'Station Road', maxspeed: '50' },
    riverBridgeTags: { 'bridge:name': 'Town Bridge' },
  },
  {
    path: '5.2,5.4 6,1.8 6.3,0.4 6.1,-1 6,-2.5 5.6,-4.4',
    tags: { highway: 'primary', name: 'Harbour Drive', maxspeed: '70' },
    riverBridgeTags: { 'bridge:name': 'Harbour Bridge' },
  },
  {
    path: '-8.6,7 -4.8,6.6 -1.9,6 1.6,5.6 5.2,5.4',
    tags: { highway: 'secondary', name: 'Ridge Road', maxspeed: '80' },
  },
  {
    path: '5.2,5.4 7.2,5.6 8.3,5.95 9.4,6.3',
    tags: { highway: 'tertiary', name: 'Lighthouse Road', maxspeed: '50' },
  },
  {
    path: '-7.2,-6 -4.2,-5.7 -1,-5.2 2.6,-4.9 5.6,-4.4',
    tags: { highway: 'secondary', name: 'Quarry Road', maxspeed: '80' },
  },
];

export const BRIDGE_TAGS: Tags = { bridge: 'yes', layer: '1' };

/** Extra tags for the part of an arterial that lies inside each circle. */
export const ARTERIAL_SPANS: { centerKm: Point; radiusM: number; tags: Tags }[] = [
  {
    centerKm: [4.7, -2.6],
    radiusM: 350,
    tags: {
      tunnel: 'yes',
      layer: '-1',
      'tunnel:name': 'Signal Hill Tunnel',
      maxheight: '4.6',
      hazmat: 'no',
    },
  },
  {
    centerKm: [8.3, 5.95],
    radiusM: 300,
    tags: { ...BRIDGE_TAGS, 'bridge:name': 'Lighthouse Causeway' },
  },
  { centerKm: [1.8, 2.22], radiusM: 195, tags: { 'turn:lanes:forward': 'left|through|right' } },
];

export const RAIL_OVERPASSES_KM: Point[] = [
  [1.91, -1.4],
  [6.06, -1.71],
];

export interface Suburb {
  name: string;
  /** The orientation of its street grid. */
  rotationDeg: number;
  outline: Point[];
}

export const SUBURBS: Suburb[] = [
  {
    name: 'Port Kestrel',
    rotationDeg: -6,
    outline: createOutline('1.6,0.5 1.6,3 3.2,3.1 5.1,2.8 7,2.1 6.8,0.1 4,-0.2'),
  },
  {
    name: 'Kōwhai Park',
    rotationDeg: 22,
    outline: createOutline('-2.6,3.5 -2.3,4.9 -0.4,5.3 0.9,4.8 2.4,5.1 2.5,3.4 0,3.2'),
  },
  {
    name: 'Millbank',
    rotationDeg: 14,
    outline: createOutline('-3.9,0.6 -3.7,2.2 -3.4,3.3 -0.9,3.1 -0.8,0.7 -2.6,0.2'),
  },
  {
    name: 'Riverside',
    rotationDeg: -18,
    outline: createOutline('-0.6,0.7 -0.6,2.9 1.3,2.9 1.3,0.6'),
  },
  {
    name: 'Southgate',
    rotationDeg: 12,
    outline: createOutline('-2.3,-1.6 0.8,-1.6 3.6,-1.8 3.5,-3.6 2,-4.3 0.3,-3.7 -1.7,-4.2'),
  },
  {
    name: 'Ferry Landing',
    rotationDeg: -4,
    outline: createOutline('-2.4,-0.1 0.4,0.4 3.6,-0.6 6.7,-0.5 6.6,-1.5 2,-1.3 -2.2,-1.2'),
  },
  {
    name: 'Tūī Bay',
    rotationDeg: 30,
    outline: createOutline('4.6,3.2 4.4,5 5.3,6.2 7.2,6 6.9,4.2 7,2.5'),
  },
  {
    name: 'Wharfside',
    rotationDeg: -20,
    outline: createOutline('5.6,-2.1 8.2,-2.4 8.1,-3.4 6.8,-4.3 5.6,-3.9'),
  },
  {
    name: 'Gorge End',
    rotationDeg: -25,
    outline: createOutline('-10.3,4.5 -8.7,4.6 -7.9,5.3 -7.4,3.9 -8,2.9 -9.2,3.6'),
  },
  {
    name: 'Tōtara Flat',
    rotationDeg: 20,
    outline: createOutline('-10.8,-2.9 -8.6,-2.1 -7.2,-2.4 -7.4,-4 -8.8,-3.5 -10.3,-3.6'),
  },
];

export const FORESTS = [
  '4.2,-2 5.2,-2.1 5.3,-3.2 4.9,-4.2 3.9,-4.3 4.3,-3.1',
  '-7.4,5.9 -6.4,6.4 -5.3,5.9 -5.6,4.9 -5.2,3.8 -6.8,4.1',
  '-15,3.6 -12,3.9 -9.4,3 -8.9,1.2 -10.8,1 -13,2.1',
  '2.9,3.6 3,5.1 4,5 4.2,3.4',
  '-3.9,-3.1 -2.8,-2.8 -2.2,-4.2 -1.8,-5 -3.6,-5.2',
  '-3.8,7.2 -3.2,10 0.5,11.5 4.8,10.2 6.5,7.4 3.9,6.4 1.6,7.1 -1,6.6',
  '-2.6,-6.4 0.4,-5.7 2.8,-6.1 5.6,-5.2 6.8,-7.6 3.6,-10.5 0.6,-9.2 -1.9,-9.6',
].map(createOutline);

export const DEPOT_KM: Point = [1.1, 2.33];

export const SITES: { name: string; positionKm: Point; tags: Tags }[] = [
  { name: 'Kestrel Crane Depot', positionKm: DEPOT_KM, tags: { landuse: 'industrial' } },
  { name: 'Southgate Substation', positionKm: [1.2, -2.18], tags: { power: 'substation' } },
  { name: 'Container Terminal', positionKm: [8.25, -2.7], tags: { landuse: 'industrial' } },
  { name: 'Kestrel Lighthouse', positionKm: [9.38, 6.3], tags: { man_made: 'lighthouse' } },
  { name: 'Ridge Wind Farm', positionKm: [-7.5, 6.9], tags: { power: 'plant' } },
  { name: 'Tōtara Quarry', positionKm: [-6.5, -5.94], tags: { landuse: 'quarry' } },
];

import { getDistanceM, type LatLon, type Place } from '@spanwise/core';
import Flatbush from 'flatbush';

export type FindLocality = (point: LatLon) => string | null;

/** The index ranks by degrees, so a few of its nearest are compared again in meters. */
const CANDIDATE_COUNT = 3;

/** Finds the name of the nearest of `localities` within `maxDistanceM`. */
export function createLocalityFinder(localities: Place[], maxDistanceM: number): FindLocality {
  if (localities.length === 0) {
    return () => null;
  }
  const tree = new Flatbush(localities.length);
  localities.forEach(({ lat, lon }) => tree.add(lon, lat));
  tree.finish();
  return point => {
    let nearestName: string | null = null;
    let nearestDistanceM = maxDistanceM;
    for (const index of tree.neighbors(point.lon, point.lat, CANDIDATE_COUNT)) {
      const distanceM = getDistanceM(point, localities[index]);
      if (distanceM < nearestDistanceM) {
        nearestName = localities[index].name;
        nearestDistanceM = distanceM;
      }
    }
    return nearestName;
  };
}

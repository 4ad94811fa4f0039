import { containsPoint } from '../../geometry/boundingBox.ts';
import type { LatLon } from '../../schemas/primitives.ts';
import { RowError } from '../errors.ts';

type StateBounds = [name: string, west: number, south: number, east: number, north: number];

/** Allows for the rounding of the bounds, and for bridges across a border. */
const MARGIN_DEGREES = 0.15;

/** By FIPS code. Alaska crosses the antimeridian, and is checked only against the region. */
const STATE_BOUNDS: Partial<Record<number, StateBounds>> = {
  1: ['Alabama', -88.5, 30.2, -84.9, 35.0],
  4: ['Arizona', -114.8, 31.3, -109.0, 37.0],
  5: ['Arkansas', -94.6, 33.0, -89.6, 36.5],
  6: ['California', -124.4, 32.5, -114.1, 42.0],
  8: ['Colorado', -109.1, 37.0, -102.0, 41.0],
  9: ['Connecticut', -73.7, 41.0, -71.8, 42.1],
  10: ['Delaware', -75.8, 38.4, -75.0, 39.8],
  11: ['the District of Columbia', -77.1, 38.8, -76.9, 39.0],
  12: ['Florida', -87.6, 24.5, -80.0, 31.0],
  13: ['Georgia', -85.6, 30.4, -80.8, 35.0],
  15: ['Hawaii', -160.3, 18.9, -154.8, 22.3],
  16: ['Idaho', -117.2, 42.0, -111.0, 49.0],
  17: ['Illinois', -91.5, 37.0, -87.5, 42.5],
  18: ['Indiana', -88.1, 37.8, -84.8, 41.8],
  19: ['Iowa', -96.6, 40.4, -90.1, 43.5],
  20: ['Kansas', -102.1, 37.0, -94.6, 40.0],
  21: ['Kentucky', -89.6, 36.5, -82.0, 39.2],
  22: ['Louisiana', -94.0, 28.9, -88.8, 33.0],
  23: ['Maine', -71.1, 43.0, -66.9, 47.5],
  24: ['Maryland', -79.5, 37.9, -75.0, 39.7],
  25: ['Massachusetts', -73.5, 41.2, -69.9, 42.9],
  26: ['Michigan', -90.4, 41.7, -82.4, 48.3],
  27: ['Minnesota', -97.2, 43.5, -89.5, 49.4],
  28: ['Mississippi', -91.7, 30.2, -88.1, 35.0],
  29: ['Missouri', -95.8, 36.0, -89.1, 40.6],
  30: ['Montana', -116.1, 44.4, -104.0, 49.0],
  31: ['Nebraska', -104.1, 40.0, -95.3, 43.0],
  32: ['Nevada', -120.0, 35.0, -114.0, 42.0],
  33: ['New Hampshire', -72.6, 42.7, -70.6, 45.3],
  34: ['New Jersey', -75.6, 38.9, -73.9, 41.4],
  35: ['New Mexico', -109.1, 31.3, -103.0, 37.0],
  36: ['New York', -79.8, 40.5, -71.9, 45.0],
  37: ['North Carolina', -84.3, 33.8, -75.5, 36.6],
  38: ['North Dakota', -104.1, 45.9, -96.6, 49.0],
  39: ['Ohio', -84.8, 38.4, -80.5, 42.0],
  40: ['Oklahoma', -103.0, 33.6, -94.4, 37.0],
  41: ['Oregon', -124.6, 42.0, -116.5, 46.3],
  42: ['Pennsylvania', -80.5, 39.7, -74.7, 42.3],
  44: ['Rhode Island', -71.9, 41.1, -71.1, 42.0],
  45: ['South Carolina', -83.4, 32.0, -78.5, 35.2],
  46: ['South Dakota', -104.1, 42.5, -96.4, 46.0],
  47: ['Tennessee', -90.3, 35.0, -81.6, 36.7],
  48: ['Texas', -106.7, 25.8, -93.5, 36.5],
  49: ['Utah', -114.1, 37.0, -109.0, 42.0],
  50: ['Vermont', -73.4, 42.7, -71.5, 45.0],
  51: ['Virginia', -83.7, 36.5, -75.2, 39.5],
  53: ['Washington', -124.8, 45.5, -116.9, 49.0],
  54: ['West Virginia', -82.7, 37.2, -77.7, 40.6],
  55: ['Wisconsin', -92.9, 42.5, -86.8, 47.1],
  56: ['Wyoming', -111.1, 41.0, -104.0, 45.0],
  72: ['Puerto Rico', -68.0, 17.9, -65.2, 18.5],
};

/** A mistyped coordinate usually stays inside the country, but not inside the row's own state. */
export function assertInState(point: LatLon, stateCode: string): void {
  const bounds = STATE_BOUNDS[Number(stateCode)];
  if (!bounds) {
    return;
  }
  const [name, west, south, east, north] = bounds;
  const box = {
    west: west - MARGIN_DEGREES,
    south: south - MARGIN_DEGREES,
    east: east + MARGIN_DEGREES,
    north: north + MARGIN_DEGREES,
  };
  if (!containsPoint(box, point)) {
    throw new RowError(`The point ${point.lat}, ${point.lon} is outside ${name}.`);
  }
}

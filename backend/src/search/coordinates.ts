import { isInRegion, latLonSchema, type LatLon, type Region } from '@spanwise/core';

/** Matches `-37.78, 175.28`, also inside brackets or a map link. */
const DECIMAL_PAIR = /(?<![\d.])([+-]?\d{1,3}\.\d+)°?[\s,;/]+([+-]?\d{1,3}\.\d+)/;
/** Matches `37.78° S`, `37°47.2'S` and `37°47'13.2"S`. */
const ANGLE = String.raw`(\d+(?:\.\d+)?)(?:[°\s]+(\d+(?:\.\d+)?))?(?:['′’\s]+(\d+(?:\.\d+)?))?[°'′’"″”\s]*`;
const HEMISPHERE_PAIR = new RegExp(String.raw`^${ANGLE}([NS])[\s,;]*${ANGLE}([EW])$`, 'i');

function toSignedDegrees([degrees, minutes = '0', seconds = '0', hemisphere]: string[]): number {
  const magnitude = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  return /[SW]/i.test(hemisphere) ? -magnitude : magnitude;
}

function parseHemispherePair(text: string): LatLon | null {
  const match = HEMISPHERE_PAIR.exec(text);
  return match && { lat: toSignedDegrees(match.slice(1, 5)), lon: toSignedDegrees(match.slice(5)) };
}

function parseDecimalPair(text: string, region: Region): LatLon | null {
  const match = DECIMAL_PAIR.exec(text.replace(/[−–]/g, '-'));
  if (!match) {
    return null;
  }
  const [first, second] = match.slice(1).map(Number);
  const point = { lat: first, lon: second };
  // GIS tools put the longitude first.
  const swapped = { lat: second, lon: first };
  return !isInRegion(region, point) && isInRegion(region, swapped) ? swapped : point;
}

/** Returns null unless `text` is a valid pair of coordinates. */
export function parseCoordinates(text: string, region: Region): LatLon | null {
  const point = parseHemispherePair(text) ?? parseDecimalPair(text, region);
  return latLonSchema.safeParse(point).data ?? null;
}

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const METERS_PER_UNIT = {
  mm: 0.001,
  cm: 0.01,
  m: 1,
  km: 1000,
  in: 0.0254,
  ft: 0.3048,
  mi: 1609.344,
} as const;
export type LengthUnit = keyof typeof METERS_PER_UNIT;

/** `st` is the US short ton and `lt` is the imperial long ton. */
export const TONNES_PER_UNIT = {
  kg: 0.001,
  t: 1,
  lb: 0.00045359237,
  st: 0.90718474,
  lt: 1.0160469088,
} as const;
export type MassUnit = keyof typeof TONNES_PER_UNIT;

export const KMH_PER_UNIT = { 'km/h': 1, mph: 1.609344, kn: 1.852 } as const;
export type SpeedUnit = keyof typeof KMH_PER_UNIT;

/** Lengths are compared as integers, because 3.7 + 0.1 exceeds 3.8 in floating point. */
export function toMillimeters(lengthM: number): number {
  return Math.round(lengthM * 1000);
}

export function toKilograms(massT: number): number {
  return Math.round(massT * 1000);
}

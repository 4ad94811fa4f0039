import { z } from 'zod';

export const idSchema = z
  .string('Choose one.')
  .regex(/^[\w-]{1,64}$/, 'Use 1 to 64 letters, digits, hyphens or underscores.');

/** PostgreSQL cannot store NUL or an unpaired surrogate. */
export function isStorableText(text: string): boolean {
  return /^[^\0\uD800-\uDFFF]*$/u.test(text);
}

function createStorableTextSchema(label: string, maxLength: number) {
  return z
    .string(`${label} is required.`)
    .trim()
    .max(maxLength, `${label} can have up to ${maxLength} characters.`)
    .refine(isStorableText, `${label} has a character that cannot be saved.`);
}

export function createTextSchema(label: string, maxLength: number) {
  return createStorableTextSchema(label, maxLength).min(1, `${label} is required.`);
}

/** Blank text becomes null. */
export function createOptionalTextSchema(label: string, maxLength: number) {
  return createStorableTextSchema(label, maxLength)
    .nullable()
    .overwrite(text => text || null);
}

export interface NumberRange {
  min: number;
  max: number;
}

export function createRangeSchema(label: string, { min, max }: NumberRange, unit = '') {
  const message = `${`${label} must be ${min}–${max} ${unit}`.trim()}.`;
  return z.number(message).min(min, message).max(max, message);
}

export const calendarDateSchema = z.iso
  .date('Enter a date as YYYY-MM-DD.')
  .refine(date => date >= '1900-01-01', 'Enter a date after 1900.');

export const timestampSchema = z.iso.datetime();

const LATITUDE_MESSAGE = 'Latitude must be between -90 and 90.';
const LONGITUDE_MESSAGE = 'Longitude must be between -180 and 180.';

export const latLonSchema = z.object({
  lat: z.number(LATITUDE_MESSAGE).min(-90, LATITUDE_MESSAGE).max(90, LATITUDE_MESSAGE),
  lon: z.number(LONGITUDE_MESSAGE).min(-180, LONGITUDE_MESSAGE).max(180, LONGITUDE_MESSAGE),
});
export type LatLon = z.infer<typeof latLonSchema>;

export const MAX_POLYLINE_LENGTH = 500_000;

/** An encoded polyline with precision 5. */
export const polylineSchema = z
  .string('A line is required.')
  .max(MAX_POLYLINE_LENGTH, `A line can have up to ${MAX_POLYLINE_LENGTH} characters.`)
  .regex(/^[?-~]{3,}[?-^]$/, 'The line is not an encoded polyline.');

export const versionSchema = z.int32().positive();

/** Fields that the server sets on every fleet record. */
export const recordMetadataShape = {
  id: idSchema,
  fleetId: idSchema,
  version: versionSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
};

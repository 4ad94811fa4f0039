export * from './conversions.ts';
export * from './formatMeasure.ts';
export * from './parseMeasure.ts';
export * from './speedLimit.ts';
export { parseLengthUnit, parseMassUnit } from './unitSpellings.ts';

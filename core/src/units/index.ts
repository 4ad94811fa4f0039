export * from './conversions.ts';
export * from './formatMeasure.ts';
export * from './parseMeasure.ts';
export { parseLengthUnit, parseMassUnit } from './unitSpellings.ts';

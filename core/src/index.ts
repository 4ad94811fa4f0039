export * from './geometry/index.ts';
export * from './regions.ts';
export * from './schemas/index.ts';

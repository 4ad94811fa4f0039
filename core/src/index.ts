export * from './compliance/index.ts';
export * from './geometry/index.ts';
export * from './permits/index.ts';
export * from './regions.ts';
export * from './schemas/index.ts';
export * from './units/index.ts';
export * from './searchText.ts';
export * from './structures/index.ts';

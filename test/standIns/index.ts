export { setImmediate as flushPromises } from 'node:timers/promises';
export * from './fleetFixtures';
export { createManualClock } from './manualClock';
export * from './routeFixtures';
export { TILE_PACK_BYTES } from './storageStandIns';
export { createTestApp } from './testApp';
export * from './corridorFixtures';

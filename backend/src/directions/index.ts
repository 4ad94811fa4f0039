export { buildManeuvers } from './buildManeuvers.ts';
export { buildSpeedLimits } from './buildSpeedLimits.ts';

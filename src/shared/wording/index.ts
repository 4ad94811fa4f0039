export { formatError } from './errors';
export { formatCondition, formatHazard, formatRouteNotice } from './hazards';
export * from './labels';
export { getLimitSign, getSignText, getStructureSigns } from './limits';
export { describeViolation } from './violations';
export { keepUnitsTogether } from './keepUnitsTogether';

export * from './checkCompliance.ts';
export {
  CLEARANCE_MARGIN_M,
  getLimitExcess,
  getVehicleValue,
  isLimitViolated,
  type CheckedVehicle,
} from './limits.ts';
export { formatViolationMessage } from './messages.ts';
export * from './networkShare.ts';
export * from './warnings.ts';

export { isStructureUnbound } from './binding/locateStructure.ts';
export { previewBinding } from './binding/previewBinding.ts';
export * from './catalog.ts';
export { toBlockingStructures } from './facts/closedStructures.ts';
export type { PathFacts } from './facts/collectFacts.ts';
export { getMapRecordIndex } from './facts/mapRecordIndex.ts';
export type { FleetUpdate } from './fleetRestrictions.ts';
export {
  findMapStructure,
  findMapStructuresByName,
  findMapStructuresInBox,
} from './mapStructures.ts';
export { isLineUnmatched } from './matching/matchLine.ts';
export type { NetworkData, NetworkFeature } from './networks/networkData.ts';
export { MATCHER_VERSION, matchNetwork, type NetworkMatch } from './networks/networkMatch.ts';
export * from './reports/bindingReport.ts';
export { formatMatchReport, measureNetworkMatch } from './reports/matchReport.ts';
export { getMapIntervals } from './rules/edgeStructures.ts';
export { getEnclosedEdges } from './rules/enclosedRoads.ts';
export { CLOSED_FLAGS, RuleFlag } from './rules/ruleFlags.ts';
export type { TripRules } from './tripRules.ts';

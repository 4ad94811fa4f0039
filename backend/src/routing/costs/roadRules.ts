import { RuleFlag, type TripRules } from '../../restrictions/index.ts';
import { memoizeByObject } from '../../memoize.ts';
import {
  BACKWARD,
  EdgeFlag,
  FORWARD,
  hasEdgeFlag,
  hasEdgeLimits,
  RoadClass,
  toDirectedEdge,
  type RoadGraph,
} from '../../roads/index.ts';

/** The part of a trip's rules that a search reads. */
export type RoadRules = Pick<
  TripRules,
  'flags' | 'flagsKey' | 'offNetworkM' | 'networkKey' | 'getSpanFlags' | 'getOffNetworkM'
>;

function isPublicRoad(graph: RoadGraph, edge: number): boolean {
  const roadClass = graph.roadClass[edge];
  const isAccessRoad = roadClass === RoadClass.Service || roadClass === RoadClass.Track;
  return (
    !hasEdgeFlag(graph, edge, EdgeFlag.NoMotorVehicles) &&
    !(isAccessRoad && hasEdgeLimits(graph, edge))
  );
}

/** Rules that ignore structures, limits and networks. They still keep through traffic out of yards. */
export const getUnrestrictedRules = memoizeByObject((graph: RoadGraph): RoadRules => {
  const flags = new Uint8Array(2 * graph.edgeCount);
  for (let edge = 0; edge < graph.edgeCount; edge++) {
    if (!isPublicRoad(graph, edge)) {
      flags[toDirectedEdge(edge, FORWARD)] = RuleFlag.LocalAccess;
      flags[toDirectedEdge(edge, BACKWARD)] = RuleFlag.LocalAccess;
    }
  }
  return {
    flags,
    flagsKey: 'unrestricted',
    offNetworkM: new Float32Array(graph.edgeCount),
    networkKey: 'unrestricted',
    getSpanFlags: directedEdge => flags[directedEdge],
    getOffNetworkM: () => 0,
  };
});

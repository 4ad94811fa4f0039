import type { RoadAttributes, RoadGeometry, RoadTopology } from '../graph/roadGraph.ts';
import { getOptionalString, type StringTable } from '../graph/strings.ts';
import type { RoadProfile } from '../tags/roadProfile.ts';
import type { MapData } from './collectMapData.ts';
import type { NodeVisit } from './findNodeVisits.ts';
import type { EdgeSources } from './splitWays.ts';

/** The input of the stages that build the graph's limits, turns and structures. */
export interface ImportContext {
  map: MapData;
  sources: EdgeSources;
  network: RoadTopology & RoadGeometry & RoadAttributes;
  /** Holds the names and numbers of `network`. */
  roadStrings: StringTable;
  visits: NodeVisit[];
}

export function getEdgeProfile({ map, sources }: ImportContext, edge: number): RoadProfile {
  return map.roads.profiles[sources.edgeWay[edge]];
}

/** The road's name, else its number. */
export function getEdgeLabel({ network, roadStrings }: ImportContext, edge: number): string | null {
  return getOptionalString(roadStrings, network.nameStringId[edge] || network.numberStringId[edge]);
}

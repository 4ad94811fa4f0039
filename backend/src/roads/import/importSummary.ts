import { isInRegion, type Region } from '@spanwise/core';
import { getNodePoint } from '../graph/edges.ts';
import { hasEdgeLimits } from '../graph/limits.ts';
import { ROAD_STRUCTURE_TYPES, type RoadStructureType } from '../graph/structures.ts';
import type { GraphBuild } from './buildRoadGraph.ts';
import type { MapData } from './collectMapData.ts';
import type { UnreadableTag } from './unreadableTags.ts';

export interface ImportSummary {
  region: Region;
  sourceDate: string | null;
  nodeCount: number;
  edgeCount: number;
  roadLengthKm: number;
  limitedEdgeCount: number;
  turnRestrictionCount: number;
  structureCounts: Record<RoadStructureType, number>;
  /** Most frequent first. */
  unreadableTags: UnreadableTag[];
  unresolvedTurnRestrictionCount: number;
  missingNodeReferenceCount: number;
  outsideRegionNodeCount: number;
}

const MAX_LISTED_TAGS = 20;

function countIndexes(length: number, predicate: (index: number) => boolean): number {
  let count = 0;
  for (let index = 0; index < length; index++) {
    count += Number(predicate(index));
  }
  return count;
}

export function summarizeImport(map: MapData, build: GraphBuild): ImportSummary {
  const { graph, missingNodeReferenceCount, unresolvedTurnRestrictionCount } = build;
  const structureCounts = { bridge: 0, tunnel: 0, underpass: 0, ford: 0, level_crossing: 0 };
  for (const typeIndex of graph.structures.type) {
    structureCounts[ROAD_STRUCTURE_TYPES[typeIndex]]++;
  }
  const isOutsideRegion = (node: number) => !isInRegion(graph.region, getNodePoint(graph, node));
  return {
    region: graph.region,
    sourceDate: graph.sourceDate,
    nodeCount: graph.nodeCount,
    edgeCount: graph.edgeCount,
    roadLengthKm: Math.round(graph.lengthM.reduce((total, lengthM) => total + lengthM, 0) / 1000),
    limitedEdgeCount: countIndexes(graph.edgeCount, edge => hasEdgeLimits(graph, edge)),
    turnRestrictionCount: map.turnRestrictions.length - unresolvedTurnRestrictionCount,
    structureCounts,
    unreadableTags: map.unreadableTags,
    unresolvedTurnRestrictionCount,
    missingNodeReferenceCount,
    outsideRegionNodeCount: countIndexes(graph.nodeCount, isOutsideRegion),
  };
}

function formatCount(count: number): string {
  return count.toLocaleString('en-NZ');
}

function formatUnreadableTags(tags: UnreadableTag[]): string[] {
  const totalCount = tags.reduce((total, { elementCount }) => total + elementCount, 0);
  const lines = [`Tags that could not be read: ${formatCount(totalCount)}`];
  for (const { tag, elementCount, example } of tags.slice(0, MAX_LISTED_TAGS)) {
    lines.push(`  ${JSON.stringify(tag)}: ${formatCount(elementCount)}, such as ${example}`);
  }
  if (tags.length > MAX_LISTED_TAGS) {
    lines.push(`  Other values: ${formatCount(tags.length - MAX_LISTED_TAGS)}`);
  }
  return lines;
}

export function formatImportSummary(summary: ImportSummary): string {
  const counts: [string, number][] = [
    ['Kilometres of road', summary.roadLengthKm],
    ['Junctions', summary.nodeCount],
    ['Road sections', summary.edgeCount],
    ['Road sections with a limit or ban', summary.limitedEdgeCount],
    ['Bridges', summary.structureCounts.bridge],
    ['Tunnels and covered roads', summary.structureCounts.tunnel],
    ['Underpasses', summary.structureCounts.underpass],
    ['Fords', summary.structureCounts.ford],
    ['Level crossings', summary.structureCounts.level_crossing],
    ['Turn restrictions', summary.turnRestrictionCount],
    ['Turn restrictions that fit no roads', summary.unresolvedTurnRestrictionCount],
    ['References to missing nodes (the road is cut there)', summary.missingNodeReferenceCount],
  ];
  const lines = [
    `Date of the road data: ${summary.sourceDate ?? 'not given in the extract'}`,
    ...counts.map(([label, count]) => `${label}: ${formatCount(count)}`),
    ...formatUnreadableTags(summary.unreadableTags),
  ];
  if (summary.outsideRegionNodeCount > 0) {
    const share = `${formatCount(summary.outsideRegionNodeCount)} of ${formatCount(summary.nodeCount)}`;
    lines.push(`Warning: ${share} junctions are outside ${summary.region}. Check the region.`);
  }
  return lines.join('\n');
}

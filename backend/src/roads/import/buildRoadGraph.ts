import type { RoadGraph } from '../graph/roadGraph.ts';
import { buildHierarchy } from '../hierarchy/hierarchy.ts';
import { buildAttributes } from './buildAttributes.ts';
import { buildGeometry } from './buildGeometry.ts';
import { buildFeatures, buildLimits } from './buildLimits.ts';
import { buildTopology } from './buildTopology.ts';
import { buildTurns } from './buildTurns.ts';
import type { MapData, ReportProgress } from './collectMapData.ts';
import { buildGradeSeparations, findCrossings } from './findCrossings.ts';
import { findNodeVisits } from './findNodeVisits.ts';
import type { ImportContext } from './importContext.ts';
import { ExtractError } from './readExtract.ts';
import { resolveTurnRestrictions } from './resolveTurnRestrictions.ts';
import { splitWays } from './splitWays.ts';
import { buildStructures } from './structures/buildStructures.ts';

export interface GraphBuild {
  graph: RoadGraph;
  missingNodeReferenceCount: number;
  unresolvedTurnRestrictionCount: number;
}

function createImportContext(map: MapData): ImportContext {
  const sources = splitWays(map);
  if (sources.edgeCount === 0) {
    throw new ExtractError(
      map.roads.count === 0
        ? 'The extract holds no roads.'
        : 'The extract holds roads but not their nodes.',
    );
  }
  const geometry = buildGeometry(map.nodes, sources);
  const visits = findNodeVisits(map.nodes, sources, geometry);
  const network = {
    ...buildTopology(map.nodes, sources),
    ...geometry,
    ...buildAttributes(map, sources, geometry, visits),
  };
  return { map, sources, network, roadStrings: map.strings.buildTable(), visits };
}

export function buildRoadGraph(map: MapData, reportProgress: ReportProgress): GraphBuild {
  reportProgress('Building the road graph');
  const context = createImportContext(map);
  const { network } = context;
  const limits = buildLimits(context);
  const { sequences, unresolvedCount } = resolveTurnRestrictions(context);

  reportProgress('Finding bridges and underpasses');
  const crossings = findCrossings(context);
  const structures = buildStructures(context, crossings);

  reportProgress('Ordering the junctions for routing');
  const hierarchy = buildHierarchy({
    nodeLat: network.nodeLatE5,
    nodeLon: network.nodeLonE5,
    edgeHead: network.headNode,
  });

  const graph: RoadGraph = {
    region: map.region,
    sourceDate: map.sourceDate,
    ...network,
    limits,
    features: buildFeatures(context),
    turns: buildTurns(sequences, network.edgeCount),
    structures,
    gradeSeparations: buildGradeSeparations(crossings, network.edgeCount),
    strings: map.strings.buildTable(),
    hierarchy,
  };
  return {
    graph,
    missingNodeReferenceCount: context.sources.missingReferenceCount,
    unresolvedTurnRestrictionCount: unresolvedCount,
  };
}

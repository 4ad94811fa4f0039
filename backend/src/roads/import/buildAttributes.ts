import { BACKWARD, FORWARD, includesDirection, toDirectedEdge } from '../graph/edges.ts';
import { EdgeFlag, RoadClass, type RoadAttributes, type RoadGeometry } from '../graph/roadGraph.ts';
import type { MapData } from './collectMapData.ts';
import { appendToGroup } from './columns.ts';
import type { NodeVisit } from './findNodeVisits.ts';
import type { EdgeSources } from './splitWays.ts';

/** For a ferry with no `duration`: 20 km/h. */
const DEFAULT_FERRY_SPEED_MPS = 20 / 3.6;

function buildFerryDurations({ roads }: MapData, sources: EdgeSources, { lengthM }: RoadGeometry) {
  const edgesByWay = new Map<number, number[]>();
  sources.edgeWay.forEach((way, edge) => {
    if (roads.profiles[way].roadClass === RoadClass.Ferry) {
      appendToGroup(edgesByWay, way, edge);
    }
  });
  const durationsS = new Float32Array(sources.edgeCount);
  for (const [way, edges] of edgesByWay) {
    const wayLengthM = edges.reduce((total, edge) => total + lengthM[edge], 0);
    const wayDurationS = roads.profiles[way].ferryDurationS ?? wayLengthM / DEFAULT_FERRY_SPEED_MPS;
    for (const edge of edges) {
      durationsS[edge] = (wayDurationS * lengthM[edge]) / Math.max(1, wayLengthM);
    }
  }
  return durationsS;
}

function buildDirectedAttributes({ roads, strings }: MapData, { edgeCount, edgeWay }: EdgeSources) {
  const isDirectionOpen = new Uint8Array(2 * edgeCount);
  const speedLimitDeciKmh = new Uint16Array(2 * edgeCount);
  const turnLanesStringId = new Uint32Array(2 * edgeCount);
  const towardStringId = new Uint32Array(2 * edgeCount);
  edgeWay.forEach((way, edge) => {
    const profile = roads.profiles[way];
    for (const direction of [FORWARD, BACKWARD]) {
      const directedEdge = toDirectedEdge(edge, direction);
      const { speedLimitKmh, turnLanes, toward } = profile.directions[direction];
      const isLastOfWay = edgeWay[direction === FORWARD ? edge + 1 : edge - 1] !== way;
      isDirectionOpen[directedEdge] = Number(
        includesDirection(profile.openDirectionMask, direction),
      );
      // Rounded up, so that a limit in mph does not show as 1 mph less.
      speedLimitDeciKmh[directedEdge] = Math.ceil(10 * (speedLimitKmh ?? 0));
      turnLanesStringId[directedEdge] = strings.addString(isLastOfWay ? turnLanes : null);
      towardStringId[directedEdge] = strings.addString(toward);
    }
  });
  return { isDirectionOpen, speedLimitDeciKmh, turnLanesStringId, towardStringId };
}

export function buildAttributes(
  map: MapData,
  sources: EdgeSources,
  geometry: RoadGeometry,
  visits: NodeVisit[],
): RoadAttributes {
  const { edgeCount, edgeWay } = sources;
  const attributes: RoadAttributes = {
    osmWayId: new Float64Array(edgeCount),
    roadClass: new Uint8Array(edgeCount),
    edgeFlags: new Uint16Array(edgeCount),
    nameStringId: edgeWay.map(way => map.roadNameStringIds[way]),
    numberStringId: edgeWay.map(way => map.strings.addString(map.roads.profiles[way].roadNumber)),
    laneCount: new Uint8Array(edgeCount),
    ferryDurationS: buildFerryDurations(map, sources, geometry),
    ...buildDirectedAttributes(map, sources),
  };
  edgeWay.forEach((way, edge) => {
    const profile = map.roads.profiles[way];
    attributes.osmWayId[edge] = map.roads.osmIds[way];
    attributes.roadClass[edge] = profile.roadClass;
    attributes.edgeFlags[edge] = profile.flags;
    attributes.laneCount[edge] = profile.laneCount;
  });
  for (const { edge, profile } of visits) {
    if (profile.structureType === 'ford') {
      attributes.edgeFlags[edge] |= EdgeFlag.Ford;
    }
  }
  return attributes;
}

/**
 * The audit judges returned polylines against raw OpenStreetMap data. Its rules import nothing from
 * `backend/src` or from the compliance check, so that one fault cannot be on both sides.
 */
import { getDistanceM, projectOntoSegment } from '@spanwise/core';
import Flatbush from 'flatbush';

/** A stop is rounded to the precision of a polyline, which moves it off its segment. */
const STOP_TOLERANCE_M = 1;
const SEARCH_RADIUS_DEG = 0.001;
const ROAD_CLASS =
  /^(motorway|trunk|primary|secondary|tertiary|unclassified|residential|living_street|service|track|road|pedestrian|busway)/;

export function roundPoint({ lat, lon }) {
  return { lat: Math.round(lat * 1e5) / 1e5, lon: Math.round(lon * 1e5) / 1e5 };
}

/** A move is the driven part of a segment, between two fractions of its length. */
export function createMove(segment, fromFraction, toFraction) {
  const isForward = toFraction > fromFraction;
  const reachesNode = toFraction === Number(isForward);
  return {
    segment,
    fromFraction,
    toFraction,
    isForward,
    lengthM: segment.lengthM * Math.abs(toFraction - fromFraction),
    endNode: reachesNode ? segment.nodes[Number(isForward)] : null,
  };
}

export class RawMap {
  constructor({ nodes, ways, relations = [] }) {
    const nodesById = new Map(
      nodes.map(({ id, lat, lon, tags = {} }) => [
        id,
        { id, ...roundPoint({ lat, lon }), tags, segments: [] },
      ]),
    );
    this.ways = ways
      .filter(({ tags }) => ROAD_CLASS.test(tags.highway) || tags.route === 'ferry')
      .map(({ id, nodeIds, tags }) => ({
        id,
        tags,
        nodes: nodeIds.map(nodeId => nodesById.get(nodeId)),
      }));
    this.segments = this.ways.flatMap(way =>
      way.nodes
        .map((node, index) => [way.nodes[index - 1], node])
        .filter(ends => !ends.includes(undefined))
        .map(ends => ({ way, nodes: ends, lengthM: getDistanceM(...ends) })),
    );
    this.turnRestrictions = relations.filter(({ tags }) => tags.type === 'restriction');
    this.index = new Flatbush(this.segments.length);
    for (const segment of this.segments) {
      const lats = segment.nodes.map(node => node.lat);
      const lons = segment.nodes.map(node => node.lon);
      this.index.add(Math.min(...lons), Math.min(...lats), Math.max(...lons), Math.max(...lats));
      segment.nodes.forEach(node => node.segments.push(segment));
    }
    this.index.finish();
  }

  /** `radiusM` is at most 70. */
  findSegmentsNear(point, radiusM) {
    const { lat, lon } = point;
    return this.index
      .search(
        lon - SEARCH_RADIUS_DEG,
        lat - SEARCH_RADIUS_DEG,
        lon + SEARCH_RADIUS_DEG,
        lat + SEARCH_RADIUS_DEG,
      )
      .map(index => this.segments[index])
      .filter(segment => projectOntoSegment(point, ...segment.nodes).distanceM <= radiusM);
  }

  /** The moves that fit one step of a polyline. Duplicate ways and a stop at a fork give several. */
  findMoves(from, to) {
    const matches = this.findSegmentsNear(from, STOP_TOLERANCE_M)
      .map(segment => {
        const [start, end] = [from, to].map(point => projectOntoSegment(point, ...segment.nodes));
        const move = createMove(segment, start.fraction, end.fraction);
        return { move, errorM: Math.max(start.distanceM, end.distanceM) };
      })
      .filter(({ errorM }) => errorM <= STOP_TOLERANCE_M);
    const exactMatches = matches.filter(({ errorM }) => errorM < 1e-6);
    return (exactMatches.length > 0 ? exactMatches : matches)
      .sort((first, second) => first.errorM - second.errorM)
      .map(({ move }) => move);
  }
}

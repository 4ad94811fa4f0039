/** Compares where fleets' records bind before and after a road import. */
import { decodePolyline, type NetworkSegmentFields, type StructureFields } from '@spanwise/core';
import { getPointOnEdge, projectOntoEdge, type RoadGraph } from '../../roads/index.ts';
import { bindStructure, type BoundSpan } from '../binding/bindStructure.ts';
import { isStructureUnbound } from '../binding/locateStructure.ts';
import { areTouching, getMidpointM } from '../spans.ts';
import { formatEntries, type ReportEntry } from './formatEntries.ts';
import { FULL_MATCH_SHARE, measureLineMatch } from './matchReport.ts';

/** Redrawing a road shifts it by a few meters without moving what is bound to it. */
const MOVE_TOLERANCE_M = 10;

type Identified<Fields> = Fields & { id: string };
type ComparedSegment = Identified<Pick<NetworkSegmentFields, 'polyline' | 'source'>>;

export interface BindingReport {
  /** Every structure that binds to no road of the new graph, whether or not it did before. */
  unboundStructureIds: string[];
  /** Every segment that matches no road of the new graph. */
  unmatchedSegmentIds: string[];
  lostStructures: Identified<ReportEntry>[];
  movedStructures: Identified<ReportEntry>[];
  /** Segments of which clearly less matches than before. */
  lostSegments: Identified<ReportEntry>[];
}

interface Binding {
  graph: RoadGraph;
  spans: BoundSpan[];
}

/** Whether each span of `binding` lies on a span of `other` at the same level. */
function isContainedIn(binding: Binding, other: Binding): boolean {
  return binding.spans.every(span => {
    const point = getPointOnEdge(binding.graph, span.edge, getMidpointM(span));
    return other.spans.some(otherSpan => {
      const { offsetM, distanceM } = projectOntoEdge(other.graph, otherSpan.edge, point);
      return (
        otherSpan.facts.level === span.facts.level &&
        distanceM <= MOVE_TOLERANCE_M &&
        areTouching(otherSpan, { startM: offsetM, endM: offsetM }, MOVE_TOLERANCE_M)
      );
    });
  });
}

function hasMoved(oldGraph: RoadGraph, newGraph: RoadGraph, structure: StructureFields): boolean {
  const before = { graph: oldGraph, spans: bindStructure(oldGraph, structure) };
  const after = { graph: newGraph, spans: bindStructure(newGraph, structure) };
  return !isContainedIn(before, after) || !isContainedIn(after, before);
}

/** `oldGraph` is null at a region's first import. */
export function compareBindings(
  oldGraph: RoadGraph | null,
  newGraph: RoadGraph,
  records: {
    structures: Iterable<Identified<StructureFields>>;
    segments: Iterable<ComparedSegment>;
  },
): BindingReport {
  const report: BindingReport = {
    unboundStructureIds: [],
    unmatchedSegmentIds: [],
    lostStructures: [],
    movedStructures: [],
    lostSegments: [],
  };
  for (const structure of records.structures) {
    const { id, name, lat, lon } = structure;
    const isUnbound = isStructureUnbound(newGraph, structure);
    const wasBound = oldGraph !== null && !isStructureUnbound(oldGraph, structure);
    if (isUnbound) {
      report.unboundStructureIds.push(id);
    }
    if (wasBound && isUnbound) {
      report.lostStructures.push({ id, name, lat, lon });
    } else if (wasBound && hasMoved(oldGraph, newGraph, structure)) {
      report.movedStructures.push({ id, name, lat, lon });
    }
  }
  for (const { id, source, polyline } of records.segments) {
    const points = decodePolyline(polyline);
    const { matchedM } = measureLineMatch(newGraph, points);
    if (matchedM === 0) {
      report.unmatchedSegmentIds.push(id);
    }
    if (oldGraph && matchedM < FULL_MATCH_SHARE * measureLineMatch(oldGraph, points).matchedM) {
      report.lostSegments.push({ id, name: source, ...points[0] });
    }
  }
  return report;
}

export function formatBindingReport(report: BindingReport): string {
  const lines = [
    ...formatEntries('Structures that lost their road', report.lostStructures),
    ...formatEntries('Structures that moved to other roads', report.movedStructures),
    ...formatEntries('Corridors that lost some or all of their roads', report.lostSegments),
  ];
  return lines.length > 0 ? lines.join('\n') : 'No structure or corridor moved or was lost.';
}

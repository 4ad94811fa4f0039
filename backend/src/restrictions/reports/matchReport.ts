import { decodePolyline, measureLine, sumSpanLengthsM, type LatLon } from '@spanwise/core';
import type { RoadGraph } from '../../roads/index.ts';
import { isStructureUnbound } from '../binding/locateStructure.ts';
import { matchLine } from '../matching/matchLine.ts';
import { isSinglePoint } from '../networks/matchFeature.ts';
import { isRestriction, type NetworkData } from '../networks/networkData.ts';
import { formatEntries, type ReportEntry } from './formatEntries.ts';

/** A line counts as matched in full from this share of its length. */
export const FULL_MATCH_SHARE = 0.9;

export interface MatchReport {
  lineCount: number;
  lineLengthM: number;
  matchedLengthM: number;
  partlyMatchedLineCount: number;
  unmatchedLineCount: number;
  pointCount: number;
  unboundPointCount: number;
  /** Bans and limits that are not wholly on a known road, so may not bind where they should. */
  unplacedRestrictions: ReportEntry[];
}

export function measureLineMatch(graph: RoadGraph, points: readonly LatLon[]) {
  const { lengthM } = measureLine(points);
  return { lengthM, matchedM: Math.min(lengthM, sumSpanLengthsM(matchLine(graph, points).spans)) };
}

/** Returns whether the point binds to a road. */
function addPoint(graph: RoadGraph, report: MatchReport, point: LatLon): boolean {
  const isUnbound = isStructureUnbound(graph, point);
  report.pointCount++;
  report.unboundPointCount += Number(isUnbound);
  return !isUnbound;
}

/** Returns whether the line matches in full. */
function addLine(graph: RoadGraph, report: MatchReport, points: readonly LatLon[]): boolean {
  const { lengthM, matchedM } = measureLineMatch(graph, points);
  const isFullMatch = matchedM >= FULL_MATCH_SHARE * lengthM;
  report.lineCount++;
  report.lineLengthM += lengthM;
  report.matchedLengthM += matchedM;
  if (matchedM === 0) {
    report.unmatchedLineCount++;
  } else if (!isFullMatch) {
    report.partlyMatchedLineCount++;
  }
  return isFullMatch;
}

export function measureNetworkMatch(graph: RoadGraph, { features }: NetworkData): MatchReport {
  const report: MatchReport = {
    lineCount: 0,
    lineLengthM: 0,
    matchedLengthM: 0,
    partlyMatchedLineCount: 0,
    unmatchedLineCount: 0,
    pointCount: 0,
    unboundPointCount: 0,
    unplacedRestrictions: [],
  };
  for (const feature of features) {
    const points = decodePolyline(feature.polyline);
    const isPlaced = isSinglePoint(points)
      ? addPoint(graph, report, points[0])
      : addLine(graph, report, points);
    if (!isPlaced && isRestriction(feature)) {
      report.unplacedRestrictions.push({ name: feature.name ?? 'Unnamed', ...points[0] });
    }
  }
  return report;
}

function formatKilometers(lengthM: number): string {
  return `${(lengthM / 1000).toFixed(1)} km`;
}

export function formatMatchReport(report: MatchReport): string {
  const { lineCount, lineLengthM, matchedLengthM, partlyMatchedLineCount, unmatchedLineCount } =
    report;
  const lines: string[] = [];
  if (lineCount > 0) {
    const percent = ((100 * matchedLengthM) / lineLengthM).toFixed(1);
    const fullCount = lineCount - partlyMatchedLineCount - unmatchedLineCount;
    lines.push(
      `Matched ${formatKilometers(matchedLengthM)} of ${formatKilometers(lineLengthM)} (${percent}%) to roads.`,
      `Lines: ${fullCount} matched in full, ${partlyMatchedLineCount} in part, ${unmatchedLineCount} not at all.`,
    );
  }
  if (report.pointCount > 0) {
    const boundCount = report.pointCount - report.unboundPointCount;
    lines.push(`Points: ${boundCount} of ${report.pointCount} are on a road.`);
  }
  const heading = 'Bans or limits that are not wholly on a known road';
  return [...lines, ...formatEntries(heading, report.unplacedRestrictions)].join('\n');
}

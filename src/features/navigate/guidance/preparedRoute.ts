import {
  decodePolyline,
  measureLine,
  type MeasuredLine,
  type Route,
  type Warning,
} from '@spanwise/core';
import { createTunnelLookup } from './deadReckoning';
import { createInstructionLookup, type Instruction } from './prompts';
import { createSegmentIndex, type SegmentIndex } from './segmentIndex';
import type { SpanLookup } from './spanLookup';
import { createSpeedAdviceLookup, type SpeedAdvice } from './speedAdvice';
import { createWarningLookup } from './warnings';

/** A route with the indexes that guidance queries on every fix. */
export interface PreparedRoute {
  route: Route;
  line: MeasuredLine;
  segmentIndex: SegmentIndex;
  instructions: SpanLookup<Instruction | null>;
  warnings: SpanLookup<readonly Warning[]>;
  speedAdvice: SpanLookup<SpeedAdvice | null>;
  tunnelExitsM: SpanLookup<number | null>;
}

/** Reuses the geometry of `previous` when the polyline is the same. */
export function prepareRoute(route: Route, previous?: PreparedRoute): PreparedRoute {
  const reusable = previous?.route.polyline === route.polyline ? previous : null;
  const line = reusable?.line ?? measureLine(decodePolyline(route.polyline));
  return {
    route,
    line,
    segmentIndex: reusable?.segmentIndex ?? createSegmentIndex([line]),
    instructions: createInstructionLookup(route),
    warnings: createWarningLookup(route),
    speedAdvice: createSpeedAdviceLookup(route),
    tunnelExitsM: createTunnelLookup(route),
  };
}

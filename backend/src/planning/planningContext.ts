import {
  checkCompliance,
  type Network,
  type Permit,
  type Vehicle,
  type Violation,
} from '@spanwise/core';
import type { PathFacts, TripRules } from '../restrictions/index.ts';
import { getEdge, type RoadGraph, type RoadPath } from '../roads/index.ts';
import type { Router, SearchTerms } from '../routing/index.ts';

/** The precision of a polyline. A shorter piece of road at the end of a trip is not driven. */
const MIN_END_LENGTH_M = 1;

export interface TripTerms {
  vehicle: Vehicle;
  permit: Permit;
  /** The networks enabled in the request and available to the fleet. */
  networks: Network[];
  nowMs: number;
  /** An IANA name. It decides the calendar day of the arrival. */
  timeZone: string;
  /** When the road graph was imported, as an ISO timestamp. */
  importedAt: string;
}

/** What every step of one request works with. */
export interface PlanningContext extends TripTerms {
  graph: RoadGraph;
  router: Router;
  rules: TripRules;
  searchTerms: SearchTerms;
}

export interface CheckedPath {
  path: RoadPath;
  /** The directed edge on which the vehicle sets off, even if it drives none of it. */
  departureEdge: number;
  facts: PathFacts;
  violations: Violation[];
}

/** A trip that starts or ends on a junction may touch an edge without driving it. */
function trimPath(graph: RoadGraph, legs: RoadPath): RoadPath {
  const path = legs.map(({ edges, startM, endM }) => ({ edges, startM, endM }));
  const first = path[0];
  if (
    first.edges.length > 1 &&
    graph.lengthM[getEdge(first.edges[0])] - first.startM < MIN_END_LENGTH_M
  ) {
    first.edges = first.edges.slice(1);
    first.startM = 0;
  }
  const last = path[path.length - 1];
  if (last.edges.length > 1 && last.endM < MIN_END_LENGTH_M) {
    last.edges = last.edges.slice(0, -1);
    last.endM = graph.lengthM[getEdge(last.edges[last.edges.length - 1])];
  }
  return path;
}

/** Runs the compliance check on facts gathered from the records, independently of the search. */
export function checkPath(
  { graph, rules, vehicle, permit }: PlanningContext,
  legs: RoadPath,
): CheckedPath {
  const path = trimPath(graph, legs);
  const facts = rules.collectFacts(path);
  return {
    path,
    departureEdge: legs[0].edges[0],
    facts,
    violations: checkCompliance(facts, vehicle, permit),
  };
}

export function isCompliant({ violations }: CheckedPath): boolean {
  return violations.length === 0;
}

import { randomUUID } from 'node:crypto';
import type { Network } from '@spanwise/core';
import type { RoadGraph } from '../../roads/index.ts';
import { SpanIndex } from '../spans.ts';
import type { NetworkLayer } from './networkLayer.ts';
import type { NetworkMatch } from './networkMatch.ts';

/** One import of a network. */
export class OperatorSource {
  readonly approvesRoads: boolean;
  readonly hasLimits: boolean;
  private readonly layer: NetworkLayer;

  constructor(
    graph: RoadGraph,
    readonly network: Network,
    readonly name: string,
    match: NetworkMatch,
  ) {
    this.approvesRoads = match.approvesRoads;
    this.hasLimits = match.limits.length > 0;
    this.layer = {
      id: randomUUID(),
      graph,
      coversAllRoads: match.coversAllRoads,
      wholeEdges: new Uint32Array(match.wholeEdges),
      partialEdges: new SpanIndex(match.partialEdges),
      bans: new SpanIndex(match.bans),
      limits: new SpanIndex(match.limits),
    };
  }

  getLayer(): NetworkLayer {
    return this.layer;
  }
}

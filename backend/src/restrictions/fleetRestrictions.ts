import type { FleetChanges, NetworkSegment, Structure } from '@spanwise/core';
import type { RoadGraph } from '../roads/index.ts';
import { bindStructure } from './binding/bindStructure.ts';
import { StructureIndex } from './binding/structureIndex.ts';
import { SegmentGroup } from './networks/segmentGroup.ts';

export type FleetUpdate = Pick<
  FleetChanges,
  'revision' | 'isFullSnapshot' | 'structures' | 'networkSegments' | 'deleted'
>;

/** One fleet's structures and segments, bound to one graph. */
export class FleetRestrictions {
  revision = 0;
  readonly structures = new StructureIndex();
  segmentGroups: SegmentGroup[] = [];

  constructor(private readonly graph: RoadGraph) {}

  countSpans(): number {
    return this.segmentGroups.reduce(
      (spanCount, group) => spanCount + group.countSpans(),
      this.structures.edgeCount + this.structures.structureCount,
    );
  }

  applyUpdate(update: FleetUpdate): void {
    for (const { collection, id } of update.deleted) {
      if (collection === 'structures') {
        this.structures.deleteStructure(id);
      } else if (collection === 'networkSegments') {
        this.removeSegment(id);
      }
    }
    // Neighbors read the same parts of the graph, so this order makes good use of the CPU cache.
    for (const structure of update.structures.toSorted((a, b) => a.lat - b.lat)) {
      this.upsertStructure(structure);
    }
    update.networkSegments.forEach(segment => this.upsertSegment(segment));
    this.segmentGroups = this.segmentGroups.filter(group => !group.isEmpty);
    this.revision = update.revision;
  }

  private upsertStructure(structure: Structure): void {
    if (structure.region === this.graph.region) {
      this.structures.setStructure(structure.id, bindStructure(this.graph, structure));
    } else {
      this.structures.deleteStructure(structure.id);
    }
  }

  private removeSegment(id: string): void {
    this.segmentGroups.forEach(group => group.removeSegment(id));
  }

  private upsertSegment(segment: NetworkSegment): void {
    this.removeSegment(segment.id);
    if (segment.region !== this.graph.region) {
      return;
    }
    let group = this.segmentGroups.find(
      ({ network, permitId }) => network === segment.network && permitId === segment.permitId,
    );
    if (!group) {
      group = new SegmentGroup(this.graph, segment.network, segment.permitId);
      this.segmentGroups.push(group);
    }
    group.addSegment(segment);
  }
}

import type { FleetChanges, NetworkSegment, StructureFields } from '@spanwise/core';
import type { RoadGraph } from '../roads/index.ts';
import { bindStructure } from './binding/bindStructure.ts';
import { StructureIndex } from './binding/structureIndex.ts';
import { SegmentGroup } from './networks/segmentGroup.ts';

type FleetStructure = StructureFields & { id: string };

export interface FleetUpdate extends Pick<
  FleetChanges,
  'revision' | 'isFullSnapshot' | 'networkSegments' | 'deleted'
> {
  structures: FleetStructure[];
}

/** One fleet's structures and segments, bound to one graph. */
export class FleetRestrictions {
  revision = 0;
  readonly structures = new StructureIndex();
  segmentGroups: SegmentGroup[] = [];
  /** The revision that last changed each edge's structures. Has no entries from a full snapshot. */
  private readonly revisionByEdge = new Map<number, number>();
  /** The revision that last changed a segment. */
  private segmentRevision = 0;

  constructor(private readonly graph: RoadGraph) {}

  countSpans(): number {
    return this.segmentGroups.reduce(
      (spanCount, group) => spanCount + group.countSpans(),
      this.structures.edgeCount + this.structures.structureCount,
    );
  }

  /** The edges whose structures changed after `revision`. Null when a segment changed too. */
  findChangedEdges(revision: number): number[] | null {
    if (this.segmentRevision > revision) {
      return null;
    }
    return [...this.revisionByEdge]
      .filter(([, edgeRevision]) => edgeRevision > revision)
      .map(([edge]) => edge);
  }

  applyUpdate(update: FleetUpdate): void {
    this.revision = update.revision;
    const editedRecords = update.isFullSnapshot ? [] : [...update.structures, ...update.deleted];
    this.markStructureEdges(editedRecords);
    this.applyRecords(update);
    this.markStructureEdges(editedRecords);
  }

  private markStructureEdges(records: readonly { id: string }[]): void {
    for (const { id } of records) {
      for (const { edge } of this.structures.getStructureSpans(id)) {
        this.revisionByEdge.set(edge, this.revision);
      }
    }
  }

  private applyRecords(update: FleetUpdate): void {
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
  }

  private upsertStructure(structure: FleetStructure): void {
    if (structure.region === this.graph.region) {
      this.structures.setStructure(structure.id, bindStructure(this.graph, structure));
    } else {
      this.structures.deleteStructure(structure.id);
    }
  }

  private removeSegment(id: string): void {
    this.segmentRevision = this.revision;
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

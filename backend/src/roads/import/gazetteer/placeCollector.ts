import { interpolatePoint, type LatLon, type Place } from '@spanwise/core';
import { parsePlaceLabels, SETTLEMENT_TYPES, TOWN_TYPES } from '../../tags/placeLabels.ts';
import type { Tags } from '../../tags/tags.ts';
import { appendToGroup, NumberList } from '../columns.ts';
import { NO_NODE, type NodeStore } from '../nodeStore.ts';
import type { ExtractNode, ExtractRelation, ExtractWay } from '../readExtract.ts';

/** Localities, addresses and sites. A place whose nodes are missing has NaN coordinates. */
export interface PlaceTable {
  names: string[];
  kinds: Place['kind'][];
  localities: (string | null)[];
  lats: Float64Array;
  lons: Float64Array;
  /** Indexes into the other arrays. */
  settlements: number[];
  towns: number[];
}

const UNKNOWN_POINT = { lat: NaN, lon: NaN };

/** An area is located halfway between two opposite nodes of its outline. */
function getAnchorNodeIds({ refs }: ExtractWay): [number, number] {
  return [refs[0], refs[Math.floor(refs.length / 2)]];
}

export class PlaceCollector {
  private readonly labels: Omit<PlaceTable, 'lats' | 'lons'> = {
    names: [],
    kinds: [],
    localities: [],
    settlements: [],
    towns: [],
  };
  private readonly lats = new NumberList(Float64Array);
  private readonly lons = new NumberList(Float64Array);
  /** For each place that is an area: its index, and two entries of `anchorNodeIds`. */
  private readonly areaPlaces = new NumberList(Uint32Array);
  private readonly anchorNodeIds = new NumberList(Float64Array);
  /** Ways that may outline a multipolygon, which comes later in the file. Two node ids each. */
  private readonly outlineWayIds = new NumberList(Float64Array);
  private readonly outlineNodeIds = new NumberList(Float64Array);
  private readonly relationTagsByWayId = new Map<number, Tags[]>();

  addNode(node: ExtractNode): void {
    this.addPlaces(node.tags ?? {}, node);
  }

  addWay(way: ExtractWay): void {
    if (way.tags) {
      this.addArea(way.tags, getAnchorNodeIds(way));
    }
    if (!way.tags || way.tags.barrier) {
      this.outlineWayIds.push(way.id);
      getAnchorNodeIds(way).forEach(nodeId => this.outlineNodeIds.push(nodeId));
    }
  }

  addRelation({ tags, members }: ExtractRelation): void {
    if (tags?.type === 'multipolygon' && parsePlaceLabels(tags).length > 0) {
      for (const member of members.filter(({ type, role }) => type === 'way' && role !== 'inner')) {
        appendToGroup(this.relationTagsByWayId, member.ref, tags);
      }
    }
  }

  /** Call once, after every way and relation. Returns the ids of the nodes that locate the areas. */
  resolveAreas(): Float64Array {
    const outlineNodeIds = this.outlineNodeIds.toArray();
    const resolvedTags = new Set<Tags>();
    this.outlineWayIds.toArray().forEach((wayId, index) => {
      for (const tags of this.relationTagsByWayId.get(wayId) ?? []) {
        if (!resolvedTags.has(tags)) {
          resolvedTags.add(tags);
          this.addArea(tags, [outlineNodeIds[2 * index], outlineNodeIds[2 * index + 1]]);
        }
      }
    });
    return this.anchorNodeIds.toArray();
  }

  buildTable(nodes: NodeStore): PlaceTable {
    const lats = this.lats.toArray();
    const lons = this.lons.toArray();
    const anchors = nodes.resolveIds(this.anchorNodeIds.toArray());
    this.areaPlaces.toArray().forEach((place, area) => {
      const [first, second = first] = [anchors[2 * area], anchors[2 * area + 1]].filter(
        node => node !== NO_NODE,
      );
      if (first !== undefined) {
        const center = interpolatePoint(nodes.getPoint(first), nodes.getPoint(second), 0.5);
        lats[place] = center.lat;
        lons[place] = center.lon;
      }
    });
    return { ...this.labels, lats, lons };
  }

  private addArea(tags: Tags, anchorNodeIds: [number, number]): void {
    for (const place of this.addPlaces(tags, UNKNOWN_POINT)) {
      this.areaPlaces.push(place);
      anchorNodeIds.forEach(nodeId => this.anchorNodeIds.push(nodeId));
    }
  }

  /** Returns the indexes of the added places. */
  private addPlaces(tags: Tags, point: LatLon): number[] {
    const { names, kinds, localities, settlements, towns } = this.labels;
    return parsePlaceLabels(tags).map(({ name, kind, locality }) => {
      const place = names.length;
      names.push(name);
      kinds.push(kind);
      localities.push(locality);
      this.lats.push(point.lat);
      this.lons.push(point.lon);
      if (kind === 'locality' && SETTLEMENT_TYPES.includes(tags.place ?? '')) {
        settlements.push(place);
      }
      if (kind === 'locality' && TOWN_TYPES.includes(tags.place ?? '')) {
        towns.push(place);
      }
      return place;
    });
  }
}

import { isVehicleFerry } from '../tags/ferry.ts';
import type { Tags } from '../tags/tags.ts';
import type { ExtractRelation, ExtractWay } from './readExtract.ts';

const ROUTE_ROLES = ['', 'forward', 'backward'];

/** Holds ferry ways back until the relations are read, since a relation can hold their tags. */
export class FerryCollector {
  private readonly waysById = new Map<number, ExtractWay>();
  private readonly relationTagsByWayId = new Map<number, Tags>();

  addWay(way: ExtractWay): void {
    this.waysById.set(way.id, way);
  }

  addRelation({ members, tags = {} }: ExtractRelation): void {
    if (tags.route !== 'ferry' || !isVehicleFerry(tags)) {
      return;
    }
    const ways = members.filter(({ type, role }) => type === 'way' && ROUTE_ROLES.includes(role));
    // `duration` is that of the whole crossing, so it fits a way only if there is no other.
    const { duration, ...sharedTags } = tags;
    for (const { ref } of ways) {
      this.relationTagsByWayId.set(ref, ways.length === 1 ? tags : sharedTags);
    }
  }

  hasUnreadMembers(): boolean {
    return [...this.relationTagsByWayId.keys()].some(wayId => !this.waysById.has(wayId));
  }

  /** A relation can also list the ramps and piers at its ends, which are not ferries. */
  addIfMember(way: ExtractWay): void {
    if (this.relationTagsByWayId.has(way.id) && !way.tags?.highway && !way.tags?.man_made) {
      this.addWay(way);
    }
  }

  /** A way's own tags override those of its relation. */
  listWays(): ExtractWay[] {
    return [...this.waysById.values()].map(way => ({
      ...way,
      tags: { ...this.relationTagsByWayId.get(way.id), ...way.tags },
    }));
  }
}

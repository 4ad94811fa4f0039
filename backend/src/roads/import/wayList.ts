import { NumberList } from './columns.ts';

export interface WayTable<Profile> {
  count: number;
  /** By way. Ways with equal profiles share one object. */
  osmIds: Float64Array;
  profiles: Profile[];
  /** By way, plus one: the range of the way's entries in `nodeIds`. */
  firstReference: Uint32Array;
  nodeIds: Float64Array;
}

export class WayList<Profile> {
  private readonly osmIds = new NumberList(Float64Array);
  private readonly firstReference = new NumberList(Uint32Array);
  private readonly nodeIds = new NumberList(Float64Array);
  private readonly profiles: Profile[] = [];
  private readonly profilesByJson = new Map<string, Profile>();

  constructor() {
    this.firstReference.push(0);
  }

  addWay(osmId: number, nodeIds: readonly number[], profile: Profile): void {
    const json = JSON.stringify(profile);
    const sharedProfile = this.profilesByJson.get(json) ?? profile;
    this.profilesByJson.set(json, sharedProfile);
    this.profiles.push(sharedProfile);
    this.osmIds.push(osmId);
    nodeIds.forEach((nodeId, index) => {
      if (index === 0 || nodeId !== nodeIds[index - 1]) {
        this.nodeIds.push(nodeId);
      }
    });
    this.firstReference.push(this.nodeIds.length);
  }

  buildTable(): WayTable<Profile> {
    return {
      count: this.profiles.length,
      osmIds: this.osmIds.toArray(),
      profiles: this.profiles,
      firstReference: this.firstReference.toArray(),
      nodeIds: this.nodeIds.toArray(),
    };
  }
}

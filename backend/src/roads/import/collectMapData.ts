/** Reads an extract twice: first the ways and relations, then only the nodes that they need. */
import type { Region } from '@spanwise/core';
import { parseLineProfile, type LineProfile } from '../tags/lineProfile.ts';
import { parseNodeProfile } from '../tags/nodeProfile.ts';
import { parseRoadProfile, type RoadProfile } from '../tags/roadProfile.ts';
import { getText } from '../tags/tags.ts';
import { parseTurnRules, type TurnRule } from '../tags/turnRestriction.ts';
import { addLevelCrossings } from './addLevelCrossings.ts';
import { NumberList } from './columns.ts';
import { FerryCollector } from './ferryCollector.ts';
import { NO_NODE, NodeStore } from './nodeStore.ts';
import { PlaceCollector, type PlaceTable } from './gazetteer/placeCollector.ts';
import {
  ExtractError,
  readExtract,
  type ExtractElement,
  type ExtractHeader,
  type ExtractNode,
  type ExtractRelation,
  type ExtractWay,
} from './readExtract.ts';
import { StringTableBuilder } from './stringTableBuilder.ts';
import { UnreadableTagLog, type UnreadableTag } from './unreadableTags.ts';
import { WayList, type WayTable } from './wayList.ts';

export type ReportProgress = (message: string) => void;

export interface TurnRestriction {
  members: ExtractRelation['members'];
  rules: TurnRule[];
}

export interface MapData {
  region: Region;
  sourceDate: string | null;
  strings: StringTableBuilder;
  nodes: NodeStore;
  roads: WayTable<RoadProfile>;
  /** By way of `roads`. */
  roadNameStringIds: Uint32Array;
  lines: WayTable<LineProfile>;
  turnRestrictions: TurnRestriction[];
  places: PlaceTable;
  unreadableTags: UnreadableTag[];
}

const PROGRESS_STEP_PERCENT = 20;

function createPercentReporter(label: string, reportProgress: ReportProgress) {
  let reportedPercent = 0;
  return (fraction: number) => {
    const percent = Math.floor((100 * fraction) / PROGRESS_STEP_PERCENT) * PROGRESS_STEP_PERCENT;
    if (percent > reportedPercent) {
      reportedPercent = percent;
      reportProgress(`${label}: ${percent}%`);
    }
  };
}

function parseSourceDate(header: ExtractHeader): string | null {
  if (header.required_features.includes('HistoricalInformation')) {
    throw new ExtractError('The file holds the history of the map. Use a current extract.');
  }
  const timestampS = header.osmosis_replication_timestamp;
  return timestampS > 0 ? new Date(timestampS * 1000).toISOString().slice(0, 10) : null;
}

class MapDataCollector {
  sourceDate: string | null = null;
  private readonly region: Region;
  private readonly strings = new StringTableBuilder();
  private readonly roads = new WayList<RoadProfile>();
  private readonly roadNameStringIds = new NumberList(Uint32Array);
  private readonly lines = new WayList<LineProfile>();
  private readonly turnRestrictions: TurnRestriction[] = [];
  private readonly places = new PlaceCollector();
  private readonly log = new UnreadableTagLog();

  constructor(region: Region) {
    this.region = region;
  }

  addWay(way: ExtractWay): void {
    const { id, refs, tags = {} } = way;
    const road = parseRoadProfile(tags, this.log.createContext(this.region, way));
    if (road) {
      this.roads.addWay(id, refs, road);
      this.roadNameStringIds.push(this.strings.addString(getText(tags.name ?? tags['name:en'])));
      if (road.structureName !== null) {
        this.places.addWay(way);
      }
      return;
    }
    const line = parseLineProfile(tags);
    if (line) {
      this.lines.addWay(id, refs, line);
    }
    this.places.addWay(way);
  }

  addRelation(relation: ExtractRelation): void {
    const rules = parseTurnRules(
      relation.tags ?? {},
      this.log.createContext(this.region, relation),
    );
    if (rules.length > 0) {
      this.turnRestrictions.push({ members: relation.members, rules });
    }
    this.places.addRelation(relation);
  }

  createNodeStore(): NodeStore {
    const wayNodeIds = [this.roads, this.lines].map(ways => ways.buildTable().nodeIds);
    return new NodeStore([...wayNodeIds, this.places.resolveAreas()]);
  }

  addNode(node: ExtractNode, nodes: NodeStore): void {
    const index = nodes.findIndex(node.id);
    if (index !== NO_NODE) {
      nodes.setPoint(index, node);
    }
    if (!node.tags) {
      return;
    }
    this.places.addNode(node);
    const profile =
      index !== NO_NODE && parseNodeProfile(node.tags, this.log.createContext(this.region, node));
    if (profile) {
      nodes.profiles.set(index, profile);
    }
  }

  buildMapData(nodes: NodeStore): MapData {
    return {
      region: this.region,
      sourceDate: this.sourceDate,
      strings: this.strings,
      nodes,
      roads: this.roads.buildTable(),
      roadNameStringIds: this.roadNameStringIds.toArray(),
      lines: this.lines.buildTable(),
      turnRestrictions: this.turnRestrictions,
      places: this.places.buildTable(nodes),
      unreadableTags: this.log.getEntries(),
    };
  }
}

function isLine(item: ExtractElement | ExtractHeader): item is ExtractWay {
  return item.type === 'way' && item.refs.length >= 2;
}

async function collectFerryMembers(
  extractPath: string,
  ferries: FerryCollector,
  reportProgress: ReportProgress,
): Promise<void> {
  await readExtract(extractPath, {
    withTags: { node: false, relation: false },
    onProgress: createPercentReporter('Reading ferry routes', reportProgress),
    onItem: item => {
      if (isLine(item)) {
        ferries.addIfMember(item);
      }
    },
  });
}

async function collectWays(
  extractPath: string,
  collector: MapDataCollector,
  reportProgress: ReportProgress,
): Promise<void> {
  const ferries = new FerryCollector();
  await readExtract(extractPath, {
    withTags: { node: false },
    onProgress: createPercentReporter('Reading ways', reportProgress),
    onItem: item => {
      if (isLine(item)) {
        const receiver = item.tags?.route === 'ferry' ? ferries : collector;
        receiver.addWay(item);
      } else if (item.type === 'relation') {
        collector.addRelation(item);
        ferries.addRelation(item);
      } else if (item.type === undefined) {
        collector.sourceDate = parseSourceDate(item);
      }
    },
  });
  if (ferries.hasUnreadMembers()) {
    await collectFerryMembers(extractPath, ferries, reportProgress);
  }
  ferries.listWays().forEach(way => collector.addWay(way));
}

export async function collectMapData(
  extractPath: string,
  region: Region,
  reportProgress: ReportProgress,
): Promise<MapData> {
  const collector = new MapDataCollector(region);
  await collectWays(extractPath, collector, reportProgress);
  const nodes = collector.createNodeStore();
  await readExtract(extractPath, {
    withTags: { way: false, relation: false },
    onProgress: createPercentReporter('Reading nodes', reportProgress),
    onItem: item => {
      if (item.type === 'node' && Math.abs(item.lat) <= 90 && Math.abs(item.lon) <= 180) {
        collector.addNode(item, nodes);
      }
    },
  });
  const map = collector.buildMapData(nodes);
  addLevelCrossings(map.lines, nodes);
  return map;
}

/** Writes OpenStreetMap PBF. Field numbers are those of fileformat.proto and osmformat.proto. */
import { writeFile } from 'node:fs/promises';
import { deflateSync } from 'node:zlib';
import { PbfWriter } from 'pbf';

export type OsmTags = Record<string, string>;

export interface OsmNode {
  id: number;
  lat: number;
  lon: number;
  tags?: OsmTags;
}

export interface OsmWay {
  id: number;
  nodeIds: number[];
  tags: OsmTags;
}

export interface OsmMember {
  type: 'node' | 'way' | 'relation';
  ref: number;
  role: string;
}

export interface OsmRelation {
  id: number;
  members: OsmMember[];
  tags: OsmTags;
}

export interface OsmData {
  nodes: OsmNode[];
  ways: OsmWay[];
  relations?: OsmRelation[];
  /** The date of the data, for the file's header. */
  timestamp?: Date;
}

type GetStringIndex = (text: string) => number;
type WriteGroup<Element> = (pbf: PbfWriter, elements: Element[], getIndex: GetStringIndex) => void;

const ELEMENTS_PER_BLOCK = 8000;
/** The format's default granularity is 100 nanodegrees. */
const UNITS_PER_DEGREE = 1e7;
const MEMBER_TYPE_CODES = { node: 0, way: 1, relation: 2 };

function encodeMessage(writeFields: (pbf: PbfWriter) => void): Uint8Array {
  const pbf = new PbfWriter();
  writeFields(pbf);
  return pbf.finish();
}

function encodeDeltas(values: number[]): number[] {
  return values.map((value, index) => (index === 0 ? value : value - values[index - 1]));
}

function encodeFileBlock(type: 'OSMHeader' | 'OSMData', content: Uint8Array): Buffer {
  const blob = encodeMessage(pbf => {
    pbf.writeVarintField(2, content.length);
    pbf.writeBytesField(3, deflateSync(content));
  });
  const header = encodeMessage(pbf => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.length);
  return Buffer.concat([headerLength, header, blob]);
}

function encodeHeaderBlock(timestamp: Date | undefined): Buffer {
  const content = encodeMessage(pbf => {
    pbf.writeStringField(4, 'OsmSchema-V0.6');
    pbf.writeStringField(4, 'DenseNodes');
    if (timestamp) {
      pbf.writeVarintField(32, Math.floor(timestamp.getTime() / 1000));
    }
  });
  return encodeFileBlock('OSMHeader', content);
}

function writeIdAndTags(pbf: PbfWriter, element: OsmWay | OsmRelation, getIndex: GetStringIndex) {
  pbf.writeVarintField(1, element.id);
  pbf.writePackedVarint(2, Object.keys(element.tags).map(getIndex));
  pbf.writePackedVarint(3, Object.values(element.tags).map(getIndex));
}

const writeNodes: WriteGroup<OsmNode> = (group, nodes, getIndex) => {
  const toUnits = (degrees: number) => Math.round(degrees * UNITS_PER_DEGREE);
  const tagIndexes = nodes.flatMap(({ tags = {} }) => [
    ...Object.entries(tags).flat().map(getIndex),
    0,
  ]);
  const denseNodes = encodeMessage(pbf => {
    pbf.writePackedSVarint(1, encodeDeltas(nodes.map(node => node.id)));
    pbf.writePackedSVarint(8, encodeDeltas(nodes.map(node => toUnits(node.lat))));
    pbf.writePackedSVarint(9, encodeDeltas(nodes.map(node => toUnits(node.lon))));
    pbf.writePackedVarint(10, tagIndexes);
  });
  group.writeBytesField(2, denseNodes);
};

const writeWays: WriteGroup<OsmWay> = (group, ways, getIndex) => {
  for (const way of ways) {
    const message = encodeMessage(pbf => {
      writeIdAndTags(pbf, way, getIndex);
      pbf.writePackedSVarint(8, encodeDeltas(way.nodeIds));
    });
    group.writeBytesField(3, message);
  }
};

const writeRelations: WriteGroup<OsmRelation> = (group, relations, getIndex) => {
  for (const relation of relations) {
    const roleIndexes = relation.members.map(member => getIndex(member.role));
    const typeCodes = relation.members.map(member => MEMBER_TYPE_CODES[member.type]);
    const message = encodeMessage(pbf => {
      writeIdAndTags(pbf, relation, getIndex);
      pbf.writePackedVarint(8, roleIndexes);
      pbf.writePackedSVarint(9, encodeDeltas(relation.members.map(member => member.ref)));
      pbf.writePackedVarint(10, typeCodes);
    });
    group.writeBytesField(4, message);
  }
};

function encodeDataBlock<Element>(elements: Element[], writeGroup: WriteGroup<Element>): Buffer {
  // Index 0 is reserved: it ends the tags of a dense node.
  const indexByString = new Map<string, number>();
  const getIndex = (text: string) => {
    const index = indexByString.get(text) ?? indexByString.size + 1;
    indexByString.set(text, index);
    return index;
  };
  const group = encodeMessage(pbf => writeGroup(pbf, elements, getIndex));
  const stringTable = encodeMessage(pbf => {
    for (const text of ['', ...indexByString.keys()]) {
      pbf.writeStringField(1, text);
    }
  });
  const content = encodeMessage(pbf => {
    pbf.writeBytesField(1, stringTable);
    pbf.writeBytesField(2, group);
  });
  return encodeFileBlock('OSMData', content);
}

function* encodeDataBlocks<Element>(elements: Element[], writeGroup: WriteGroup<Element>) {
  for (let start = 0; start < elements.length; start += ELEMENTS_PER_BLOCK) {
    yield encodeDataBlock(elements.slice(start, start + ELEMENTS_PER_BLOCK), writeGroup);
  }
}

export async function writeOsmPbf(path: string, data: OsmData): Promise<void> {
  await writeFile(path, [
    encodeHeaderBlock(data.timestamp),
    ...encodeDataBlocks(data.nodes, writeNodes),
    ...encodeDataBlocks(data.ways, writeWays),
    ...encodeDataBlocks(data.relations ?? [], writeRelations),
  ]);
}

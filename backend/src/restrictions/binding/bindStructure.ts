import type { RouteStructure } from '@spanwise/core';
import type { RoadGraph } from '../../roads/index.ts';
import type { EdgeSpan } from '../spans.ts';
import { addOppositeCarriageways } from './carriageways.ts';
import { locateStructure, type StructureLocation } from './locateStructure.ts';
import type { BindableStructure } from './selectSites.ts';
import { getSiteSpans, type Site } from './sites.ts';

/** A structure with only those of its limits that bind one level. */
export type StructureFacts = Omit<RouteStructure, 'startM' | 'endM' | 'condition' | 'unknowns'>;

interface LevelBinding {
  facts: StructureFacts;
  /** True for a deck that is affected only when a permit names the overpass. */
  needsPermitTerms: boolean;
}

export interface BoundLevel extends LevelBinding {
  sites: Site[];
}

export interface BoundSpan extends EdgeSpan, LevelBinding {
  /** The map structure that this one supersedes, if any. */
  mapStructureIndex: number | null;
}

function toFacts(structure: BindableStructure, level: StructureFacts['level']): StructureFacts {
  return {
    id: structure.id ?? '',
    name: structure.name,
    kind: structure.kind,
    source: structure.source ?? 'fleet',
    level,
    lat: structure.lat,
    lon: structure.lon,
    maxHeightM: structure.maxHeightM,
    maxMassT: structure.maxMassT,
    riskLevel: structure.riskLevel,
    restricted: structure.restricted,
    isClearanceOnly: undefined,
  };
}

function isMappedUnderpass({ under }: StructureLocation): boolean {
  return under.some(site => site.structureIndex !== null);
}

function bindDeck(structure: BindableStructure, location: StructureLocation): LevelBinding | null {
  const facts = toFacts(structure, 'on');
  if (location.unbound) {
    return { facts, needsPermitTerms: false };
  }
  if (structure.appliesTo === 'under') {
    // With no road beneath, the clearance is that of a river or railway; the rest still binds.
    return location.under.length > 0
      ? null
      : { facts: { ...facts, maxHeightM: null }, needsPermitTerms: false };
  }
  if (
    structure.appliesTo === null &&
    structure.kind === 'overpass' &&
    isMappedUnderpass(location)
  ) {
    return {
      facts: { ...facts, maxHeightM: null },
      needsPermitTerms: structure.maxMassT === null && !structure.restricted,
    };
  }
  return { facts, needsPermitTerms: false };
}

function getFactsBeneath(
  structure: BindableStructure,
  location: StructureLocation,
): StructureFacts | null {
  const facts = toFacts(structure, 'under');
  if (structure.appliesTo === 'on') {
    return null;
  }
  if (structure.appliesTo !== null || !isMappedUnderpass(location)) {
    return facts;
  }
  if (structure.kind === 'overpass' || location.on.length === 0) {
    return { ...facts, maxMassT: null };
  }
  return structure.maxHeightM === null
    ? null
    : { ...facts, maxMassT: null, restricted: false, isClearanceOnly: true };
}

export function getBoundLevels(
  graph: RoadGraph,
  structure: BindableStructure,
  location: StructureLocation,
): BoundLevel[] {
  const levels: BoundLevel[] = [];
  const deck = bindDeck(structure, location);
  if (deck) {
    const sites = addOppositeCarriageways(graph, location.on);
    levels.push({ facts: deck.facts, needsPermitTerms: deck.needsPermitTerms, sites });
  }
  const facts = getFactsBeneath(structure, location);
  if (facts) {
    const sites = addOppositeCarriageways(graph, location.under);
    levels.push({ facts, needsPermitTerms: false, sites });
  }
  return levels;
}

export function bindStructure(graph: RoadGraph, structure: BindableStructure): BoundSpan[] {
  const spans: BoundSpan[] = [];
  const levels = getBoundLevels(graph, structure, locateStructure(graph, structure));
  for (const { facts, needsPermitTerms, sites } of levels) {
    for (const site of sites) {
      const mapStructureIndex = site.structureIndex;
      for (const { edge, startM, endM } of getSiteSpans(graph, site)) {
        spans.push({ edge, startM, endM, facts, needsPermitTerms, mapStructureIndex });
      }
    }
  }
  return spans;
}

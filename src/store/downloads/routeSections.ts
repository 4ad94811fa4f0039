import {
  decodePolyline,
  expandBoundingBox,
  getBoundingBox,
  measureLine,
  sliceLine,
  type BoundingBox,
  type MeasuredLine,
  type OverlayCollection,
  type OverlayFeature,
  type Region,
  type Route,
} from '@spanwise/core';
import type { Api } from '../../shared/services/Api';

/** A tile pack covers a box, and one box around a long route would be mostly unused. */
const SECTION_LENGTH_M = 20_000;
const MIN_SECTION_LENGTH_M = 2_000;
const MARGIN_M = 1_000;
const OVERLAY_ZOOM = 14;

export interface RouteSection {
  line: MeasuredLine;
  startM: number;
  endM: number;
}

export function splitIntoSections(route: Route): RouteSection[] {
  const line = measureLine(decodePolyline(route.polyline));
  const sectionCount = Math.max(1, Math.ceil(line.lengthM / SECTION_LENGTH_M));
  return Array.from({ length: sectionCount }, (_, index) => ({
    line,
    startM: index * SECTION_LENGTH_M,
    endM: Math.min(line.lengthM, (index + 1) * SECTION_LENGTH_M),
  }));
}

export function getSectionBox(
  { line, startM, endM }: RouteSection,
  marginM = MARGIN_M,
): BoundingBox {
  return expandBoundingBox(getBoundingBox(sliceLine(line, startM, endM)), marginM);
}

/** Removes the features that overlapping boxes repeat. */
export function mergeOverlays(collections: OverlayCollection[]): OverlayCollection {
  const features = new Map<string, OverlayFeature>();
  for (const feature of collections.flatMap(collection => collection.features)) {
    features.set(JSON.stringify(feature), feature);
  }
  const isTruncated = collections.some(collection => collection.isTruncated);
  return { type: 'FeatureCollection', features: [...features.values()], isTruncated };
}

/** Halves a section whose box holds more features than one response may. */
export async function fetchSectionOverlays(
  api: Api,
  region: Region,
  section: RouteSection,
): Promise<OverlayCollection> {
  const overlays = await api.getOverlays(region, getSectionBox(section), OVERLAY_ZOOM);
  if (!overlays.isTruncated || section.endM - section.startM <= MIN_SECTION_LENGTH_M) {
    return overlays;
  }
  const middleM = (section.startM + section.endM) / 2;
  return mergeOverlays([
    await fetchSectionOverlays(api, region, { ...section, endM: middleM }),
    await fetchSectionOverlays(api, region, { ...section, startM: middleM }),
  ]);
}

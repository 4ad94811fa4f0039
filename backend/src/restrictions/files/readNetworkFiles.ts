import { existsSync } from 'node:fs';
import { extname } from 'node:path';
import { encodePolyline, isInRegion, type LatLon, type Region } from '@spanwise/core';
import { isRestriction, type NetworkData, type NetworkFeature } from '../networks/networkData.ts';
import { createAttributeMapping } from './attributeMapping.ts';
import { AttributeTable } from './attributeTable.ts';
import type { FileLayer } from './fileLayer.ts';
import { createProjection, readGeometryParts } from './geometry.ts';
import { NetworkFileError } from './networkFileError.ts';
import type { NetworkFileOptions } from './options.ts';
import { readGeoJson } from './readGeoJson.ts';
import { readGeoPackage } from './readGeoPackage.ts';
import { readShapefile, readZippedShapefile } from './readShapefile.ts';

export interface NetworkFileContents extends NetworkData {
  /** Features that neither restrict anything nor have a line to approve. */
  skippedCount: number;
}

function readLayers(path: string, layerNames?: string[]): Promise<FileLayer[]> {
  if (!existsSync(path)) {
    throw new NetworkFileError('The file does not exist.');
  }
  switch (extname(path).toLowerCase()) {
    case '.geojson':
    case '.json':
      return readGeoJson(path);
    case '.shp':
      return readShapefile(path);
    case '.zip':
      return readZippedShapefile(path, layerNames);
    case '.gpkg':
      return readGeoPackage(path, layerNames);
    default:
      throw new NetworkFileError('Its name must end in .geojson, .json, .shp, .zip or .gpkg.');
  }
}

function addErrorContext(context: string, error: unknown): NetworkFileError {
  const detail = error instanceof Error ? error.message : String(error);
  const message =
    error instanceof NetworkFileError
      ? detail
      : `It is truncated, damaged or not in the format that its name says (${detail}).`;
  return new NetworkFileError(`${context}: ${message}`, { cause: error });
}

function assertInRegion(region: Region, points: readonly LatLon[]): void {
  const outside = points.find(point => !isInRegion(region, point));
  if (outside) {
    throw new NetworkFileError(
      `Latitude ${outside.lat}, longitude ${outside.lon} is outside ${region}. ` +
        'Check --region, or give the coordinate system with --crs.',
    );
  }
}

function toNetworkFeatures(parts: LatLon[][], terms: Omit<NetworkFeature, 'polyline'>) {
  if (parts.length === 0 && isRestriction(terms)) {
    throw new NetworkFileError(
      'It is a ban or limit with no line or point. Correct it, or leave it out with --where.',
    );
  }
  return parts
    .filter(points => isRestriction(terms) || (terms.access === 'approved' && points.length > 1))
    .map(points => ({ polyline: encodePolyline(points), ...terms }));
}

/** Returns the network features made from each feature that passes the filter. */
function convertLayer(layer: FileLayer, region: Region, options: NetworkFileOptions) {
  const table = new AttributeTable(layer.features);
  const features = layer.features.filter(table.createFilter(options.where));
  const readTerms = createAttributeMapping({ table, features, options, region });
  const project = createProjection(options.crs ?? layer.crs);
  return features.map(feature => {
    try {
      const parts = readGeometryParts(feature.geometry, project);
      parts.forEach(points => assertInRegion(region, points));
      return toNetworkFeatures(parts, readTerms(feature));
    } catch (error) {
      throw addErrorContext(`feature ${layer.features.indexOf(feature) + 1}`, error);
    }
  });
}

/** Reads the files as one source. Throws `NetworkFileError` for any fault in them or the options. */
export async function readNetworkFiles(
  paths: readonly string[],
  region: Region,
  options: NetworkFileOptions = {},
): Promise<NetworkFileContents> {
  let converted: NetworkFeature[][] = [];
  for (const path of paths) {
    try {
      const layers = await readLayers(path, options.layer);
      converted = converted.concat(layers.flatMap(layer => convertLayer(layer, region, options)));
    } catch (error) {
      throw addErrorContext(path, error);
    }
  }
  const features = converted.flat();
  if (features.length === 0) {
    const cause = options.where ? 'No line or ban matches --where.' : 'It has no line or ban.';
    throw new NetworkFileError(`${paths.join(', ')}: ${cause}`);
  }
  return {
    coversAllRoads: options['all-roads-except'] ?? false,
    features,
    skippedCount: converted.filter(parts => parts.length === 0).length,
  };
}

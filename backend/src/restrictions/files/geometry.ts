import { NZTM_PROJECTION, type LatLon } from '@spanwise/core';
import proj4 from 'proj4';
import { z } from 'zod';
import { NetworkFileError } from './networkFileError.ts';

/** NZGD2000, GDA94, GDA2020, NAD83 and WGS 84 differ by under 2 m. */
const WGS84_EQUIVALENT = /(CRS84|EPSG:(?:[\d.]*:)?(4167|4283|7844|4269|4326))$/i;
const EPSG_CODE = /^(?:urn:ogc:def:crs:)?EPSG:(?:[\d.]*:)?(\d+)$/i;
const NZTM_EPSG_CODE = '2193';
const MAX_QUOTED_CRS_LENGTH = 60;

/** Values after the first two, a height or a measure, are ignored. */
const positionSchema = z.tuple([z.number(), z.number()], z.unknown());
const positionsSchema = z.array(positionSchema);
const simpleGeometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Point'), coordinates: positionSchema }),
  z.object({ type: z.literal('MultiPoint'), coordinates: positionsSchema }),
  z.object({ type: z.literal('LineString'), coordinates: positionsSchema }),
  z.object({ type: z.literal('MultiLineString'), coordinates: z.array(positionsSchema) }),
  z.object({ type: z.enum(['Polygon', 'MultiPolygon']) }),
]);
const geometrySchema = z.discriminatedUnion('type', [
  ...simpleGeometrySchema.options,
  z.object({ type: z.literal('GeometryCollection'), geometries: z.array(simpleGeometrySchema) }),
]);

const optionalGeometrySchema = geometrySchema.nullish();

type Position = z.infer<typeof positionSchema>;
export type Projection = (position: Position) => LatLon;

function toProjDefinition(crs: string): string {
  const code = EPSG_CODE.exec(crs)?.[1];
  if (code === undefined) {
    return crs;
  }
  return code === NZTM_EPSG_CODE ? NZTM_PROJECTION : `EPSG:${code}`;
}

export function createProjection(crs: string | null): Projection {
  if (crs === null || WGS84_EQUIVALENT.test(crs)) {
    return ([lon, lat]) => ({ lat, lon });
  }
  try {
    const converter = proj4(toProjDefinition(crs), 'WGS84');
    return ([x, y]) => {
      const [lon, lat] = converter.forward([x, y]);
      return { lat, lon };
    };
  } catch (error) {
    throw new NetworkFileError(
      `The coordinate system ${JSON.stringify(crs.slice(0, MAX_QUOTED_CRS_LENGTH))} is not known. ` +
        'Give its PROJ string with --crs.',
      { cause: error },
    );
  }
}

function getParts(geometry: z.infer<typeof geometrySchema>): Position[][] {
  switch (geometry.type) {
    case 'Point':
      return [[geometry.coordinates]];
    case 'MultiPoint':
      return geometry.coordinates.map(position => [position]);
    case 'LineString':
      return [geometry.coordinates];
    case 'MultiLineString':
      return geometry.coordinates;
    case 'GeometryCollection':
      return geometry.geometries.flatMap(getParts);
    default:
      return [];
  }
}

/** The lines and single points of a GeoJSON geometry. Areas and absent geometries have none. */
export function readGeometryParts(geometry: unknown, project: Projection): LatLon[][] {
  const result = optionalGeometrySchema.safeParse(geometry);
  if (!result.success) {
    throw new NetworkFileError('Its geometry is not valid.');
  }
  const parts = result.data ? getParts(result.data) : [];
  return parts.filter(part => part.length > 0).map(part => part.map(project));
}

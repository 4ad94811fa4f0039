import { readFile, stat } from 'node:fs/promises';
import { z } from 'zod';
import type { FileLayer } from './fileLayer.ts';
import { NetworkFileError } from './networkFileError.ts';

/** Just under the longest string that Node can hold. */
const MAX_FILE_MEGABYTES = 500;

/** RFC 7946 dropped this member, but GIS programs still write it for projected data. */
const crsSchema = z.object({ properties: z.object({ name: z.string() }) }).nullish();
const featureSchema = z.object({
  geometry: z.unknown().optional(),
  properties: z.record(z.string(), z.unknown()).nullish(),
});
const documentSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('FeatureCollection'),
    crs: crsSchema,
    features: z.array(featureSchema),
  }),
  featureSchema.extend({ type: z.literal('Feature'), crs: crsSchema }),
]);

export async function readGeoJson(path: string): Promise<FileLayer[]> {
  if ((await stat(path)).size > MAX_FILE_MEGABYTES * 1e6) {
    throw new NetworkFileError(
      `GeoJSON can be up to ${MAX_FILE_MEGABYTES} MB. Save it as a GeoPackage, or split it.`,
    );
  }
  const result = documentSchema.safeParse(
    JSON.parse(new TextDecoder().decode(await readFile(path))),
  );
  if (!result.success) {
    throw new NetworkFileError('It is JSON, but not a GeoJSON Feature or FeatureCollection.');
  }
  const document = result.data;
  const features = document.type === 'Feature' ? [document] : document.features;
  return [{ crs: document.crs?.properties.name ?? null, features }];
}

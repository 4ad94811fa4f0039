import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Region } from '@spanwise/core';
import { eq, sql } from 'drizzle-orm';
import { applyMigrations, runExclusively, type Queryable } from '../db/connection.ts';
import { deleteObsoleteMatches, storeMissingMatches } from '../db/networkMatches.ts';
import { roadGraphs } from '../db/schema/regions.ts';
import { formatImportSummary, importRoads } from '../roads/import/index.ts';
import { readGraphFile, type RoadGraph } from '../roads/index.ts';
import { replaceGazetteer, vacuumGazetteer } from '../search/replaceGazetteer.ts';
import type { StorageSettings } from '../settings.ts';
import { refreshBindings } from './refreshBindings.ts';

export interface RoadImportRequest {
  region: Region;
  extractPath: string;
  onProgress?: (message: string) => void;
}

/** The imports of a region run one at a time, since each matches its data to that of the others. */
export function getImportLockName(region: Region): string {
  return `import ${region}`;
}

/** `graph` is null when the file is missing or has another format, which a new import corrects. */
export async function readStoredGraph(
  connection: Queryable,
  dataDirectory: string,
  region: Region,
) {
  const rows = await connection.select().from(roadGraphs).where(eq(roadGraphs.region, region));
  const row = rows.at(0);
  if (!row) {
    return undefined;
  }
  const graph = await readGraphFile(join(dataDirectory, row.fileName)).catch(() => null);
  return { ...row, graph };
}

async function replaceRoads(
  connection: Queryable,
  dataDirectory: string,
  request: RoadImportRequest,
) {
  const { region, onProgress } = request;
  const imported = await importRoads({ ...request, dataDirectory });
  const { graph, graphFileName: fileName } = imported;
  const stored = await readStoredGraph(connection, dataDirectory, region);
  const previousFileName =
    stored?.fileName === fileName ? stored.previousFileName : stored?.fileName;

  const bindingReport = await connection.transaction(async transaction => {
    onProgress?.('Storing place names');
    await replaceGazetteer(transaction, region, imported.places);
    const values = { fileName, previousFileName, importedAt: sql`now()` };
    await transaction
      .insert(roadGraphs)
      .values({ region, ...values })
      .onConflictDoUpdate({ target: roadGraphs.region, set: values });
    onProgress?.('Matching the networks');
    await deleteObsoleteMatches(transaction, imported);
    await storeMissingMatches(transaction, imported);
    onProgress?.("Checking the fleets' structures and corridors");
    return refreshBindings(transaction, stored?.graph ?? null, graph);
  });

  const obsoleteFileName = stored?.previousFileName;
  if (obsoleteFileName && ![fileName, previousFileName].includes(obsoleteFileName)) {
    await rm(join(dataDirectory, obsoleteFileName), { force: true });
  }
  await vacuumGazetteer(connection);
  return { graph, report: `${formatImportSummary(imported.summary)}\n${bindingReport}` };
}

/**
 * Writes the graph file, then commits its name together with the gazetteer. Until that commit,
 * and after any failure before it, backends keep using the previous roads.
 */
export async function runRoadImport(
  { databaseUrl, dataDirectory }: StorageSettings,
  request: RoadImportRequest,
): Promise<{ graph: RoadGraph; report: string }> {
  await applyMigrations(databaseUrl);
  return runExclusively(databaseUrl, getImportLockName(request.region), connection =>
    replaceRoads(connection, dataDirectory, request),
  );
}

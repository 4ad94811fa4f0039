import { REGION_RULES, type Network, type Region } from '@spanwise/core';
import { and, eq, sql } from 'drizzle-orm';
import { applyMigrations, runExclusively, type Queryable } from '../db/connection.ts';
import { storeMissingMatches } from '../db/networkMatches.ts';
import { networkSources } from '../db/schema/regions.ts';
import { OperatorError } from '../errors.ts';
import { readNetworkFiles, type NetworkFileOptions } from '../restrictions/files/index.ts';
import { formatMatchReport, measureNetworkMatch } from '../restrictions/index.ts';
import type { StorageSettings } from '../settings.ts';
import { getImportLockName, readStoredGraph } from './roadImport.ts';

export interface NetworkSourceKey {
  region: Region;
  network: Network;
  /** Defaults to the network's name, so that a second import without one replaces the first. */
  sourceName?: string;
}

export interface NetworkImportRequest extends NetworkSourceKey {
  paths: string[];
  fileOptions?: NetworkFileOptions;
}

function deleteSource(queryable: Queryable, { region, network, sourceName }: NetworkSourceKey) {
  return queryable
    .delete(networkSources)
    .where(
      and(
        eq(networkSources.region, region),
        eq(networkSources.network, network),
        eq(networkSources.name, sourceName ?? network),
      ),
    );
}

/** Replaces one source of a network in one transaction. */
export async function runNetworkImport(
  { databaseUrl, dataDirectory }: StorageSettings,
  request: NetworkImportRequest,
): Promise<{ report: string }> {
  const { region, network, sourceName: name = network, paths, fileOptions = {} } = request;
  const { networks } = REGION_RULES[region];
  if (!networks.includes(network)) {
    throw new OperatorError(
      `${network} is not a network in ${region}: use ${networks.join(', ')}.`,
    );
  }
  await applyMigrations(databaseUrl);
  const { skippedCount, ...data } = await readNetworkFiles(paths, region, fileOptions);

  return runExclusively(databaseUrl, getImportLockName(region), async connection => {
    const stored = await readStoredGraph(connection, dataDirectory, region);
    const matchReport = stored?.graph
      ? formatMatchReport(measureNetworkMatch(stored.graph, data))
      : `No roads are loaded for ${region}. The features will be matched after import:roads.`;
    await connection.transaction(async transaction => {
      await deleteSource(transaction, request);
      await transaction
        .insert(networkSources)
        .values({ region, network, name, data, importedAt: sql`now()` });
      if (stored?.graph) {
        const { graph, fileName } = stored;
        await storeMissingMatches(transaction, { graph, graphFileName: fileName });
      }
    });
    const counts = `Features stored: ${data.features.length}. Skipped: ${skippedCount}.`;
    return { report: `Imported source "${name}" of ${network}. ${counts}\n${matchReport}` };
  });
}

export async function removeNetworkSource(
  { databaseUrl }: StorageSettings,
  key: NetworkSourceKey,
): Promise<void> {
  await applyMigrations(databaseUrl);
  const { rowCount } = await runExclusively(
    databaseUrl,
    getImportLockName(key.region),
    connection => deleteSource(connection, key),
  );
  if (rowCount === 0) {
    const { region, network, sourceName = network } = key;
    throw new OperatorError(`${network} in ${region} has no source "${sourceName}".`);
  }
}

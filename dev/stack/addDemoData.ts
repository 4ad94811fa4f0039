import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { REGION_RULES } from '@spanwise/core';
import { runNetworkImport } from '../../backend/src/imports/networkImport';
import type { StorageSettings } from '../../backend/src/settings';
import { selectMainRoads } from '../baseMap/readMapFeatures';
import type { DemoArea } from '../demoFleet/demoArea';
import { seedDemoFleet } from '../demoFleet/seedDemoFleet';
import { signInClient } from './apiClient';
import { startLocalBackend } from './localBackend';
import { startMailCatcher } from './mailCatcher';

/** Loads the area's main roads as each of its region's networks. */
async function importDemoNetworks({ region, mapFeatures }: DemoArea, storage: StorageSettings) {
  const networkPath = join(storage.dataDirectory, 'main-roads.geojson');
  await writeFile(
    networkPath,
    JSON.stringify({ type: 'FeatureCollection', features: selectMainRoads(mapFeatures) }),
  );
  for (const network of REGION_RULES[region].networks) {
    await runNetworkImport(storage, {
      region,
      network,
      sourceName: 'Demo main roads',
      paths: [networkPath],
    });
  }
}

/** Adds the demo networks and the demo fleet to a database that has the area's roads. */
export async function addDemoData(area: DemoArea, storage: StorageSettings) {
  await importDemoNetworks(area, storage);
  const mailCatcher = await startMailCatcher();
  const backend = await startLocalBackend(storage, { SMTP_URL: mailCatcher.url });
  try {
    await seedDemoFleet(area, email => signInClient(backend.url, mailCatcher, email));
  } finally {
    await backend.close();
    await mailCatcher.close();
  }
}

import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { isInRegion, regionSchema } from '@spanwise/core';
import getPort from 'get-port';
import { createServer, mergeConfig } from 'vite';
import { runCommand } from '../backend/src/cli/runCommand';
import { OperatorError } from '../backend/src/errors';
import { runRoadImport } from '../backend/src/imports/roadImport';
import { createPreviewInfo } from './demoFleet/demoArea';
import { readDistrictArea } from './demoFleet/districtArea';
import { readExtractArea } from './demoFleet/extractArea';
import { writeDistrict } from './district/writeDistrict';
import { addDemoData } from './stack/addDemoData';
import { createDatabase, dropDatabase, getDatabaseUrl, hasDatabase } from './stack/databaseServer';
import { startLocalBackend } from './stack/localBackend';
import { startMailCatcher } from './stack/mailCatcher';
import { createPreviewPlugin } from './stack/previewPlugin';
import { createViteConfig } from './stack/viteConfig';

const DEV_DATA_DIRECTORY = fileURLToPath(new URL('../data/dev', import.meta.url));

async function resolveRoads() {
  const { ROADS_FILE: extractPath, ROADS_REGION: regionName } = process.env;
  if (!extractPath) {
    const districtPath = join(DEV_DATA_DIRECTORY, 'district.osm.pbf');
    await mkdir(DEV_DATA_DIRECTORY, { recursive: true });
    await writeDistrict(districtPath);
    return {
      extractPath: districtPath,
      region: 'NZ' as const,
      readArea: () => readDistrictArea(districtPath),
    };
  }
  if (!existsSync(extractPath)) {
    throw new OperatorError(`ROADS_FILE names ${extractPath}, which does not exist.`);
  }
  const { data: region } = regionSchema.safeParse(regionName || 'NZ');
  if (!region) {
    throw new OperatorError(`ROADS_REGION must be NZ, AU or US, but is "${regionName}".`);
  }
  return { extractPath, region, readArea: () => readExtractArea(extractPath, region) };
}
type Roads = Awaited<ReturnType<typeof resolveRoads>>;

/** Each checkout has one database and one data directory for each roads file. */
async function resolveStorage({ extractPath, region }: Roads) {
  const hash = createHash('sha256')
    .update(DEV_DATA_DIRECTORY)
    .update(region)
    .update(await readFile(extractPath));
  const databaseName = `spanwise_dev_${hash.digest('hex').slice(0, 12)}`;
  return {
    databaseName,
    databaseUrl: getDatabaseUrl(databaseName),
    dataDirectory: join(DEV_DATA_DIRECTORY, databaseName),
  };
}
type DevStorage = Awaited<ReturnType<typeof resolveStorage>>;

/** Seeds `storage` unless an earlier run finished doing so. */
async function loadArea(roads: Roads, storage: DevStorage) {
  const markerPath = join(storage.dataDirectory, 'seeded');
  if ((await hasDatabase(storage.databaseName)) && existsSync(markerPath)) {
    return roads.readArea();
  }
  await dropDatabase(storage.databaseName);
  await createDatabase(storage.databaseName);
  await runRoadImport(storage, {
    region: roads.region,
    extractPath: roads.extractPath,
    onProgress: console.log,
  });
  const area = await roads.readArea();
  if (!isInRegion(area.region, area.startPosition)) {
    throw new OperatorError(
      `The roads in ROADS_FILE are outside ${area.region}: set ROADS_REGION to their region.`,
    );
  }
  await addDemoData(area, storage);
  await writeFile(markerPath, '');
  return area;
}

async function startPreview() {
  const roads = await resolveRoads();
  const storage = await resolveStorage(roads);
  const area = await loadArea(roads, storage);
  const mailCatcher = await startMailCatcher();
  const port = await getPort({ host: '127.0.0.1', port: Number(process.env.PORT || 3000) });
  const backend = await startLocalBackend(storage, {
    SMTP_URL: mailCatcher.url,
    PORT: String(port),
  });

  const info = createPreviewInfo(area, storage.databaseName);
  const previewPlugin = createPreviewPlugin({
    info,
    mapFeatures: area.mapFeatures,
    mailCatcher,
    backendUrl: backend.url,
  });
  const viteServer = await createServer(
    mergeConfig(createViteConfig('development'), { plugins: [previewPlugin] }),
  );
  await viteServer.listen();

  console.log(`\nSpanwise preview: ${viteServer.resolvedUrls?.local[0]}`);
  console.log(`Backend: ${backend.url}\n${area.description}`);
  info.logins.forEach(({ role, email }) => console.log(`${role} login: ${email}`));
  mailCatcher.events.on('mail', ({ email, code }) =>
    console.log(`Sign-in code for ${email}: ${code}`),
  );
}

await runCommand(startPreview);

import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { build, mergeConfig } from 'vite';
import { runRoadImport } from '../../../backend/src/imports/roadImport';
import { readDistrictArea } from '../../../dev/demoFleet/districtArea';
import { writeDistrict } from '../../../dev/district/writeDistrict';
import { addDemoData } from '../../../dev/stack/addDemoData';
import { createDatabase, dropDatabase, getDatabaseUrl } from '../../../dev/stack/databaseServer';
import { createViteConfig } from '../../../dev/stack/viteConfig';

async function seedTemplate(extractPath, template) {
  await createDatabase(template.databaseName);
  await writeDistrict(extractPath);
  await runRoadImport(template, { region: 'NZ', extractPath });
  await addDemoData(await readDistrictArea(extractPath), template);
}

function buildPreview(outDir) {
  // Vite takes the React build from NODE_ENV, which Vitest sets to "test".
  const define = { 'process.env.NODE_ENV': '"production"' };
  return build(
    mergeConfig(createViteConfig('production'), {
      define,
      oxc: { jsx: { development: false } },
      build: { outDir, minify: false, reportCompressedSize: false },
    }),
  );
}

/** Builds the preview once, and a seeded database that each journey copies. */
export default async function setUpJourneys(project) {
  const directory = await mkdtemp(join(tmpdir(), 'spanwise-journeys-'));
  const extractPath = join(directory, 'district.osm.pbf');
  const previewDirectory = join(directory, 'preview');
  const databaseName = `spanwise_journeys_${process.pid}_${Date.now()}`;
  const template = {
    databaseName,
    databaseUrl: getDatabaseUrl(databaseName),
    dataDirectory: join(directory, 'data'),
  };

  async function tearDown() {
    await dropDatabase(template.databaseName);
    await rm(directory, { recursive: true });
  }

  try {
    await buildPreview(previewDirectory);
    await seedTemplate(extractPath, template);
  } catch (error) {
    await tearDown();
    throw error;
  }
  project.provide('journeySetup', { directory, extractPath, previewDirectory, template });
  return tearDown;
}

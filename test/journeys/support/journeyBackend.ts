import { randomBytes } from 'node:crypto';
import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { mergeConfig, preview } from 'vite';
import { inject } from 'vitest';
import { runRoadImport } from '../../../backend/src/imports/roadImport';
import { createPreviewInfo } from '../../../dev/demoFleet/demoArea';
import { readDistrictArea } from '../../../dev/demoFleet/districtArea';
import { signInClient } from '../../../dev/stack/apiClient';
import { createDatabase, dropDatabase, getDatabaseUrl } from '../../../dev/stack/databaseServer';
import { startLocalBackend } from '../../../dev/stack/localBackend';
import { startMailCatcher } from '../../../dev/stack/mailCatcher';
import { createPreviewPlugin } from '../../../dev/stack/previewPlugin';
import { createViteConfig } from '../../../dev/stack/viteConfig';

async function createStorage(hasDemoData) {
  const { directory, extractPath, template } = inject('journeySetup');
  const databaseName = `spanwise_journey_${randomBytes(6).toString('hex')}`;
  const storage = {
    databaseName,
    databaseUrl: getDatabaseUrl(databaseName),
    dataDirectory: join(directory, databaseName),
  };
  if (hasDemoData) {
    await createDatabase(databaseName, template.databaseName);
    await cp(template.dataDirectory, storage.dataDirectory, { recursive: true });
  } else {
    await createDatabase(databaseName);
    await runRoadImport(storage, { region: 'NZ', extractPath });
  }
  return storage;
}

/** The production server on a database of its own, with a mail catcher and the built preview. */
export async function startJourneyBackend({ hasDemoData }) {
  const { extractPath, previewDirectory } = inject('journeySetup');
  const area = await readDistrictArea(extractPath);
  const storage = await createStorage(hasDemoData);
  const mailCatcher = await startMailCatcher();
  let backend = await startLocalBackend(storage, { SMTP_URL: mailCatcher.url });
  const backendUrl = backend.url;

  const info = createPreviewInfo(area, storage.databaseName);
  const plugin = createPreviewPlugin({
    info,
    mapFeatures: area.mapFeatures,
    mailCatcher,
    backendUrl,
  });
  const previewServer = await preview(
    mergeConfig(createViteConfig('production'), {
      plugins: [plugin],
      logLevel: 'silent',
      build: { outDir: previewDirectory },
      preview: { port: 0 },
    }),
  );

  return {
    area,
    mailCatcher,
    previewUrl: previewServer.resolvedUrls.local[0],
    signInClient: email => signInClient(backendUrl, mailCatcher, email),
    async stopServer() {
      await backend.close();
      backend = null;
    },
    async restartServer() {
      backend = await startLocalBackend(storage, {
        SMTP_URL: mailCatcher.url,
        PORT: new URL(backendUrl).port,
      });
    },
    async tearDown() {
      await previewServer.close();
      await backend?.close();
      await mailCatcher.close();
      await dropDatabase(storage.databaseName);
    },
  };
}

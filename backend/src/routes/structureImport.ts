import {
  MAX_IMPORT_MEGABYTES,
  structureImportResultSchema,
  structureImportSchema,
} from '@spanwise/core';
import { importStructures } from '../records/structureImport.ts';
import type { App } from './context.ts';
import {
  describeBody,
  describeResponse,
  ERROR_RESPONSES,
  MEGABYTE,
  restrictAccess,
} from './routeConfig.ts';
import { runFleetWrite } from './writes.ts';

const PATH = '/structures/import';
/** An empty cell takes one byte in a CSV file and three in JSON. */
const MAX_BODY_BYTES = 3 * MAX_IMPORT_MEGABYTES * MEGABYTE;

/** `app.openapi` is not used, because it would parse and validate the body on the HTTP thread. */
export function addStructureImportRoute(app: App): void {
  const { middleware, ...access } = restrictAccess('manager', { maxBodyBytes: MAX_BODY_BYTES });
  app.openAPIRegistry.registerPath({
    method: 'post',
    path: PATH,
    summary: 'Import structures from the rows of a CSV file',
    ...access,
    request: { body: describeBody(structureImportSchema) },
    responses: {
      200: describeResponse(structureImportResultSchema, 'What became of the rows.'),
      ...ERROR_RESPONSES,
    },
  });

  app.post(PATH, middleware, async context => {
    const bodyJson = await context.req.text();
    const result = await runFleetWrite(context, write => importStructures(write, bodyJson));
    return context.json(result, 200);
  });
}

import { writeFile } from 'node:fs/promises';
import { createOpenApiDocument } from '../routes/openApi.ts';

const outputUrl = new URL('../../../docs/openapi.json', import.meta.url);
await writeFile(outputUrl, JSON.stringify(createOpenApiDocument()));

import { readFile } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { createOpenApiDocument } from '../../src/routes/openApi.ts';

it('docs/openapi.json is current (update it with `npm run openapi`)', async () => {
  const text = await readFile(new URL('../../../docs/openapi.json', import.meta.url), 'utf8');
  expect(JSON.parse(text)).toEqual(createOpenApiDocument());
});

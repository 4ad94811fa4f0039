import { existsSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

function readManifest(directory) {
  return JSON.parse(readFileSync(`${directory}/package.json`, 'utf8'));
}

function listLicenses(workspace) {
  const names = Object.keys(readManifest(workspace).dependencies);
  return names
    .filter(name => !name.startsWith('@spanwise/'))
    .map(name => {
      const directories = [`${workspace}/node_modules/${name}`, `node_modules/${name}`];
      return [name, readManifest(directories.find(existsSync)).license];
    });
}

// After a dependency change, rewrite the file with: npx vitest run --project unit libraryLicenses -u
test('About lists the license of every dependency of the app', async () => {
  const licensesByLibrary = Object.fromEntries(['.', 'core'].flatMap(listLicenses).sort());

  await expect(`${JSON.stringify(licensesByLibrary, null, 2)}\n`).toMatchFileSnapshot(
    '../../../src/features/settings/libraryLicenses.json',
  );
});

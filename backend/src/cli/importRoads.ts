import { regionSchema } from '@spanwise/core';
import { OperatorError } from '../errors.ts';
import { runRoadImport } from '../imports/roadImport.ts';
import { ExtractError } from '../roads/import/index.ts';
import { parseStorageSettings } from '../settings.ts';
import { parseCommandLine, parseOption } from './arguments.ts';
import { runCommand } from './runCommand.ts';

const USAGE = 'Usage: npm run import:roads -- --region NZ|AU|US FILE.osm.pbf';

await runCommand(async () => {
  const { values, paths } = parseCommandLine({ region: { type: 'string' } }, USAGE);
  if (paths.length !== 1) {
    throw new OperatorError(`Expected one .osm.pbf file, got ${paths.length}.\n${USAGE}`);
  }
  const region = parseOption('region', values.region?.toUpperCase(), regionSchema);
  const { report } = await runRoadImport(parseStorageSettings(process.env), {
    region,
    extractPath: paths[0],
    onProgress: console.log,
  });
  console.log(`\nImported the roads of ${region}.\n${report}`);
}, [ExtractError]);

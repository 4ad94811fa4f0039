import { createTextSchema, networkSchema, regionSchema } from '@spanwise/core';
import { OperatorError } from '../errors.ts';
import { removeNetworkSource, runNetworkImport } from '../imports/networkImport.ts';
import {
  NETWORK_FILE_OPTIONS,
  NETWORK_FILE_USAGE,
  NetworkFileError,
} from '../restrictions/files/index.ts';
import { parseStorageSettings } from '../settings.ts';
import { parseCommandLine, parseOption } from './arguments.ts';
import { runCommand } from './runCommand.ts';

const USAGE = `Usage: npm run import:network -- --region REGION --network NETWORK [--source NAME] FILE...
       npm run import:network -- --region REGION --network NETWORK [--source NAME] --remove

${NETWORK_FILE_USAGE}`;

const OPTIONS = {
  region: { type: 'string' },
  network: { type: 'string' },
  source: { type: 'string' },
  remove: { type: 'boolean' },
  ...NETWORK_FILE_OPTIONS,
} as const;

await runCommand(async () => {
  const { values, paths } = parseCommandLine(OPTIONS, USAGE);
  const hasFiles = paths.length > 0;
  if (hasFiles === Boolean(values.remove)) {
    throw new OperatorError(`Expected either a network file or --remove.\n${USAGE}`);
  }
  const key = {
    region: parseOption('region', values.region?.toUpperCase(), regionSchema),
    network: parseOption('network', values.network?.toUpperCase(), networkSchema),
    sourceName: parseOption('source', values.source, createTextSchema('A name', 200).optional()),
  };
  const settings = parseStorageSettings(process.env);
  if (hasFiles) {
    const { report } = await runNetworkImport(settings, { ...key, paths, fileOptions: values });
    console.log(report);
  } else {
    await removeNetworkSource(settings, key);
    console.log('Removed the source.');
  }
}, [NetworkFileError]);

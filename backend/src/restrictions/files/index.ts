// Separate from ../index.ts, so that the server's threads do not load the file format libraries.
export { NetworkFileError } from './networkFileError.ts';
export { NETWORK_FILE_OPTIONS, NETWORK_FILE_USAGE, type NetworkFileOptions } from './options.ts';
export { readNetworkFiles } from './readNetworkFiles.ts';

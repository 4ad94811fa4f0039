export { importRoads, type RoadImport } from './importRoads.ts';
export { formatImportSummary, type ImportSummary } from './importSummary.ts';
export { ExtractError } from './readExtract.ts';

import { randomUUID } from 'node:crypto';
import {
  ImportFileError,
  resolveImport,
  structureImportSchema,
  type Structure,
  type StructureImport,
  type StructureImportResult,
} from '@spanwise/core';
import { findRegionVersion, type RegionVersion } from '../db/regionVersions.ts';
import { createFieldError, createMalformedJsonError, parseInput, RequestError } from '../errors.ts';
import { isStructureUnbound } from '../restrictions/index.ts';
import type { WorkerCache } from './workerCache.ts';

interface StructureImportInput {
  fleetId: string;
  regionVersions: RegionVersion[];
  /** The request body. Parsing it on the HTTP thread would delay every other request. */
  bodyJson: string;
}

export interface PreparedImport {
  /** The argument of `upsertStructures`. */
  recordsJson: string;
  result: StructureImportResult;
}

function parseBody(bodyJson: string): unknown {
  try {
    return JSON.parse(bodyJson);
  } catch {
    throw createMalformedJsonError();
  }
}

function toRequestError({ code, message }: ImportFileError): RequestError {
  return code === 'file_too_large'
    ? new RequestError(413, { code, message })
    : createFieldError('rows', code, message);
}

function resolveRequest(request: StructureImport, fleetStructures: Structure[]) {
  try {
    return resolveImport(request, fleetStructures, randomUUID);
  } catch (error) {
    throw error instanceof ImportFileError ? toRequestError(error) : error;
  }
}

/** The caller must hold the fleet's lock, so that the structures read here stay current. */
export async function prepareStructureImport(
  cache: WorkerCache,
  { fleetId, regionVersions, bodyJson }: StructureImportInput,
): Promise<PreparedImport> {
  const request = parseInput(structureImportSchema, parseBody(bodyJson));
  const version = findRegionVersion(regionVersions, request.region);
  const graph = version && cache.getRegionCache(version).graph;
  const resolved = resolveRequest(request, await cache.loadStructures(fleetId));
  const records = resolved.records.map(({ id, fields }) => ({
    ...fields,
    id,
    unbound: !graph || isStructureUnbound(graph, fields),
  }));
  const unbound = records.filter(record => record.unbound).length;
  return { recordsJson: JSON.stringify(records), result: { ...resolved.result, unbound } };
}

import type {
  Account,
  BindingPreview,
  BoundingBox,
  Collection,
  CrashReport,
  FieldsByCollection,
  Fleet,
  FleetChanges,
  FleetInput,
  FleetJoin,
  FleetPatch,
  LatLon,
  MapStructure,
  Membership,
  OverlayCollection,
  Place,
  RecordByCollection,
  Region,
  RegionFlags,
  RouteCheckRequest,
  RouteCheckResponse,
  RouteRequest,
  RouteResponse,
  SignInResponse,
  Structure,
  StructureFields,
  StructureImport,
  StructureImportResult,
  StructureMerge,
  TraceRequest,
  TraceResponse,
} from '@spanwise/core';
import type { Unsubscribe } from './system';

export interface WriteOptions {
  /** Sent as `Idempotency-Key`, so that a repeated write is applied once. */
  idempotencyKey: string;
}

export interface UploadOptions extends WriteOptions {
  /** Called with the share of the request body that has been sent, from 0 to 1. */
  onProgress: (fraction: number) => void;
}

/** The backend's HTTP API. Every method rejects with an `ApiError`. */
export interface Api {
  setAccessToken(accessToken: string | null): void;
  /** Calls `listener` when the backend responds with 401 to the current access token. */
  subscribeUnauthorized(listener: () => void): Unsubscribe;

  requestCode(email: string): Promise<void>;
  verifyCode(email: string, code: string): Promise<SignInResponse>;
  signOut(): Promise<void>;
  getAccount(): Promise<Account>;
  deleteAccount(): Promise<void>;

  createFleet(input: FleetInput): Promise<Membership>;
  joinFleet(input: FleetJoin): Promise<Membership>;
  updateFleet(fleetId: string, patch: FleetPatch, options: WriteOptions): Promise<Fleet>;
  /** A `sinceRevision` of 0 returns every record. */
  getFleetChanges(sinceRevision: number): Promise<FleetChanges>;
  getRegionFlags(): Promise<RegionFlags>;

  createRecord<C extends Collection>(
    collection: C,
    fields: FieldsByCollection[C] & { id: string },
    options: WriteOptions,
  ): Promise<RecordByCollection[C]>;
  updateRecord<C extends Collection>(
    collection: C,
    id: string,
    patch: Partial<FieldsByCollection[C]> & { version: number },
    options: WriteOptions,
  ): Promise<RecordByCollection[C]>;
  deleteRecord(
    collection: Collection,
    id: string,
    version: number,
    options: WriteOptions,
  ): Promise<void>;
  mergeStructure(id: string, merge: StructureMerge, options: WriteOptions): Promise<Structure>;
  importStructures(
    request: StructureImport,
    options: UploadOptions,
  ): Promise<StructureImportResult>;
  previewBinding(structure: StructureFields): Promise<BindingPreview>;

  calculateRoutes(request: RouteRequest): Promise<RouteResponse>;
  checkRoute(request: RouteCheckRequest): Promise<RouteCheckResponse>;
  traceCorridor(request: TraceRequest): Promise<TraceResponse>;

  /** `near` ranks equal matches by distance. */
  searchPlaces(region: Region, query: string, near?: LatLon): Promise<Place[]>;
  findMapStructures(
    region: Region,
    filter: { query: string } | { box: BoundingBox },
  ): Promise<MapStructure[]>;
  getOverlays(region: Region, box: BoundingBox, zoom: number): Promise<OverlayCollection>;

  reportCrash(report: CrashReport): Promise<void>;
}

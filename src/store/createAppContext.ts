import type { Services } from '../shared/services/Services';
import type { AccountScoped } from './accountScope';
import { startAutomaticRefresh } from './automaticRefresh';
import { createConnectionStore, type ConnectionStore } from './connectionStore';
import { createDownloads } from './downloads/createDownloads';
import type { DownloadsStore } from './downloads/downloadsState';
import { createFleetData } from './fleetData/createFleetData';
import type { FleetDataStore } from './fleetData/fleetDataState';
import { createRouting, type Routing } from './routing/createRouting';
import { createSession, type SessionStore } from './sessionStore';
import { createSettings, type SettingsStore } from './settingsStore';
import { createTripStore } from './trip/createTripStore';
import type { TripStore } from './trip/tripState';

export interface AppContext {
  services: Services;
  connection: ConnectionStore;
  session: SessionStore;
  settings: SettingsStore;
  fleetData: FleetDataStore;
  downloads: DownloadsStore;
  routing: Routing;
  trip: TripStore;
}

/** Creates the app's state outside React, and starts restoring the stored session. */
export function createAppContext(services: Services): AppContext {
  // Opened in this order at sign-in, and closed in reverse order.
  const scopedStores: AccountScoped[] = [];
  const connection = createConnectionStore(services.connectivity);
  const session = createSession(services, scopedStores);
  const fleetData = createFleetData(services);
  const settings = createSettings(fleetData.store);
  const routing = createRouting(services, fleetData.store);
  const downloads = createDownloads(services, routing, settings.store);
  scopedStores.push(fleetData, settings, routing, downloads);

  const context = {
    services,
    connection,
    session: session.store,
    settings: settings.store,
    fleetData: fleetData.store,
    downloads: downloads.store,
    routing,
  };
  const trip = createTripStore(context);
  scopedStores.push(trip);
  startAutomaticRefresh(context, session.refreshAccount, downloads.refreshDownloads);
  return { ...context, trip: trip.store };
}

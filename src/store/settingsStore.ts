import type { Fleet, Place, Region, UnitSystem } from '@spanwise/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { VoiceLanguage } from '../shared/services/feedback';
import type { AccountScoped } from './accountScope';
import type { FleetDataStore } from './fleetData/fleetDataState';
import { logError } from './logError';
import type { StoredDocument } from './storedDocument';

const FORMAT_VERSION = 1;

export interface Settings {
  units: UnitSystem;
  voiceLanguage: VoiceLanguage;
  mapAppearance: 'auto' | 'day' | 'night';
  overlays: { networks: boolean; height: boolean; dangerousGoods: boolean };
  /** Always one of the fleet's enabled regions. */
  region: Region;
  /** May name a record that has since been archived, deleted or has expired. */
  activeVehicleId: string | null;
  activePermitId: string | null;
  recentPlaces: Place[];
}

export interface SettingsState extends Settings {
  updateSettings: (changes: Partial<Settings>) => void;
}

export type SettingsStore = StoreApi<SettingsState>;

const LOCALE_DEFAULTS: Record<Region, Pick<Settings, 'units' | 'voiceLanguage'>> = {
  NZ: { units: 'metric', voiceLanguage: 'en-NZ' },
  AU: { units: 'metric', voiceLanguage: 'en-AU' },
  US: { units: 'imperial', voiceLanguage: 'en-US' },
};

function resolveSettings(choices: Partial<Settings>, fleet: Fleet | null): Settings {
  const regions = fleet?.regionsEnabled ?? ['NZ'];
  return {
    ...LOCALE_DEFAULTS[regions[0]],
    mapAppearance: 'auto',
    overlays: { networks: true, height: true, dangerousGoods: false },
    activeVehicleId: null,
    activePermitId: null,
    recentPlaces: [],
    ...choices,
    region: regions.find(region => region === choices.region) ?? regions[0],
  };
}

/** Open `fleetData` first: the defaults depend on the fleet's regions. */
export function createSettings(
  fleetData: FleetDataStore,
): AccountScoped & { store: SettingsStore } {
  let choices: Partial<Settings> = {};
  let storedChoices: StoredDocument<Partial<Settings>> | null = null;

  const store = createStore<SettingsState>(setState => ({
    ...resolveSettings(choices, null),
    updateSettings(changes) {
      choices = { ...choices, ...changes };
      setState(changes);
      storedChoices?.write(choices).catch(logError);
    },
  }));

  function publishSettings(): void {
    store.setState(resolveSettings(choices, fleetData.getState().fleet));
  }

  fleetData.subscribe(({ fleet }, previous) => {
    if (fleet?.regionsEnabled.join() !== previous.fleet?.regionsEnabled.join()) {
      publishSettings();
    }
  });

  return {
    store,
    async openAccount(scope) {
      storedChoices = scope.openDocument('settings', FORMAT_VERSION);
      choices = (await storedChoices.read()) ?? {};
      publishSettings();
    },
    closeAccount() {
      storedChoices = null;
      choices = {};
      publishSettings();
    },
  };
}

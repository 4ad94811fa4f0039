import type { Collection, RecordByCollection } from '@spanwise/core';
import { useContext } from 'react';
import { useStore } from 'zustand';
import type { Services } from '../shared/services/Services';
import { ReactAppContext } from './AppContextProvider';
import type { AppContext } from './createAppContext';
import type { DownloadsState } from './downloads/downloadsState';
import type { FleetDataState } from './fleetData/fleetDataState';
import type { SessionState } from './sessionStore';
import type { SettingsState } from './settingsStore';

export function useAppContext(): AppContext {
  const context = useContext(ReactAppContext);
  if (!context) {
    throw new Error('useAppContext must be called inside AppContextProvider');
  }
  return context;
}

export function useServices(): Services {
  return useAppContext().services;
}

export function useIsOnline(): boolean {
  return useStore(useAppContext().connection, state => state.isOnline);
}

export function useSession<T>(selector: (state: SessionState) => T): T {
  return useStore(useAppContext().session, selector);
}

export function useSettings<T>(selector: (state: SettingsState) => T): T {
  return useStore(useAppContext().settings, selector);
}

export function useFleetData<T>(selector: (state: FleetDataState) => T): T {
  return useStore(useAppContext().fleetData, selector);
}

export function useDownloads<T>(selector: (state: DownloadsState) => T): T {
  return useStore(useAppContext().downloads, selector);
}

export function useRecords<C extends Collection>(collection: C): readonly RecordByCollection[C][] {
  return useFleetData(state => state.records[collection]);
}

export function useRecord<C extends Collection>(
  collection: C,
  id: string | null | undefined,
): RecordByCollection[C] | undefined {
  return useFleetData(state => (id ? state.recordsById[collection].get(id) : undefined));
}

export function useIsManager(): boolean {
  return useFleetData(state => state.member?.role === 'manager');
}

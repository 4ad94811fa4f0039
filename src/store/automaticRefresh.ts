import type { AppContext } from './createAppContext';
import { logError } from './logError';

/** Lets a burst of changes cause one verification of each download. */
const DOWNLOAD_REFRESH_DELAY_MS = 5_000;

/** Decides when the account, the fleet data and the downloads are refreshed from the backend. */
export function startAutomaticRefresh(
  {
    services,
    connection,
    session,
    fleetData,
  }: Pick<AppContext, 'services' | 'connection' | 'session' | 'fleetData'>,
  refreshAccount: () => Promise<void>,
  refreshDownloads: () => Promise<void>,
): void {
  const { appVisibility, clock, connectivity } = services;
  let cancelDownloadRefresh = () => {};

  function runIfConnected(refresh: () => Promise<void>): void {
    if (session.getState().account && connectivity.isOnline()) {
      refresh().catch(logError);
    }
  }

  function refreshAll(): void {
    void fleetData.getState().synchronizeData();
    runIfConnected(refreshAccount);
    runIfConnected(refreshDownloads);
  }

  session.subscribe(({ account }, previous) => {
    if (account !== previous.account) {
      refreshAll();
    }
  });
  connection.subscribe(({ isOnline }) => {
    if (isOnline) {
      refreshAll();
    }
  });
  appVisibility.subscribe(isVisible => {
    if (isVisible) {
      refreshAll();
    }
  });
  fleetData.subscribe(({ syncError, records }, previous) => {
    if (syncError?.kind === 'forbidden' && syncError !== previous.syncError) {
      runIfConnected(refreshAccount);
    }
    const hasRecovered = previous.syncError !== null && syncError === null;
    if (hasRecovered || records !== previous.records) {
      cancelDownloadRefresh();
      cancelDownloadRefresh = clock.startTimer(
        () => runIfConnected(refreshDownloads),
        DOWNLOAD_REFRESH_DELAY_MS,
      );
    }
  });
}

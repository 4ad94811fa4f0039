import type { Account, FleetInput, FleetJoin, Membership } from '@spanwise/core';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../shared/services/Services';
import {
  createAccountScope,
  removeAccountData,
  type AccountScope,
  type AccountScoped,
} from './accountScope';
import { logError } from './logError';
import { openStoredDocument } from './storedDocument';

const FORMAT_VERSION = 1;

export interface SessionState {
  status: 'restoring' | 'signed_out' | 'no_fleet' | 'ready';
  account: Account | null;
  /** True from a 401 until the next sign-in. */
  isExpired: boolean;
  requestCode: (email: string) => Promise<void>;
  verifyCode: (email: string, code: string) => Promise<void>;
  createFleet: (input: FleetInput) => Promise<void>;
  joinFleet: (input: FleetJoin) => Promise<void>;
  /** Works offline. Removes the account's data from the device, unsent edits included. */
  signOut: () => Promise<void>;
  deleteAccount: () => Promise<void>;
  /** Keeps an expired session open until the returned function is called. */
  deferExpiry: () => () => void;
}

export type SessionStore = StoreApi<SessionState>;

export function createSession(services: Services, scopedStores: readonly AccountScoped[]) {
  const { api, keychain, storage } = services;
  const storedAccount = openStoredDocument<Account>(storage, 'session', FORMAT_VERSION);
  const runTransition = pLimit(1);
  const expiryDeferrals = new Set<symbol>();
  let scope: AccountScope | null = null;
  // A code is single-use, so its token is kept for a retry of an interrupted sign-in.
  let verifiedCode: { email: string; code: string; accessToken: string } | null = null;

  async function closeScope(): Promise<void> {
    const pendingWrites = scope?.close();
    scope = null;
    [...scopedStores].reverse().forEach(scoped => scoped.closeAccount());
    await pendingWrites;
  }

  async function openAccount(account: Account): Promise<void> {
    const { userId, fleet, member } = account;
    if (fleet && member) {
      scope = createAccountScope(services, userId, fleet, member);
      for (const scoped of scopedStores) {
        await scoped.openAccount(scope);
      }
    }
    store.setState({ status: scope ? 'ready' : 'no_fleet', account, isExpired: false });
  }

  async function replaceAccount(account: Account): Promise<void> {
    await storedAccount.write(account);
    if (scope) {
      store.setState({ status: 'no_fleet' });
      await closeScope();
    }
    await openAccount(account);
    await removeAccountData(services, account.userId, scope?.id).catch(logError);
  }

  async function endSession(): Promise<void> {
    api.setAccessToken(null);
    store.setState({ status: 'signed_out', account: null });
    await Promise.all([closeScope(), keychain.clearToken(), storedAccount.remove()]);
  }

  async function removeSession(): Promise<void> {
    const { account } = store.getState();
    store.setState({ isExpired: false });
    await endSession();
    if (account) {
      await removeAccountData(services, account.userId);
    }
  }

  /** Keeps the account's data, so that the same user's next sign-in sends the queued edits. */
  async function endExpiredSession(): Promise<void> {
    const { isExpired, account } = store.getState();
    if (isExpired && account && expiryDeferrals.size === 0) {
      await endSession();
    }
  }

  async function restoreSession(): Promise<void> {
    const [accessToken, account] = await Promise.all([keychain.readToken(), storedAccount.read()]);
    if (accessToken && account) {
      api.setAccessToken(accessToken);
      await openAccount(account);
    } else {
      // An iOS keychain item outlives an uninstall, so a token without an account is stale.
      await endSession();
    }
  }

  async function signIn(email: string, code: string): Promise<void> {
    if (verifiedCode?.email !== email || verifiedCode.code !== code) {
      verifiedCode = { email, code, ...(await api.verifyCode(email, code)) };
    }
    const { accessToken } = verifiedCode;
    api.setAccessToken(accessToken);
    const account = await api.getAccount();
    verifiedCode = null;
    // The new token must never be stored next to a previous account.
    await storedAccount.remove();
    await keychain.writeToken(accessToken);
    await replaceAccount(account);
  }

  function addMembership(membership: Membership): Promise<void> {
    return runTransition(async () => {
      const { account } = store.getState();
      if (account) {
        await replaceAccount({ ...account, ...membership });
      }
    });
  }

  /** Detects a removal from the fleet, or a fleet that was joined on another device. */
  async function refreshAccount(): Promise<void> {
    const previous = store.getState().account;
    const account = await api.getAccount();
    await runTransition(async () => {
      const isSameSession = previous !== null && store.getState().account === previous;
      const hasMembershipChanged = account.member?.id !== previous?.member?.id;
      if (isSameSession && hasMembershipChanged && expiryDeferrals.size === 0) {
        await replaceAccount(account);
      }
    });
  }

  const store: SessionStore = createStore<SessionState>(() => ({
    status: 'restoring',
    account: null,
    isExpired: false,
    requestCode: email => api.requestCode(email),
    verifyCode: (email, code) => runTransition(() => signIn(email, code)),
    createFleet: async input => addMembership(await api.createFleet(input)),
    joinFleet: async input => addMembership(await api.joinFleet(input)),
    signOut() {
      // Not awaited: the token is discarded even when the backend cannot revoke it.
      api.signOut().catch(logError);
      return runTransition(removeSession);
    },
    async deleteAccount() {
      await api.deleteAccount();
      await runTransition(removeSession);
    },
    deferExpiry() {
      const deferral = Symbol('expiry deferral');
      expiryDeferrals.add(deferral);
      return () => {
        expiryDeferrals.delete(deferral);
        runTransition(endExpiredSession).catch(logError);
      };
    },
  }));

  api.subscribeUnauthorized(() => {
    store.setState({ isExpired: true });
    runTransition(endExpiredSession).catch(logError);
  });

  runTransition(restoreSession).catch((error: unknown) => {
    logError(error);
    api.setAccessToken(null);
    store.setState({ status: 'signed_out' });
    return closeScope();
  });

  return { store, refreshAccount };
}

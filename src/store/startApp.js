import { createSession } from '../network/session.js';
import { selectUser, updateAccount } from './account.js';
import { createAccountStore } from './createAccountStore.js';
import { STORE_MODULES } from './modules.js';
import { getKeyPrefix, removeEntries } from './persistence/keys.js';
import { selectChosenLanguage, setLanguage } from './preferences.js';
import { openLink, selectPendingLinkPath } from './shell.js';

const LINK_PREFIX = 'larkway://';

/** Removes an account's cache and, if the account was deleted, its drafts and unsent work too. */
async function clearAccountData(services, endReason) {
  const retentions = endReason === 'deleted' ? ['cache', 'draft'] : ['cache'];
  for (const retention of retentions) {
    await removeEntries(services.device.storage, getKeyPrefix(services.userId, retention));
    await Promise.allSettled(
      STORE_MODULES.map((storeModule) => storeModule.clear?.[retention]?.(services))
    );
  }
}

/**
 * Restores the session and calls `onAccountReady({ userId, store, services })`, then again after
 * each sign-in and sign-out. Returns the stop function.
 */
export function startApp({ device, serverUrl, onAccountReady }) {
  let account = null;
  let lastTransition = Promise.resolve();

  // Transitions read and write the same storage keys, so they run one at a time.
  function enqueueTransition(runTransition) {
    lastTransition = lastTransition.then(runTransition, runTransition);
  }

  async function switchAccount(sessionChange) {
    const pendingLinkPath = account && selectPendingLinkPath(account.store.getState());
    const signInLanguage = sessionChange.user && selectChosenLanguage(account.store.getState());
    await account?.stop();
    if (sessionChange.endReason) await clearAccountData(account.services, sessionChange.endReason);

    const userId = session.getCredentials()?.userId ?? null;
    account = await createAccountStore({ device, serverUrl, session, userId });
    account.store.dispatch(updateAccount(sessionChange));
    account.store.dispatch(openLink(pendingLinkPath));
    if (signInLanguage) account.store.dispatch(setLanguage(signInLanguage));

    // The iOS keychain outlives an uninstall, which leaves tokens without their stored user.
    if (userId && !selectUser(account.store.getState())) {
      await session.end('signed_out');
      return;
    }
    account.start();
    onAccountReady(account);
  }

  const session = createSession(device.keychain, (sessionChange) =>
    enqueueTransition(() => switchAccount(sessionChange))
  );
  enqueueTransition(async () => {
    await session.restore();
    await switchAccount({});
  });
  const unsubscribeFromLinks = device.links.subscribe((url) =>
    enqueueTransition(() => account.store.dispatch(openLink(url.replace(LINK_PREFIX, ''))))
  );

  return () => {
    unsubscribeFromLinks();
    enqueueTransition(() => account.stop());
  };
}

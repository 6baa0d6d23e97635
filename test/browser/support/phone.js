import { createSession } from '../../../server/features/accounts/sessions.js';
import { getKeyPrefix } from '../../../src/store/persistence/keys.js';
import { readMessages } from '../../support/locales.js';

const DEFAULT_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'America/New_York',
  reducedMotion: 'reduce',
};

const TIP_NAMES = [...readMessages('en').keys()].flatMap(
  (key) => key.match(/^tips\.(\w+)\.title$/)?.[1] ?? []
);

/** Returns the localStorage entries of a phone on which `user` has signed in. */
async function buildSignedInStorage(server, user, showsTips) {
  const { accessToken, refreshToken, user: record } = await createSession(server.context, user.id);
  const getSliceKey = (retention, name) =>
    `phone-1/storage/${getKeyPrefix(user.id, retention)}slice/${name}`;
  const entries = {
    'phone-1/keychain': { accessToken, refreshToken, userId: user.id },
    [getSliceKey('cache', 'account')]: { user: record },
    [getSliceKey('draft', 'tips')]: Object.fromEntries(TIP_NAMES.map((name) => [name, !showsTips])),
  };
  return Object.entries(entries).map(([name, value]) => ({ name, value: JSON.stringify(value) }));
}

/**
 * Opens the app in a new browser context and returns its page. `user` is already signed in, `link`
 * is the launch link's path, and `deny` lists denied permissions. Other options go to the context.
 */
export async function launchPhone({
  browser,
  webUrl,
  server,
  user,
  link = '',
  deny = [],
  showsTips = false,
  onContext,
  ...contextOptions
}) {
  const localStorage = user ? await buildSignedInStorage(server, user, showsTips) : [];
  const context = await browser.newContext({
    ...DEFAULT_CONTEXT_OPTIONS,
    ...contextOptions,
    storageState: { cookies: [], origins: [{ origin: webUrl, localStorage }] },
  });
  await context.addInitScript(
    (settings) => {
      globalThis.larkwaySettings = settings;
    },
    { serverUrl: server.url }
  );
  await onContext?.(context);
  const page = await context.newPage();
  await page.goto(`${webUrl}/?deny=${deny.join(',')}#${link}`);
  return page;
}

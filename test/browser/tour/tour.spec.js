import { readdirSync, readFileSync } from 'node:fs';
import { createApiClient } from '../../../dev/apiClient.js';
import { loadSampleCollege } from '../../../dev/sample/index.js';
import { readMessages } from '../../support/locales.js';
import { startTestServer } from '../../support/server.js';
import { getScreen } from '../support/actions.js';
import { test as baseTest, expect } from '../support/fixtures.js';
import { inspectScreen, watchContext } from './inspection.js';
import { REDIRECT_ROUTE_NAMES, SIGNED_OUT_VISITS, VISITS_BY_ROLE } from './visits.js';

const ACCOUNTS = JSON.parse(readFileSync('dev/accounts.json', 'utf8'));

const TOURS = [
  { role: null, language: 'es', width: 320, colorScheme: 'light' },
  { role: 'applicant', language: 'es', width: 320, colorScheme: 'dark' },
  { role: 'student', language: 'en', width: 820, colorScheme: 'light' },
  { role: 'advisor', language: 'es', width: 320, colorScheme: 'light' },
  { role: 'instructor', language: 'en', width: 390, colorScheme: 'dark' },
];

// The tours share one sample college, which is slow to load, so they run in one worker.
let sampleServer;
// eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
const test = baseTest.extend({ server: ({}, provide) => provide(sampleServer) });
test.describe.configure({ mode: 'default' });
test.beforeAll(async () => {
  sampleServer = await startTestServer({ hasCollege: false });
  await loadSampleCollege(sampleServer);
});
test.afterAll(() => sampleServer.close());

async function signInAs(server, role) {
  const { email, password } = ACCOUNTS.find((account) => account.role === role);
  const { user, accessToken } = await server.anonymous.post('/auth/login', { email, password });
  return { ...user, api: createApiClient(server.url, () => accessToken) };
}

async function waitUntilLoaded(page, routeName) {
  const screen = getScreen(page, routeName);
  await screen.waitFor();
  await expect(screen.locator('[aria-busy="true"]')).toHaveCount(0);
}

for (const { role, language, width, colorScheme } of TOURS) {
  test(`every ${role ?? 'signed-out'} screen passes inspection (${language}, ${width} wide, ${colorScheme})`, async ({
    server,
    openPhone,
  }) => {
    test.slow();
    const problems = [];
    const messages = readMessages(language);
    const user = role && (await signInAs(server, role));
    const page = await openPhone({
      user,
      colorScheme,
      locale: language,
      viewport: { width, height: 844 },
      showsTips: true,
      onContext: (context) =>
        watchContext(context, [server.url, process.env.LARKWAY_WEB_URL], problems),
    });

    for (const [routeName, openScreen] of VISITS_BY_ROLE[role] ?? SIGNED_OUT_VISITS) {
      await test.step(routeName, async () => {
        await openScreen({ page, user, t: (key) => messages.get(key) });
        await waitUntilLoaded(page, routeName);
        // Polled, because a control that changes state has the wrong contrast during its transition.
        await expect.poll(() => inspectScreen(page), routeName).toEqual([]);
      });
    }
    expect(problems).toEqual([]);
  });
}

test('the tours visit every route', () => {
  const routeNames = readdirSync('src/screens').flatMap((feature) =>
    readFileSync(`src/screens/${feature}/routes.js`, 'utf8').match(/(?<=\bname: ')[\w-]+/g)
  );
  const visits = [SIGNED_OUT_VISITS, ...Object.values(VISITS_BY_ROLE)].flat();
  const coveredNames = [...visits.map(([routeName]) => routeName), ...REDIRECT_ROUTE_NAMES];
  expect(new Set(coveredNames)).toEqual(new Set(routeNames));
});

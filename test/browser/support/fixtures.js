import { test as baseTest, expect } from '@playwright/test';
import { startTestServer } from '../../support/server.js';
import { launchPhone } from './phone.js';

export { expect };

/** Each test gets its own `server`, and `openPhone(options)` as in launchPhone. An uncaught page error fails it. */
export const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
  async server({}, provide) {
    const server = await startTestServer();
    await provide(server);
    await server.close();
  },

  async openPhone({ browser, server }, provide) {
    const contexts = [];
    const pageErrors = [];
    await provide((options = {}) =>
      launchPhone({
        browser,
        server,
        webUrl: process.env.LARKWAY_WEB_URL,
        ...options,
        async onContext(context) {
          contexts.push(context);
          context.on('weberror', (webError) => pageErrors.push(webError.error().stack));
          await options.onContext?.(context);
        },
      })
    );
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

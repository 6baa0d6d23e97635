// Screens below the top of the stack stay in the DOM, so these locators match visible elements only.

export const getButton = (page, name) => page.getByRole('button', { name, exact: true });
export const getTextbox = (page, name) => page.getByRole('textbox', { name, exact: true });
export const getText = (page, text) =>
  page
    .getByText(text, { exact: true })
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true });
export const getScreen = (page, routeName) =>
  page.locator(`[data-testid="screen-${routeName}"]:not([inert])`);

export const pressButton = (page, name) => getButton(page, name).click();
export const openTab = (page, name) => page.getByTestId(`tab-${name}`).click();

/** Opens `larkway://<path>` in the running app. */
export const openLink = (page, path) =>
  page.evaluate((hash) => {
    window.location.hash = hash;
  }, path);

export const setOffline = (page, isOffline) => page.context().setOffline(isOffline);

/** Kills and reopens the app. It works offline too, because a phone holds its own bundle. */
export async function restartApp(page) {
  // Chromium treats a fulfilled page as public, and then blocks its requests to loopback.
  await page.context().grantPermissions(['local-network-access']);
  const bundleUrls = `${new URL(page.url()).origin}/**`;
  await page.route(bundleUrls, async (route) => route.fulfill({ response: await route.fetch() }));
  await page.reload();
}

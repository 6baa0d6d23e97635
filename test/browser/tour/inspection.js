import axe from 'axe-core';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Appends the context's console errors, and its requests to any host but `allowedUrls`, to `problems`. */
export async function watchContext(context, allowedUrls, problems) {
  const allowedHosts = allowedUrls.map((url) => new URL(url).host);
  function checkHost(connection) {
    // blob: and data: URLs have no host.
    const { host } = new URL(connection.url());
    if (host && !allowedHosts.includes(host)) problems.push(`Request to ${host}`);
  }
  context.on('request', checkHost);
  context.on('page', (page) => page.on('websocket', checkHost));
  context.on('console', (message) => {
    if (message.type() === 'error')
      problems.push(`Console error: ${message.text()} (${message.location().url})`);
  });
  await context.addInitScript(axe.source);
}

/** Runs in the page. */
async function listAxeViolations(tags) {
  const { violations } = await window.axe.run({ runOnly: tags, resultTypes: ['violations'] });
  return violations.map(({ id, nodes }) => `axe ${id}: ${nodes[0].html}`);
}

/** Runs in the page. Returns the text that crosses a side of the window outside a sideways scroller. */
function listOverflowingTexts() {
  const isInScroller = (element) =>
    Boolean(element) &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
      isInScroller(element.parentElement));
  return [...document.querySelectorAll('[dir]:not([inert] *, [aria-hidden="true"] *)')]
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      return (left < -1 || right > window.innerWidth + 1) && !isInScroller(element);
    })
    .map((element) => `overflow: ${element.textContent}`);
}

/** Returns the accessibility violations, overflowing text and missing translations on screen. */
export async function inspectScreen(page) {
  return [
    ...(await page.evaluate(listAxeViolations, WCAG_TAGS)),
    ...(await page.evaluate(listOverflowingTexts)),
    ...((await page.locator('#root').innerHTML()).match(/\[missing [^\]]*\]/g) ?? []),
  ];
}

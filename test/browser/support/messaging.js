import { getText, getTextbox, pressButton } from './actions.js';

/** Matches text inside the open chat's history, and not in a preview or a notification. */
export const getChatText = (page, text) =>
  page.getByTestId('message-list').locator(getText(page, text));

export async function sendChatMessage(page, text) {
  await getTextbox(page, 'Message').fill(text);
  await pressButton(page, 'Send');
}

/** The browser build reads the app's state from the page's visibility. */
export const setForeground = (page, isForeground) =>
  page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    isForeground ? 'visible' : 'hidden'
  );

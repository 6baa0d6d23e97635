import './tray.css';

const VISIBLE_DURATION_MS = 6000;

function createElement(tagName, properties, children = []) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

/** Draws the latest notification over the app for a few seconds, like a phone's heads-up banner. */
export function createNotificationTray() {
  const container = createElement('div', { className: 'notification-tray' });
  container.dataset.testid = 'notification-tray';
  document.body.append(container);
  const listeners = new Set();
  let shownId = null;
  let hideTimer = null;

  const clear = () => container.replaceChildren();

  function dismiss(id) {
    if (id === shownId) clear();
  }

  function show({ id, title, body, link, channel }) {
    shownId = id;
    function handleClick() {
      clear();
      listeners.forEach((listener) => listener(link));
    }
    container.replaceChildren(
      createElement('button', { className: 'notification-content', onclick: handleClick }, [
        createElement('small', { textContent: `Larkway · ${channel.name}` }),
        createElement('strong', { textContent: title }),
        createElement('span', { textContent: body }),
      ]),
      createElement('button', { ariaLabel: 'Dismiss notification', onclick: clear }, ['×'])
    );
    clearTimeout(hideTimer);
    hideTimer = setTimeout(clear, VISIBLE_DURATION_MS);
  }

  function subscribe(onPress) {
    listeners.add(onPress);
    return () => listeners.delete(onPress);
  }

  return { show, dismiss, clear, subscribe };
}

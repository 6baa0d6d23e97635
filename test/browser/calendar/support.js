import { expect } from '@playwright/test';
import { events } from '../../../server/features/calendar/tables.js';

const HEIGHT_TOLERANCE = 0.01;
const STEP_COUNT = 12;
// Events carry their own timestamps, so a gesture's velocity does not depend on the machine's speed.
const STEP_SECONDS = 0.016;
const REST_SECONDS = 0.5;

export const getPanel = (page) => page.getByTestId('day-panel');
export const getHandle = (page) => page.getByRole('slider');
export const getPanelButton = (page, name) => getPanel(page).getByRole('button', { name });

const sendTouch = (session, phase, { x, y }, timestamp) =>
  session.send('Input.dispatchTouchEvent', {
    type: { down: 'touchStart', move: 'touchMove', up: 'touchEnd' }[phase],
    touchPoints: phase === 'up' ? [] : [{ x, y }],
    timestamp,
  });

const sendMouse = (session, phase, { x, y }, timestamp) =>
  session.send('Input.dispatchMouseEvent', {
    type: { down: 'mousePressed', move: 'mouseMoved', up: 'mouseReleased' }[phase],
    x,
    y,
    button: 'left',
    buttons: phase === 'up' ? 0 : 1,
    clickCount: 1,
    timestamp,
  });

/** Returns a pointer that sends the browser's real input events. `kind` is 'touch' or 'mouse'. */
export async function createPointer(page, kind = 'touch') {
  const session = await page.context().newCDPSession(page);
  const sendInput = kind === 'touch' ? sendTouch : sendMouse;
  let point;
  let timestamp = 0;

  const pointer = {
    press(startPoint) {
      point = startPoint;
      timestamp = Math.max(timestamp + STEP_SECONDS, Date.now() / 1000);
      return sendInput(session, 'down', point, timestamp);
    },
    async moveBy({ x = 0, y = 0 }, stepCount = STEP_COUNT) {
      for (let step = 0; step < stepCount; step += 1) {
        point = { x: point.x + x / stepCount, y: point.y + y / stepCount };
        timestamp += STEP_SECONDS;
        await sendInput(session, 'move', point, timestamp);
      }
    },
    /** Lifts the pointer after a rest, so without velocity. */
    release: () => sendInput(session, 'up', point, (timestamp += REST_SECONDS)),
    async drag(startPoint, distance) {
      await pointer.press(startPoint);
      await pointer.moveBy(distance);
      await pointer.release();
    },
    async flick(startPoint, distance) {
      await pointer.press(startPoint);
      await pointer.moveBy(distance, 5);
      await sendInput(session, 'up', point, timestamp);
    },
  };
  return pointer;
}

/** Returns a point `offset` below the panel's top. The default is on its title. */
export async function getPanelPoint(page, offset = 32) {
  const { x, y } = await getPanel(page).boundingBox();
  return { x: x + 100, y: y + offset };
}

/** Returns the panel's visible height divided by the calendar area's. */
export const measurePanelFraction = (page) =>
  page.evaluate(() => {
    const [area, panel] = ['calendar-area', 'day-panel'].map((testId) =>
      document.querySelector(`[data-testid="${testId}"]`).getBoundingClientRect()
    );
    return (area.bottom - panel.top) / area.height;
  });

/** Waits until the panel rests at `fraction`, to within 1% of the area. */
export async function expectPanelFraction(page, fraction) {
  const snapIndex = [0.25, 0.5, 0.9].indexOf(fraction);
  await expect(getHandle(page)).toHaveAttribute('aria-valuenow', String(snapIndex));
  await expect
    .poll(async () => Math.abs((await measurePanelFraction(page)) - fraction), { intervals: [50] })
    .toBeLessThan(HEIGHT_TOLERANCE);
}

/** Drags the panel by its title to near `fraction`, and waits until it has snapped there. */
export async function dragPanelTo(page, pointer, fraction) {
  const { height } = await page.getByTestId('calendar-area').boundingBox();
  const distance = ((await measurePanelFraction(page)) - fraction) * height;
  await pointer.drag(await getPanelPoint(page), { y: distance * 0.95 });
  await expectPanelFraction(page, fraction);
}

/** Inserts personal events named "Event 1" and up, one for each of `startTimes` in epoch milliseconds. */
export const insertPersonalEvents = ({ context }, user, startTimes, durationMs) =>
  context.db.insert(events).values(
    startTimes.map((startMs, index) => ({
      kind: 'personal',
      ownerId: user.id,
      title: { en: `Event ${index + 1}` },
      startAt: new Date(startMs),
      endAt: new Date(startMs + durationMs),
    }))
  );

/** Opens the calendar, and waits until it has taken the server's date and loaded that month. */
export async function openCalendar(openPhone, options) {
  const page = await openPhone({ link: 'calendar', hasTouch: true, ...options });
  await expect(page.getByTestId('day-2027-01-20')).toHaveAccessibleName(/nothing planned/);
  return page;
}

/** A clock that starts at `startTime`, runs at normal speed, and can be moved. */
export function createTestClock(startTime) {
  let offsetMs = 0;
  const clock = {
    now: () => new Date(Date.now() + offsetMs),
    setTime(instant) {
      offsetMs = new Date(instant).getTime() - Date.now();
    },
    advance(durationMs) {
      offsetMs += durationMs;
    },
  };
  clock.setTime(startTime);
  return clock;
}

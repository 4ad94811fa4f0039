import { START_TIME } from './fleetFixtures';

/** Time moves only through `advanceTime`, which runs the timers that fall due, in order. */
export function createManualClock(startTimeMs = Date.parse(START_TIME)) {
  const timers = new Set();
  let timeMs = startTimeMs;

  function findDueTimer(endTimeMs) {
    const dueTimers = [...timers].filter(timer => timer.dueTimeMs <= endTimeMs);
    return dueTimers.sort((first, second) => first.dueTimeMs - second.dueTimeMs)[0];
  }

  return {
    getTimeMs: () => timeMs,
    getTimeZone: () => 'Pacific/Auckland',
    startTimer(callback, delayMs) {
      const timer = { callback, dueTimeMs: timeMs + delayMs };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    advanceTime(durationMs) {
      const endTimeMs = timeMs + durationMs;
      for (let timer = findDueTimer(endTimeMs); timer; timer = findDueTimer(endTimeMs)) {
        timers.delete(timer);
        timeMs = timer.dueTimeMs;
        timer.callback();
      }
      timeMs = endTimeMs;
    },
  };
}

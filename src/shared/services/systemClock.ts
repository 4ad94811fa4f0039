import type { Clock } from './system';

let cachedZone: { name: string; offsetMinutes: number } | null = null;

/** Screens call this on each render, and each `Intl` object is a slow native call in Hermes. */
function getTimeZone(): string {
  const offsetMinutes = new Date().getTimezoneOffset();
  if (cachedZone?.offsetMinutes !== offsetMinutes) {
    cachedZone = { name: new Intl.DateTimeFormat().resolvedOptions().timeZone, offsetMinutes };
  }
  return cachedZone.name;
}

export const systemClock: Clock = {
  getTimeMs: () => Date.now(),
  getTimeZone,
  startTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

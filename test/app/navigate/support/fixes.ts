import { getBearingAtOffset, getPointAtOffset, measureLine } from '@spanwise/core';
import { toPoint } from './routes';

/** Sends one fix a second to `onFix`. Positions are plane coordinates. */
export function createFixSource(onFix, startTimeMs = 1_800_000_000_000) {
  let timestampMs = startTimeMs;

  function sendPoint(point, overrides) {
    timestampMs += 1000;
    onFix({ ...point, timestampMs, accuracyM: 5, headingDeg: 90, speedMps: 20, ...overrides });
  }

  return {
    sendFix: (position, overrides = {}) => sendPoint(toPoint(position), overrides),

    drivePath(path, speedMps = 20) {
      const line = measureLine(path.map(toPoint));
      for (let offsetM = 0; offsetM <= line.lengthM + 1; offsetM += speedMps) {
        const headingDeg = getBearingAtOffset(line, offsetM);
        sendPoint(getPointAtOffset(line, offsetM), { headingDeg, speedMps });
      }
    },

    waitAt(position, durationS) {
      for (let elapsedS = 0; elapsedS < durationS; elapsedS++) {
        sendPoint(toPoint(position), { headingDeg: null, speedMps: 0 });
      }
    },

    skipSeconds(durationS) {
      timestampMs += durationS * 1000;
    },
  };
}

import { randomLcg, randomNormal } from 'd3-random';
import { addNoise, createFix } from '../../../../dev/browser/simulator/simulateFix';

const CRUISE_SPEEDS_MPS = [0, 3, 8, 14, 14, 22, 25];
const MAX_SPEED_CHANGE_MPS = 1.5;
const SPEED_CHANGE_PROBABILITY = 0.03;
const DROP_PROBABILITY = 0.1;
const OUTAGE_PROBABILITY = 0.01;
const MAX_OUTAGE_S = 10;
const FINAL_STOP_S = 30;

/**
 * Yields one step a second along `path`: the true offset, and the event that the phone produces.
 * The vehicle stops, crawls and cruises. Fixes have 10 m of noise, and are lost singly and in runs.
 */
export function* generateNoisyDrive(path, seed) {
  const random = randomLcg(seed);
  const sampleNormal = randomNormal.source(random)();
  let offsetM = 0;
  let speedMps = 0;
  let cruiseSpeedMps = 14;
  let outageEndS = 0;
  let lastFixS = 0;
  let stoppedAtEndS = 0;

  for (let timeS = 0; stoppedAtEndS < FINAL_STOP_S; timeS++) {
    if (random() < OUTAGE_PROBABILITY) {
      outageEndS = timeS + random() * MAX_OUTAGE_S;
    }
    if (timeS < outageEndS || random() < DROP_PROBABILITY) {
      yield { offsetM, event: { type: 'fix_timeout', elapsedMs: (timeS - lastFixS) * 1000 } };
    } else {
      lastFixS = timeS;
      const fix = addNoise(createFix(path, offsetM, speedMps, timeS * 1000), sampleNormal);
      yield { offsetM, event: { type: 'fix', fix } };
    }

    if (random() < SPEED_CHANGE_PROBABILITY) {
      cruiseSpeedMps = CRUISE_SPEEDS_MPS[Math.floor(random() * CRUISE_SPEEDS_MPS.length)];
    }
    const speedChangeMps = Math.max(
      -MAX_SPEED_CHANGE_MPS,
      Math.min(MAX_SPEED_CHANGE_MPS, cruiseSpeedMps - speedMps),
    );
    speedMps = Math.min(speedMps + speedChangeMps, path.lengthM - offsetM);
    offsetM += speedMps;
    if (offsetM >= path.lengthM) {
      stoppedAtEndS++;
    }
  }
}

// Moves the preview's simulated phone along the current trip, one fix for each simulated second.
import {
  getBearingAtOffset,
  getPointAtOffset,
  measureLine,
  type LatLon,
  type MeasuredLine,
} from '@spanwise/core';
import { randomNormal } from 'd3-random';
import { createStore } from 'zustand/vanilla';
import { getSpeedAdvice, KMH_PER_MPS } from '../../../src/features/navigate/guidance/speedAdvice';
import type { TripStore } from '../../../src/store/trip/tripState';
import type { PreviewDevice } from '../standIns/previewDevice';
import { createRoutePath, createWrongTurnPath } from './paths';
import { addNoise, createFix } from './simulateFix';

const MAX_SPEED_CHANGE_MPS = 2;

export interface SimulatorSettings {
  isDriving: boolean;
  speedKmh: number;
  obeysAdvice: boolean;
  /** Simulated seconds for each real second. */
  timeScale: number;
  signal: 'good' | 'noisy' | 'none';
}

export function createDriveSimulator(device: PreviewDevice, tripStore: TripStore) {
  const settings = createStore<SimulatorSettings>(() => ({
    isDriving: false,
    speedKmh: 60,
    obeysAdvice: false,
    timeScale: 1,
    signal: 'good',
  }));
  const sampleNormal = randomNormal();
  let path: MeasuredLine | null = null;
  let offsetM = 0;
  let speedMps = 0;

  function setPath(newPath: MeasuredLine | null): void {
    path = newPath;
    offsetM = 0;
  }

  function getPosition(): LatLon {
    return path ? getPointAtOffset(path, offsetM) : device.getState().fix;
  }

  function followRoute(): void {
    const { trip } = tripStore.getState();
    setPath(trip && createRoutePath(trip.guidance.prepared, getPosition()));
  }

  function getCruiseSpeedMps(): number {
    const { speedKmh, obeysAdvice } = settings.getState();
    const { trip } = tripStore.getState();
    const advice = obeysAdvice && trip ? getSpeedAdvice(trip.guidance) : null;
    return Math.min(speedKmh, advice?.limitKmh ?? Infinity) / KMH_PER_MPS;
  }

  function simulateSecond(isMoving: boolean): void {
    if (path === null) {
      return;
    }
    const speedChangeMps = Math.min(
      MAX_SPEED_CHANGE_MPS,
      Math.max(-MAX_SPEED_CHANGE_MPS, getCruiseSpeedMps() - speedMps),
    );
    speedMps = isMoving ? Math.min(speedMps + speedChangeMps, path.lengthM - offsetM) : 0;
    offsetM += speedMps;

    const timestampMs = Math.max(Date.now(), device.getState().fix.timestampMs + 1000);
    const fix = createFix(path, offsetM, speedMps, timestampMs);
    const fixesBySignal = {
      good: fix,
      noisy: addNoise(fix, sampleNormal),
      // Without satellites, a phone reports only a coarse position from the mobile network.
      none: { ...fix, accuracyM: 500, headingDeg: null, speedMps: null },
    };
    device.setState({ fix: fixesBySignal[settings.getState().signal] });
  }

  function runClock(): void {
    const { isDriving, timeScale } = settings.getState();
    simulateSecond(isDriving);
    setTimeout(runClock, isDriving ? 1000 / timeScale : 1000);
  }

  tripStore.subscribe(({ trip }, previous) => {
    if (trip?.plannedRoute !== previous.trip?.plannedRoute) {
      followRoute();
    }
  });
  runClock();

  return {
    settings,
    followRoute,
    followPath: (points: LatLon[]) => setPath(measureLine([getPosition(), ...points])),
    takeWrongTurn: () =>
      setPath(path && createWrongTurnPath(getPosition(), getBearingAtOffset(path, offsetM))),
    /** Delivers every fix of the next `distanceM` at once. */
    skipAhead: (distanceM: number) => {
      const skippedPath = path;
      const targetOffsetM = Math.min(offsetM + distanceM, path?.lengthM ?? 0);
      while (path === skippedPath && offsetM < targetOffsetM) {
        simulateSecond(true);
      }
    },
  };
}

export type DriveSimulator = ReturnType<typeof createDriveSimulator>;

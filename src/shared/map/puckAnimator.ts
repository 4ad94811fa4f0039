import { getTurnAngleDeg, interpolatePoint } from '@spanwise/core';
import type { PuckPosition } from '../services/map';
import { PUCK_ANIMATION_MS } from './puckSource';

function interpolatePosition(from: PuckPosition, to: PuckPosition, fraction: number): PuckPosition {
  const point = interpolatePoint(from, to, fraction);
  if (from.headingDeg === null || to.headingDeg === null) {
    return { ...point, headingDeg: to.headingDeg };
  }
  return {
    ...point,
    headingDeg: from.headingDeg + getTurnAngleDeg(from.headingDeg, to.headingDeg) * fraction,
  };
}

/** Moves the puck linearly between fixes, so that it stays still under a following camera. */
export function createPuckAnimator(drawPuck: (position: PuckPosition) => void) {
  let drawnPosition: PuckPosition | null = null;
  let frameId: number | null = null;

  function stopAnimation() {
    if (frameId !== null) {
      cancelAnimationFrame(frameId);
    }
  }

  function animateTo(target: PuckPosition) {
    stopAnimation();
    const start = drawnPosition ?? target;
    const isStationary = start.lat === target.lat && start.lon === target.lon;
    const startTimeMs = Date.now();

    function drawFrame() {
      const fraction = isStationary
        ? 1
        : Math.min(1, (Date.now() - startTimeMs) / PUCK_ANIMATION_MS);
      drawnPosition = interpolatePosition(start, target, fraction);
      drawPuck(drawnPosition);
      frameId = fraction < 1 ? requestAnimationFrame(drawFrame) : null;
    }
    drawFrame();
  }

  function jumpTo(target: PuckPosition) {
    stopAnimation();
    drawnPosition = target;
    drawPuck(target);
  }

  return { animateTo, jumpTo, stopAnimation };
}

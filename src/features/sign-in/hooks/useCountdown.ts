import { useEffect, useState } from 'react';
import { useServices } from '../../../store/hooks';

/** Reads the clock at each tick, because timers stop while the user is in their mail app. */
export function useCountdown(durationS: number) {
  const { clock } = useServices();
  const [timeMs, setTimeMs] = useState(() => clock.getTimeMs());
  const [startMs, setStartMs] = useState(timeMs);
  const remainingS = Math.max(0, durationS - Math.floor((timeMs - startMs) / 1000));

  useEffect(() => {
    if (remainingS === 0) {
      return undefined;
    }
    return clock.startTimer(() => setTimeMs(clock.getTimeMs()), 1000);
  }, [clock, remainingS, timeMs]);

  function restartCountdown() {
    const nowMs = clock.getTimeMs();
    setStartMs(nowMs);
    setTimeMs(nowMs);
  }

  return { remainingS, restartCountdown };
}

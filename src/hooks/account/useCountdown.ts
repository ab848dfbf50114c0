import { useEffect, useState } from 'react';

const SECOND_MS = 1000;
const TICK_INTERVAL_MS = 250;

interface Countdown {
  remainingSeconds: number;
  startCountdown: (durationSeconds: number) => void;
}

/** Counts against the clock, because timers stop while the user is in their mail app. */
export function useCountdown(): Countdown {
  const [endsAt, setEndsAt] = useState(0);
  const [remainingSeconds, setRemainingSeconds] = useState(0);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return undefined;

    const timer = setInterval(() => {
      setRemainingSeconds(Math.max(0, Math.ceil((endsAt - Date.now()) / SECOND_MS)));
    }, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [endsAt, isRunning]);

  function startCountdown(durationSeconds: number): void {
    setEndsAt(Date.now() + durationSeconds * SECOND_MS);
    setRemainingSeconds(durationSeconds);
  }

  return { remainingSeconds, startCountdown };
}

import { useEffect, useState } from 'react';
import { useServices } from '../../../services/ServicesProvider';

const SECOND_MS = 1_000;

/** Starts on mount. It reads the clock, because timers pause while another app is open. */
export function useCountdown(durationSeconds: number) {
  const { getCurrentTime } = useServices();
  const [startTime, setStartTime] = useState(getCurrentTime);
  const [elapsedMs, setElapsedMs] = useState(0);
  const remainingSeconds = Math.max(0, durationSeconds - Math.round(elapsedMs / SECOND_MS));
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setElapsedMs(getCurrentTime() - startTime), SECOND_MS);
    return () => clearInterval(timer);
  }, [getCurrentTime, isRunning, startTime]);

  function restartCountdown() {
    setStartTime(getCurrentTime());
    setElapsedMs(0);
  }

  return { remainingSeconds, restartCountdown };
}

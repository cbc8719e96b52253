import { useEffect, useState } from 'react';

interface Countdown {
  remainingSeconds: number;
  /** remainingSeconds as m:ss. */
  remainingTime: string;
  startCountdown: (durationSeconds: number) => void;
}

/** Counts toward a deadline, so it stays correct while the user is in the mail app. */
export function useCountdown(initialSeconds = 0): Countdown {
  const [nowMs, setNowMs] = useState(Date.now);
  const [deadlineMs, setDeadlineMs] = useState(nowMs + initialSeconds * 1000);
  const remainingSeconds = Math.max(0, Math.ceil((deadlineMs - nowMs) / 1000));
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isRunning, deadlineMs]);

  function startCountdown(durationSeconds: number) {
    const startMs = Date.now();
    setNowMs(startMs);
    setDeadlineMs(startMs + durationSeconds * 1000);
  }

  const seconds = String(remainingSeconds % 60).padStart(2, '0');
  return { remainingSeconds, remainingTime: `${Math.floor(remainingSeconds / 60)}:${seconds}`, startCountdown };
}

import { useEffect, useReducer } from 'react';

/**
 * Returns the whole seconds left until `deadline` (epoch milliseconds), or 0 without one.
 * It reads the clock on each render, because timers pause while the app is in the background.
 */
export function useCountdown(deadline: number | null): number {
  const [, rerender] = useReducer((tickCount: number) => tickCount + 1, 0);
  const remainingSeconds = Math.max(
    0,
    Math.ceil(((deadline ?? 0) - Date.now()) / 1000),
  );
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(rerender, 1000);
    return () => clearInterval(timer);
  }, [deadline, isRunning]);

  return remainingSeconds;
}

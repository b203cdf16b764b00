import { useEffect, useReducer } from 'react';
import { MINUTE_MS } from '@domain/time';
import { onForeground } from '../services/deviceEvents';
import { useClock } from '../stores/clock';

/** The server's time. The component renders again at each whole `stepMs`. */
export function useNow(stepMs = MINUTE_MS) {
  const [ticks, tick] = useReducer((count: number) => count + 1, 0);
  const offsetMs = useClock(clock => clock.offsetMs);

  useEffect(() => onForeground(tick), []);
  useEffect(() => {
    const timer = setTimeout(tick, stepMs - ((Date.now() + offsetMs) % stepMs));
    return () => clearTimeout(timer);
  }, [ticks, offsetMs, stepMs]);

  return Date.now() + offsetMs;
}

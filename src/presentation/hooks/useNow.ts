import { SECOND_MS } from '@hearthbeam/contract';
import { useEffect, useState } from 'react';
import { toServerTimeMs } from '../../infrastructure/services/connection.service';

/** The current time in milliseconds, updated every `intervalMs`. */
export function useNow(intervalMs: number = SECOND_MS): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return nowMs;
}

/** `useNow` on the server's clock, for counting down to a timestamp that the server set. */
export function useServerNow(intervalMs?: number): number {
  return toServerTimeMs(useNow(intervalMs));
}

import { useRef, useState } from 'react';
import { showError } from '../store/feedback.store';

/** Turns `action` into an event handler that runs one call at a time and reports its failure. */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  onError: (error: unknown) => void = showError,
): [run: (...args: Args) => void, isRunning: boolean] {
  const [isRunning, setIsRunning] = useState(false);
  // Two calls can arrive before the next render.
  const isRunningRef = useRef(false);

  function run(...args: Args): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    void action(...args)
      .catch(onError)
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
  }
  return [run, isRunning];
}

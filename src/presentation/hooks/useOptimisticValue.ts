import { useRef, useState } from 'react';
import { showError } from '../store/feedback.store';

/**
 * Shows each change at once and saves the changes in order. When the last save settles, the value
 * is `savedValue` again, so `save` must update that before it resolves. A failure is reported.
 */
export function useOptimisticValue<Value>(
  savedValue: Value,
  save: (value: Value) => Promise<unknown>,
): [value: Value, changeValue: (value: Value) => void] {
  const [pendingChange, setPendingChange] = useState<{ value: Value } | null>(null);
  const saveQueueRef = useRef(Promise.resolve());

  function changeValue(value: Value): void {
    const change = { value };
    setPendingChange(change);
    saveQueueRef.current = saveQueueRef.current
      .then(() => save(value))
      .catch(showError)
      .then(() => setPendingChange(current => (current === change ? null : current)));
  }
  return [pendingChange ? pendingChange.value : savedValue, changeValue];
}

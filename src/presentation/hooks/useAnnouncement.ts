import { useEffect } from 'react';
import { announceMessage } from '../store/feedback.store';

/** Announces `message` to screen readers whenever it changes to a non-empty value. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) announceMessage(message);
  }, [message]);
}

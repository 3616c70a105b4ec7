import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { getErrorMessage } from '../../../domain/api-error';
import type { CapturedPress, SetupTarget } from '../../../domain/setup/appliance-setup';
import { capturePress } from '../../store/codes.store';

export type CaptureState =
  | { phase: 'starting' }
  | { phase: 'listening'; deadlineMs: number }
  | { phase: 'timedOut' }
  | { phase: 'failed'; message: string };

/** Has the hub listen for one press, for as long as the screen is focused. */
export function useCapture(
  { hubId, type, brand }: SetupTarget,
  onCaptured: (press: CapturedPress) => void,
): [state: CaptureState, restart: () => void] {
  const [state, setState] = useState<CaptureState>({ phase: 'starting' });
  const isActive = useIsFocused() && (state.phase === 'starting' || state.phase === 'listening');
  const handlePress = useEffectEvent(onCaptured);

  useEffect(() => {
    if (!isActive) return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    capturePress({ hubId, type, brand }, signal, deadlineMs =>
      setState({ phase: 'listening', deadlineMs }),
    ).then(
      press => {
        if (signal.aborted) return;
        if (press) handlePress(press);
        else setState({ phase: 'timedOut' });
      },
      (error: unknown) => {
        if (!signal.aborted) setState({ phase: 'failed', message: getErrorMessage(error) });
      },
    );
    return () => controller.abort();
  }, [isActive, hubId, type, brand]);

  return [state, () => setState({ phase: 'starting' })];
}

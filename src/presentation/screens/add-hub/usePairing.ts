import { wifiCredentialsSchema, type Hub } from '@hearthbeam/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { ApiError } from '../../../domain/api-error';
import type { PairingFlow } from '../../../domain/setup/pairing-flow';
import type { PairingState } from '../../../domain/setup/pairing-state';
import { createPairingFlow } from '../../store/setup.store';

const wifiFormSchema = wifiCredentialsSchema
  .extend({ networkKind: z.enum(['secured', 'open', 'typed']).nullable() })
  .refine(({ networkKind, password }) => networkKind !== 'secured' || password !== '', {
    path: ['password'],
    error: 'Enter the Wi-Fi password.',
  });

type WifiValues = z.infer<typeof wifiFormSchema>;
export type WifiForm = UseFormReturn<WifiValues, unknown, WifiValues>;

interface Pairing {
  flow: PairingFlow;
  state: PairingState;
  /** Outlives the steps, so that a reconnection keeps the password. It is held only in memory. */
  wifiForm: WifiForm;
}

function showSendError(form: WifiForm, error: Error): void {
  const networkKind = form.getValues('networkKind');
  if (error instanceof ApiError) {
    form.setError('root', { message: error.message });
  } else if (networkKind === 'secured') {
    form.setError('password', { message: "The hub couldn't join. Check the Wi-Fi password." });
  } else {
    const advice =
      networkKind === 'open'
        ? 'Move it closer to the router, or choose another network.'
        : 'Check the name and password, and that the network is 2.4 GHz.';
    form.setError('root', { message: `The hub couldn't join. ${advice}` });
  }
}

/** Runs one pairing for as long as the screen is mounted. */
export function usePairing(existingHub?: Hub): Pairing {
  const [state, setState] = useState<PairingState>({ phase: 'permission' });
  const wifiForm = useForm<WifiValues, unknown, WifiValues>({
    resolver: zodResolver(wifiFormSchema),
    defaultValues: { networkKind: null, ssid: '', password: '' },
  });
  const [flow] = useState(() =>
    createPairingFlow({
      existingHub,
      onStateChange: setState,
      onSendError: error => showSendError(wifiForm, error),
    }),
  );
  useEffect(() => () => flow.releaseResources(), [flow]);
  return { flow, state, wifiForm };
}

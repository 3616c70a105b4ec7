import { DURATIONS_MS, type ApplianceType } from '@hearthbeam/contract';
import { getErrorMessage } from '../../domain/api-error';
import type { CapturedPress, SetupTarget } from '../../domain/setup/appliance-setup';
import { sleep } from '../../domain/sleep';
import * as codesService from '../../infrastructure/services/codes.service';
import { createUserStore } from './create-user-store';

const CAPTURE_POLL_INTERVAL_MS = 400;

interface BrandList {
  brands: string[] | null;
  error: string | null;
}

const UNLOADED_BRAND_LIST: BrandList = { brands: null, error: null };

const useBrandsStore = createUserStore<Partial<Record<ApplianceType, BrandList>>>(() => ({}));

export const { listCodeCandidates, parseCode, testCode } = codesService;

export function useBrandList(type: ApplianceType): BrandList {
  return useBrandsStore(lists => lists[type] ?? UNLOADED_BRAND_LIST);
}

export async function loadBrands(type: ApplianceType): Promise<void> {
  const updateList = (changes: Partial<BrandList>): void =>
    useBrandsStore.setState(lists => ({
      [type]: { ...UNLOADED_BRAND_LIST, ...lists[type], ...changes },
    }));
  updateList({ error: null });
  try {
    updateList({ brands: await codesService.listBrands(type) });
  } catch (error) {
    updateList({ error: getErrorMessage(error) });
  }
}

/**
 * Has the hub listen for the original remote. Resolves to null on timeout or once `signal` aborts.
 * `onListening` receives the deadline on the phone's clock, which may differ from the server's.
 */
export async function capturePress(
  target: SetupTarget,
  signal: AbortSignal,
  onListening: (deadlineMs: number) => void,
): Promise<CapturedPress | null> {
  let capture = await codesService.startCapture(target);
  try {
    if (!signal.aborted) onListening(Date.now() + DURATIONS_MS.captureTimeout);
    while (capture.status === 'listening') {
      await sleep(CAPTURE_POLL_INTERVAL_MS, signal);
      if (signal.aborted) return null;
      capture = await codesService.getCapture(capture.id);
    }
    const { irCode, matches } = capture;
    return irCode === null ? null : { irCode, matches };
  } finally {
    // A capture that cannot be cancelled expires by itself.
    if (capture.status === 'listening') codesService.cancelCapture(capture.id).catch(() => null);
  }
}

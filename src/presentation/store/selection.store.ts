import type { Appliance } from '@hearthbeam/contract';
import { useMemo } from 'react';
import { createUserStore } from './create-user-store';
import { useAppliances } from './homes.store';
import { updatePreferences, usePreferencesStore } from './preferences.store';

interface SelectionState {
  /** The appliances selected on Home; null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
}

const useSelectionStore = createUserStore<SelectionState>(() => ({ selectedIds: null }));

export function useIsSelecting(): boolean {
  return useSelectionStore(state => state.selectedIds !== null);
}

export function useAreSelected(applianceIds: readonly string[]): boolean {
  return useSelectionStore(({ selectedIds }) => applianceIds.every(id => selectedIds?.has(id)));
}

export function useSelectedAppliances(): Appliance[] {
  const appliances = useAppliances();
  const selectedIds = useSelectionStore(state => state.selectedIds);
  return useMemo(
    () => appliances.filter(({ id }) => selectedIds?.has(id)),
    [appliances, selectedIds],
  );
}

export function dismissSelectionHint(): void {
  if (!usePreferencesStore.getState().hasSeenSelectionHint)
    updatePreferences({ hasSeenSelectionHint: true });
}

/** Enters selection mode if necessary. */
export function setSelected(applianceIds: readonly string[], isSelected: boolean): void {
  const selectedIds = new Set(useSelectionStore.getState().selectedIds);
  for (const id of applianceIds) {
    if (isSelected) selectedIds.add(id);
    else selectedIds.delete(id);
  }
  useSelectionStore.setState({ selectedIds });
}

export function startSelection(): void {
  useSelectionStore.setState({ selectedIds: new Set() });
}

/** The hint is dismissed only now, because removing it earlier would move the cards being selected. */
export function endSelection(): void {
  useSelectionStore.setState({ selectedIds: null });
  dismissSelectionHint();
}

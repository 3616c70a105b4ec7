import type { ReactElement } from 'react';
import { indexAppliances } from '../../../domain/homes';
import { Button } from '../../components/Button';
import { InlineNotice } from '../../components/InlineNotice';
import { useHomesStore } from '../../store/homes.store';
import { usePreferencesStore } from '../../store/preferences.store';
import { dismissSelectionHint } from '../../store/selection.store';

/** The coach mark for selection. It stays until it is dismissed or selection has been used. */
export function SelectionHint(): ReactElement | null {
  const hasSeenHint = usePreferencesStore(state => state.hasSeenSelectionHint);
  const hasSeveralAppliances = useHomesStore(
    ({ data }) => data !== null && indexAppliances(data).size > 1,
  );
  if (hasSeenHint || !hasSeveralAppliances) return null;
  return (
    <InlineNotice
      icon="touch-app"
      title="Control several at once"
      message="Touch and hold a card to select it."
      trailing={<Button variant="text" label="Got it" onPress={dismissSelectionHint} />}
    />
  );
}

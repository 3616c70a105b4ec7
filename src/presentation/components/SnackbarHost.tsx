import { SECOND_MS } from '@hearthbeam/contract';
import type { ReactElement } from 'react';
import { Snackbar } from 'react-native-paper';
import { hideSnackbar, useFeedbackStore } from '../store/feedback.store';
import { CONTENT_COLUMN, RADIUS } from '../theme';

const DURATION_MS = 4 * SECOND_MS;
const DURATION_WITH_ACTION_MS = 8 * SECOND_MS;

/** Shows the message passed to `showSnackbar`. */
export function SnackbarHost(): ReactElement | null {
  const snackbar = useFeedbackStore(state => state.snackbar);
  const bottom = useFeedbackStore(state => state.snackbarOffset);
  if (!snackbar) return null;
  return (
    <Snackbar
      key={snackbar.id}
      visible
      action={snackbar.action}
      duration={snackbar.action ? DURATION_WITH_ACTION_MS : DURATION_MS}
      onDismiss={hideSnackbar}
      wrapperStyle={[CONTENT_COLUMN, { bottom }]}
      style={{ borderRadius: RADIUS.md }}
    >
      {snackbar.text}
    </Snackbar>
  );
}

import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { SnackbarHost } from '../components/SnackbarHost';
import { useFeedbackStore } from '../store/feedback.store';
import { createThemedStyles } from '../theme';

/**
 * Stacks screens, sheets, the confirmation dialog and the snackbar in that order, and hides the
 * layers under an open sheet or dialog from screen readers.
 */
export function OverlayProvider({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const isSheetOpen = useFeedbackStore(state => state.openSheetCount > 0);
  const isDialogOpen = useFeedbackStore(state => state.resolveConfirmation !== null);
  return (
    <View style={[styles.layer, styles.background]}>
      <View aria-hidden={isDialogOpen} collapsable={false} style={styles.layer}>
        <Portal.Host>
          <View aria-hidden={isSheetOpen} collapsable={false} style={styles.layer}>
            {children}
          </View>
        </Portal.Host>
      </View>
      <ConfirmDialog />
      <SnackbarHost />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  layer: { flex: 1 },
  background: { backgroundColor: colors.background, overflow: 'hidden' },
}));

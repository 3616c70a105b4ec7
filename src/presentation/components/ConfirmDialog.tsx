import { useEffect, type ReactElement } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { Dialog } from 'react-native-paper';
import { answerConfirmation, useFeedbackStore } from '../store/feedback.store';
import { RADIUS, SPACING } from '../theme';
import { Button } from './Button';
import { Text } from './Text';

/** Shows the question passed to `requestConfirmation`. */
export function ConfirmDialog(): ReactElement {
  const confirmation = useFeedbackStore(state => state.confirmation);
  const isOpen = useFeedbackStore(state => state.resolveConfirmation !== null);
  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);
  return (
    <Dialog visible={isOpen} onDismiss={() => answerConfirmation(false)} style={styles.dialog}>
      {confirmation && (
        <View
          role="alertdialog"
          aria-modal
          aria-hidden={!isOpen}
          aria-label={confirmation.title}
          style={styles.content}
        >
          <Text role="heading" variant="title">
            {confirmation.title}
          </Text>
          <ScrollView>
            <Text color="secondary">{confirmation.message}</Text>
          </ScrollView>
          <View style={styles.buttons}>
            <Button
              variant="text"
              label={confirmation.cancelLabel ?? 'Cancel'}
              onPress={() => answerConfirmation(false)}
            />
            <Button
              compact
              label={confirmation.confirmLabel}
              destructive={confirmation.isDestructive}
              onPress={() => answerConfirmation(true)}
            />
          </View>
        </View>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    width: '90%',
    maxWidth: 420,
    maxHeight: '90%',
    marginHorizontal: 0,
    borderRadius: RADIUS.sheet,
  },
  content: { flexShrink: 1, gap: SPACING.sm, padding: SPACING.lg, paddingTop: 0 },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    marginTop: SPACING.sm,
  },
});

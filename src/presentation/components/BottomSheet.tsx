import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { registerOpenSheet } from '../store/feedback.store';
import { CONTENT_COLUMN, createThemedStyles, RADIUS, SPACING } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

const SLIDE_DISTANCE = 120;

export interface BottomSheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Pinned below the content. */
  footer?: ReactNode;
  /** Removes the content's padding and gap, for rows that reach the sheet's edges. */
  flush?: boolean;
  /** False when `children` contain a list of their own. */
  scrollable?: boolean;
  children: ReactNode;
}

/** `children` are mounted only while the sheet is open, and outside the screen's React context. */
export function BottomSheet({
  visible: isOpen,
  title,
  onClose,
  footer,
  flush,
  scrollable = true,
  children,
}: BottomSheetProps): ReactElement {
  // A tapped notification can open another screen, which the sheet would otherwise cover.
  const visible = useIsFocused() && isOpen;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(
      withTiming(visible ? 0 : SLIDE_DISTANCE, { duration: 220, easing: Easing.out(Easing.cubic) }),
    );
    if (!visible) return undefined;
    Keyboard.dismiss();
    return registerOpenSheet();
  }, [visible, offset]);

  return (
    <Portal>
      <Modal
        visible={visible}
        onDismiss={onClose}
        overlayAccessibilityLabel="Dismiss"
        style={styles.modal}
        contentContainerStyle={styles.surface}
      >
        <KeyboardAvoidingView
          behavior="padding"
          // The keyboard covers the bottom inset.
          keyboardVerticalOffset={-insets.bottom}
          style={[styles.container, { paddingTop: insets.top + SPACING.xl }]}
        >
          {/* On iOS, the outer layer of Paper's surface takes the taps meant for its backdrop. */}
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
          <Animated.View
            role="dialog"
            aria-modal
            aria-hidden={!visible}
            aria-label={title}
            style={[styles.sheet, { paddingBottom: insets.bottom }, slideStyle]}
          >
            <View style={styles.header}>
              <Text role="heading" variant="title" style={styles.title}>
                {title}
              </Text>
              <IconButton icon="close" label="Close" color="secondary" onPress={onClose} />
            </View>
            {scrollable ? (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={flush ? styles.flushContent : styles.content}
              >
                {children}
              </ScrollView>
            ) : (
              children
            )}
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </Animated.View>
        </KeyboardAvoidingView>
      </Modal>
    </Portal>
  );
}

const useStyles = createThemedStyles(colors => ({
  modal: { marginTop: 0, marginBottom: 0 },
  // On iOS, Paper stretches the inner layer of a modal's surface for `height` but not for `flex`.
  surface: { height: '100%' },
  container: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    ...CONTENT_COLUMN,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.sm,
    paddingTop: 12,
    paddingLeft: SPACING.md,
  },
  title: { flex: 1 },
  content: { padding: SPACING.md, paddingTop: SPACING.xs, gap: SPACING.md },
  flushContent: { paddingBottom: SPACING.md },
  footer: { padding: SPACING.md, paddingTop: SPACING.sm, gap: SPACING.sm },
}));

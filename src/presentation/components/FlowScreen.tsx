import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { confirmDiscard } from '../hooks/useDiscardGuard';
import { useHardwareBack } from '../hooks/useHardwareBack';
import { createThemedStyles, RADIUS, SPACING } from '../theme';
import { IconButton } from './IconButton';
import { Screen } from './Screen';

/** What a flow passes to the step that it shows. */
export interface FlowHeader {
  title: string;
  subtitle?: string;
  /** Replaces `subtitle`. `stepNumber` starts at 1. */
  progress?: { stepNumber: number; stepCount: number };
  /** Opens the previous step. Without it, going back leaves the screen. */
  onBack?: () => void;
  /** Shows a button that leaves the flow. */
  onCancel?: () => void;
}

interface FlowScreenProps extends FlowHeader {
  /** Asks before going back. */
  hasChanges?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

/** One step of a flow. The app bar's back button and Android's both step back. */
export function FlowScreen({
  title,
  subtitle,
  progress,
  onBack,
  onCancel,
  hasChanges = false,
  footer,
  children,
}: FlowScreenProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const isBackIntercepted = hasChanges || onBack !== undefined;

  function goBack(): void {
    const leaveStep = onBack ?? (() => navigation.goBack());
    if (hasChanges) void confirmDiscard().then(isConfirmed => isConfirmed && leaveStep());
    else leaveStep();
  }
  useHardwareBack(isBackIntercepted ? goBack : undefined);
  // iOS's back swipe would leave the whole flow.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: !isBackIntercepted });
  }, [navigation, isBackIntercepted]);

  return (
    <Screen
      title={title}
      subtitle={progress ? `Step ${progress.stepNumber} of ${progress.stepCount}` : subtitle}
      onBack={goBack}
      action={onCancel && <IconButton icon="close" label="Cancel setup" onPress={onCancel} />}
      footer={footer}
    >
      {progress && (
        <View aria-hidden style={styles.progress}>
          {Array.from({ length: progress.stepCount }, (_, index) => (
            <View
              key={index}
              style={[styles.segment, index < progress.stepNumber && styles.reachedSegment]}
            />
          ))}
        </View>
      )}
      {children}
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  progress: { flexDirection: 'row', gap: SPACING.xs, marginBottom: -SPACING.sm },
  segment: { flex: 1, height: 4, borderRadius: RADIUS.pill, backgroundColor: colors.border },
  reachedSegment: { backgroundColor: colors.primaryFill },
}));

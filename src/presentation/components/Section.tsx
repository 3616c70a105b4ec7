import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RADIUS, SPACING } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** At the default text size. A note or action that leaves the title less moves to its own line. */
const MIN_TITLE_WIDTH = 100;

interface SectionProps {
  title: string;
  /** Plain text opposite the title. */
  note?: string;
  action?: { label: string; onPress: () => void; disabled?: boolean; accessibilityLabel?: string };
  children?: ReactNode;
}

/** A heading above cards that are 8 points apart. */
export function Section({ title, note, action, children }: SectionProps): ReactElement {
  const minWidth = MIN_TITLE_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.section}>
      <View style={[styles.header, action && styles.headerWithAction]}>
        <Text
          role="heading"
          variant="heading"
          style={[styles.title, { minWidth }, action && styles.titleWithAction]}
        >
          {title}
        </Text>
        {note ? (
          <Text variant="label" color="secondary" maxFontSizeMultiplier={1.5}>
            {note}
          </Text>
        ) : null}
        {action && (
          <Touchable
            aria-label={action.accessibilityLabel}
            onPress={action.onPress}
            disabled={action.disabled}
            style={styles.action}
          >
            <Text variant="strong" color="primary" maxFontSizeMultiplier={1.5}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
  },
  // The action's touch target extends into the surrounding space, so headings stay evenly spaced.
  headerWithAction: { marginVertical: -11, marginRight: -SPACING.sm },
  title: { flex: 1 },
  titleWithAction: { paddingVertical: 11 },
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 11,
    borderRadius: RADIUS.md,
  },
});

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import {
  setSelected,
  startSelection,
  useAreSelected,
  useIsSelecting,
} from '../../store/selection.store';
import { createThemedStyles, ICON_SIZE, SPACING } from '../../theme';

interface RoomHeadingProps {
  name: string;
  applianceIds: string[];
}

export function RoomHeading({ name, applianceIds }: RoomHeadingProps): ReactElement {
  const styles = useStyles();
  const isSelecting = useIsSelecting();
  const isSelected = useAreSelected(applianceIds);
  const toggleLabel = isSelected ? 'Deselect all' : 'Select all';
  const action = isSelecting
    ? {
        label: toggleLabel,
        accessibilityLabel: `${toggleLabel} in ${name}`,
        onPress: () => setSelected(applianceIds, !isSelected),
      }
    : { label: 'Select', accessibilityLabel: `Select in ${name}`, onPress: startSelection };
  return (
    <View style={styles.room}>
      <Section title={name} action={action} />
    </View>
  );
}

export function SharedHomeHeading({ ownerName }: { ownerName: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.sharedHome}>
      <Icon name="group" size={ICON_SIZE.sm} color="secondary" />
      <Text role="heading" variant="strong" color="secondary" style={styles.sharedHomeText}>
        Shared by {ownerName}
      </Text>
      <View style={styles.rule} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  room: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  sharedHome: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.md,
  },
  sharedHomeText: { flexShrink: 1 },
  rule: { flexGrow: 1, height: 1, backgroundColor: colors.border },
}));

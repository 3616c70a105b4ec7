import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { SPACING, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps extends AccessibilityProps {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  /** A shorter row with a square icon, for settings groups and sheets. */
  dense?: boolean;
  destructive?: boolean;
  /** Non-interactive content at the end of the row. A pressable row defaults to a chevron. */
  accessory?: ReactNode;
  /** An interactive element at the end of the row, outside its pressable area. */
  control?: ReactNode;
  /** Non-interactive content under the detail line. */
  children?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
  testID?: string;
}

/** Has no background: put it in a `Card` with `flush`, a `SettingsGroup` or a sheet. */
export function ListRow({
  title,
  detail,
  icon,
  destructive,
  tone = destructive ? 'error' : 'primary',
  dense,
  control,
  onPress,
  accessory = onPress && !control && !destructive && <Icon name="chevron-right" color="tertiary" />,
  children,
  disabled,
  testID,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const bodyStyle = [
    styles.body,
    dense && styles.denseBody,
    Boolean(control) && styles.bodyBeforeControl,
  ];
  const content = (
    <>
      {icon && <IconCircle icon={icon} tone={tone} square={dense} size={dense ? 36 : 44} />}
      <View style={styles.texts}>
        <Text variant={dense ? 'strong' : 'heading'} color={destructive ? 'error' : 'text'}>
          {title}
        </Text>
        {detail ? (
          <Text variant="detail" color="secondary">
            {detail}
          </Text>
        ) : null}
        {children}
      </View>
      {accessory}
    </>
  );
  return (
    <View testID={testID} style={styles.row}>
      {onPress ? (
        <Touchable {...accessibilityProps} onPress={onPress} disabled={disabled} style={bodyStyle}>
          {content}
        </Touchable>
      ) : (
        <View accessible {...accessibilityProps} style={bodyStyle}>
          {content}
        </View>
      )}
      {control ? <View style={styles.control}>{control}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 68,
    paddingHorizontal: SPACING.md,
    paddingVertical: 12,
  },
  denseBody: { minHeight: 56, paddingVertical: 10 },
  bodyBeforeControl: { paddingRight: SPACING.sm },
  texts: { flex: 1 },
  control: { flexDirection: 'row', alignItems: 'center', paddingRight: 12 },
});

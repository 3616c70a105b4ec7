import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { RADIUS, useColors, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';

const TONE_ICONS: Partial<Record<Tone, IconName>> = {
  success: 'check-circle',
  error: 'error-outline',
  warning: 'warning-amber',
};

interface InlineNoticeProps {
  message: string;
  title?: string;
  /** An `error` notice is announced. */
  tone?: Tone;
  icon?: IconName;
  /** Shows a spinner instead of the icon. */
  busy?: boolean;
  /** For example a countdown or a text button. */
  trailing?: ReactNode;
}

export function InlineNotice({
  message,
  title,
  tone = 'info',
  icon = TONE_ICONS[tone] ?? 'info-outline',
  busy,
  trailing,
}: InlineNoticeProps): ReactElement {
  const colors = useColors();
  useAnnouncement(tone === 'error' ? message : undefined);
  return (
    <View style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}>
      {busy ? <Spinner color={tone} /> : <Icon name={icon} size={20} color={tone} />}
      <View accessible role={tone === 'error' ? 'alert' : 'status'} style={styles.texts}>
        {title ? (
          <Text variant="strong" color={tone}>
            {title}
          </Text>
        ) : null}
        <Text variant={title ? 'detail' : 'body'} color={tone}>
          {message}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
    borderRadius: RADIUS.md,
  },
  texts: { flex: 1 },
});

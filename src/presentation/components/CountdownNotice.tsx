import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatCountdown } from '../../domain/format-time';
import { useNow } from '../hooks/useNow';
import { InlineNotice } from './InlineNotice';
import { Text } from './Text';

const TICK_INTERVAL_MS = 250;

interface CountdownNoticeProps {
  message: string;
  deadlineMs: number;
}

export function CountdownNotice({ message, deadlineMs }: CountdownNoticeProps): ReactElement {
  const nowMs = useNow(TICK_INTERVAL_MS);
  const countdown = (
    <Text role="timer" variant="heading" color="info" style={styles.countdown}>
      {formatCountdown(deadlineMs - nowMs)}
    </Text>
  );
  return <InlineNotice busy message={message} trailing={countdown} />;
}

const styles = StyleSheet.create({ countdown: { fontVariant: ['tabular-nums'] } });

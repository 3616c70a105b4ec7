import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Text } from './Text';

interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces the hint and is announced. */
  error?: string;
  children: ReactNode;
}

/** A label above any form control, with its hint or error below. */
export function Field({ label, hint, error, children }: FieldProps): ReactElement {
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <Text variant="label" color="secondary">
        {label}
      </Text>
      {children}
      {error ? (
        <Text role="alert" variant="label" color="error">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="detail" color="secondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });

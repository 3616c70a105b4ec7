import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { SPACING } from '../theme';
import { Card } from './Card';
import { Text } from './Text';

interface SettingsGroupProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** A card of rows with dividers between them. */
export function SettingsGroup({ title, footnote, children }: SettingsGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {title ? (
        <Text role="heading" variant="caption" color="secondary" style={styles.title}>
          {title}
        </Text>
      ) : null}
      <Card flush>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footnote ? (
        <Text variant="detail" color="secondary" style={styles.footnote}>
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  title: { textTransform: 'uppercase', letterSpacing: 0.8, marginHorizontal: SPACING.xs },
  divider: { marginLeft: SPACING.md },
  footnote: { marginHorizontal: SPACING.xs },
});

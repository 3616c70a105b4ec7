import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type AccessibilityProps } from 'react-native';
import { SPACING } from '../theme';

interface TileGridProps extends AccessibilityProps {
  /** The column count at the default text size. Larger text gets fewer columns. */
  columns?: number;
  /** Keeps `columns` at every text size, for tiles with little or no text. */
  fixed?: boolean;
  children: ReactNode;
}

export function TileGrid({ columns = 4, fixed, children, ...props }: TileGridProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const columnCount = fixed ? columns : Math.ceil(columns / Math.max(1, fontScale));
  // Rounded down, so that floating-point error cannot wrap the last column.
  const width = `${Math.floor(10_000 / columnCount - 1) / 100}%` as const;
  return (
    <View {...props} style={styles.grid}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map(tile => (
          <View key={tile.key} style={[styles.cell, { width }]}>
            {tile}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { padding: SPACING.xs },
});

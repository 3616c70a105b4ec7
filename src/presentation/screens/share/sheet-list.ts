import type { ViewStyle } from 'react-native';

const ROW_HEIGHT = 58;

/** The half row shows that the list scrolls. */
export const MAX_VISIBLE_ROW_COUNT = 9.5;

/** A virtualized list has no height of its own, so a sheet cannot size itself to it. */
export function getSheetListStyle(rowCount: number): ViewStyle {
  return { height: Math.min(rowCount, MAX_VISIBLE_ROW_COUNT) * ROW_HEIGHT, flexShrink: 1 };
}

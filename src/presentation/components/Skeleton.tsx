import type { ReactElement } from 'react';
import ContentLoader, { Rect } from 'react-content-loader/native';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { RADIUS, SPACING, useColors } from '../theme';

interface SkeletonProps {
  rowCount?: number;
  rowHeight?: number;
}

export function Skeleton({ rowCount = 4, rowHeight = 68 }: SkeletonProps): ReactElement {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const rowPitch = rowHeight + SPACING.sm;
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <ContentLoader
        animate={!isMotionReduced}
        width="100%"
        height={rowCount * rowPitch - SPACING.sm}
        backgroundColor={colors.border}
        foregroundColor={colors.surface}
      >
        {Array.from({ length: rowCount }, (_, index) => (
          <Rect key={index} y={index * rowPitch} width="100%" height={rowHeight} rx={RADIUS.md} />
        ))}
      </ContentLoader>
    </View>
  );
}

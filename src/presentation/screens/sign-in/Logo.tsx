import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useColors } from '../../theme';

/** The app icon's remote control, in inverted colours. */
export function Logo(): ReactElement {
  const { brand, onBrand } = useColors();
  return (
    <View aria-hidden>
      <Svg width={80} height={80} viewBox="18 18 72 72">
        <Rect x={18} y={18} width={72} height={72} rx={19} fill={onBrand} />
        <Path
          d="M46.2,42.4 A12,12 0 0 1 61.8,42.4 M41.3,36.2 A19.5,19.5 0 0 1 66.7,36.2"
          fill="none"
          stroke={brand}
          strokeLinecap="round"
          strokeWidth={3.4}
        />
        <Rect x={44.5} y={47} width={19} height={31} rx={5} fill={brand} />
        <G fill={onBrand}>
          <Circle cx={54} cy={55.5} r={4} />
          <Circle cx={50.5} cy={65} r={1.75} />
          <Circle cx={57.5} cy={65} r={1.75} />
          <Circle cx={50.5} cy={71} r={1.75} />
          <Circle cx={57.5} cy={71} r={1.75} />
        </G>
      </Svg>
    </View>
  );
}

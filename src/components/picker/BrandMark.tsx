import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';
import { palette } from '../../constants/theme';

export function BrandMark(): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={34} height={34} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={24} fill={palette.slate900} />
        <Rect x={19} y={13} width={62} height={34} rx={9} fill={palette.blue600} />
        <Rect x={19} y={53} width={62} height={34} rx={9} fill={palette.red600} />
        <Circle
          cx={69}
          cy={42}
          r={17}
          fill={palette.yellow300}
          stroke={palette.slate900}
          strokeWidth={4.5}
        />
      </Svg>
    </View>
  );
}

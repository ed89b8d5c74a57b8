import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { COURTS } from '../../constants/courts';
import { fixedColors } from '../../constants/theme';
import type { Side, Sport } from '../../scoring';

interface HalfCourtLinesProps {
  readonly sport: Sport;
  readonly side: Side;
}

/** The markings of one half of the court, turned upright and stretched over the parent. */
export function HalfCourtLines({ sport, side }: HalfCourtLinesProps): ReactElement {
  const { length, width, lines } = COURTS[sport];
  const markings = lines.map(([x1, y1, x2, y2]) => `M${y1} ${x1}L${y2} ${x2}`).join('');
  const top = side === 'me' ? 0 : length / 2;

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 ${top} ${width} ${length / 2}`}
        preserveAspectRatio="none"
      >
        <Path
          d={markings}
          fill="none"
          stroke={fixedColors.onFill}
          strokeWidth={2}
          vectorEffect="non-scaling-stroke"
          opacity={0.13}
        />
      </Svg>
    </View>
  );
}

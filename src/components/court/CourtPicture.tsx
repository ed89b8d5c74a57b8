import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { COURTS } from '../../constants/courts';
import { SPORT_CATALOG } from '../../constants/sports';
import { fixedColors, radius } from '../../constants/theme';
import type { Sport } from '../../scoring';

interface CourtPictureProps {
  readonly sport: Sport;
  /** The width of the lines, as a fraction of the court's width. */
  readonly lineRatio: number;
  readonly style: StyleProp<ViewStyle>;
}

/** The sport's court from above, in its true proportions. */
export function CourtPicture({ sport, lineRatio, style }: CourtPictureProps): ReactElement {
  const { length, width, hasNet, lines } = COURTS[sport];
  const margin = width * 0.2;
  const lineWidth = width * lineRatio;
  const boundary = `M0 0H${length}V${width}H0Z`;
  const markings = lines.map(([x1, y1, x2, y2]) => `M${x1} ${y1}L${x2} ${y2}`).join('');
  const net = `M${length / 2} ${-margin / 2}V${width + margin / 2}`;

  return (
    <View aria-hidden style={[{ backgroundColor: SPORT_CATALOG[sport].courtColor }, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`${-margin} ${-margin} ${length + 2 * margin} ${width + 2 * margin}`}
      >
        <Path
          d={boundary + markings}
          fill="none"
          stroke={fixedColors.onFill}
          strokeWidth={lineWidth}
          opacity={0.9}
        />
        {hasNet && (
          <Path
            d={net}
            stroke={fixedColors.onFill}
            strokeWidth={lineWidth * 1.6}
            strokeLinecap="round"
          />
        )}
      </Svg>
    </View>
  );
}

interface CourtThumbnailProps {
  readonly sport: Sport;
  readonly width?: number;
}

export function CourtThumbnail({ sport, width = 68 }: CourtThumbnailProps): ReactElement {
  return (
    <CourtPicture
      sport={sport}
      lineRatio={0.042}
      style={[styles.thumbnail, { width, height: width * 0.6 }]}
    />
  );
}

const styles = StyleSheet.create({ thumbnail: { borderRadius: radius.sm } });

import type { ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { strings } from '../../constants/strings';
import { MAX_CONTENT_WIDTH, fixedColors, radius, spacing } from '../../constants/theme';
import type { HalfModel } from '../../hooks/screens/useScoreboard';
import type { Sport } from '../../scoring';
import { HalfCourtLines } from '../court/HalfCourtLines';
import { Text } from '../ui/Text';
import { Digits } from './Digits';
import { RallySurface } from './RallySurface';
import { ServeDot } from './ServeDot';

const SMALL_TEXT = { color: fixedColors.onFill, maxFontSizeMultiplier: 1.4 };
/** From the edge of the window to the nearest edge of the dot. */
const DOT_INSET = 22;

interface ScoreHalfProps {
  readonly half: HalfModel;
  readonly sport: Sport;
}

/** From the baseline to the net: name and tallies, points, and a strip kept free for the dot. */
export function ScoreHalf({ half, sport }: ScoreHalfProps): ReactElement {
  const { side, points, tallies, serveDot } = half;
  const window = useWindowDimensions();
  const dotSize = Math.min(58, window.height * 0.07);
  const dotTravel = (Math.min(window.width, MAX_CONTENT_WIDTH) - dotSize) / 2 - DOT_INSET;

  return (
    <RallySurface half={half} style={styles[side]}>
      <HalfCourtLines sport={sport} side={side} />
      <View style={styles.header}>
        <Text variant="label" numberOfLines={1} style={styles.name} {...SMALL_TEXT}>
          {strings.sides[side]}
        </Text>
        {tallies.map(({ label, count }) => (
          <View key={label} style={styles.tally}>
            <Text variant="labelSmall" {...SMALL_TEXT}>
              {label}
            </Text>
            <Text variant="scoreLarge" style={styles.tallyCount} {...SMALL_TEXT}>
              {count}
            </Text>
          </View>
        ))}
      </View>
      <Digits points={points} />
      <View style={[styles.dotStrip, { height: dotSize * 1.25 }]}>
        {serveDot && (
          <ServeDot {...serveDot} size={dotSize} haloWidth={dotSize * 0.12} travel={dotTravel} />
        )}
      </View>
    </RallySurface>
  );
}

const styles = StyleSheet.create({
  me: {
    borderRadius: radius.sm,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  opp: {
    flexDirection: 'column-reverse',
    borderRadius: radius.sm,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: 6, padding: spacing.md },
  name: { flex: 1, marginLeft: spacing.xs },
  tally: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 10,
    borderRadius: radius.control - spacing.xxs,
    backgroundColor: fixedColors.fillShade,
  },
  tallyCount: { marginBottom: 3 },
  dotStrip: { justifyContent: 'center' },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { fixedColors } from '../../../constants/theme';
import type { HalfModel } from '../../../hooks/screens/useScoreboard';
import { Digits } from '../../scoreboard/Digits';
import { RallySurface } from '../../scoreboard/RallySurface';
import { ServeDot } from '../../scoreboard/ServeDot';
import { Text } from '../../ui/Text';

/** Fractions of the watch's diameter. Offsets run from the top or bottom of the circle. */
const RATIOS = {
  edgeInset: 0.09,
  centeredDotSize: 0.08,
  sideDotSize: 0.115,
  sideDotOffset: 0.2,
  sideDotTravel: 0.26,
  digitsWidth: 0.35,
};

interface WatchScoreHalfProps {
  readonly half: HalfModel;
  readonly diameter: number;
}

/** A centered dot sits at the top or bottom edge, where the digits cannot reach it. */
export function WatchScoreHalf({ half, diameter }: WatchScoreHalfProps): ReactElement {
  const { side, points, tallies, serveDot } = half;
  const isDotCentered = serveDot?.position === 'center';
  const dotOffset = isDotCentered ? 2 : diameter * RATIOS.sideDotOffset;

  return (
    <RallySurface half={half} style={side === 'opp' && styles.mirrored}>
      <View style={{ height: diameter * RATIOS.edgeInset }} />
      <Text variant="tag" color={fixedColors.onFill} isCentered allowFontScaling={false}>
        {tallies.map(({ label, count }) => `${label} ${count}`).join(' · ')}
      </Text>
      <View style={[styles.digits, { width: diameter * RATIOS.digitsWidth }]}>
        <Digits points={points} />
      </View>
      {serveDot && (
        <View style={[styles.dotLine, side === 'me' ? { top: dotOffset } : { bottom: dotOffset }]}>
          <ServeDot
            {...serveDot}
            size={diameter * (isDotCentered ? RATIOS.centeredDotSize : RATIOS.sideDotSize)}
            travel={diameter * RATIOS.sideDotTravel}
          />
        </View>
      )}
    </RallySurface>
  );
}

const styles = StyleSheet.create({
  mirrored: { flexDirection: 'column-reverse' },
  digits: { flex: 1, alignSelf: 'center', marginVertical: 3 },
  dotLine: { position: 'absolute', left: 0, right: 0 },
});

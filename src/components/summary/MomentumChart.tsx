import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { strings } from '../../constants/strings';
import { spacing } from '../../constants/theme';
import { useColors } from '../../contexts/ThemeContext';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { type MatchStatistics, type RuleVersion, SIDES, hasSets } from '../../scoring';
import { getMomentumGeometry } from '../../utils/momentumGeometry';
import { Text } from '../ui/Text';

/** Below these widths a set's label shrinks to its number, and then disappears. */
const MIN_LABEL_WIDTHS = { full: 48, number: 10 };

interface MomentumChartProps {
  readonly statistics: MatchStatistics;
  readonly ruleVersion: RuleVersion;
  readonly height: number;
}

export function MomentumChart({
  statistics,
  ruleVersion,
  height,
}: MomentumChartProps): ReactElement {
  const colors = useColors();
  const [{ width }, onLayout] = useLayoutSize({ width: 1, height });
  const { paths, gridPath, setWidths, biggestLeads } = getMomentumGeometry(
    statistics,
    width,
    height,
  );
  const formatLabel = hasSets(ruleVersion) ? strings.summary.setLabel : strings.summary.gameLabel;
  const isEveryLabelFull = setWidths.every((setWidth) => setWidth >= MIN_LABEL_WIDTHS.full);

  return (
    <View
      accessible
      role="img"
      aria-label={strings.summary.momentumLabel(biggestLeads.me, biggestLeads.opp)}
      onLayout={onLayout}
    >
      <Svg width="100%" height={height}>
        <Path d={gridPath} stroke={colors.border} strokeWidth={1} />
        {SIDES.map((side) => (
          <Fragment key={side}>
            <Path d={paths[side].area} fill={colors.sides[side]} opacity={0.16} />
            <Path
              d={paths[side].line}
              fill="none"
              stroke={colors.sides[side]}
              strokeWidth={1.75}
              strokeLinecap="round"
            />
          </Fragment>
        ))}
      </Svg>
      <View style={styles.labels}>
        {setWidths.map((setWidth, index) => (
          <Text
            key={index}
            variant="tag"
            isSecondary
            isCentered
            allowFontScaling={false}
            style={{ flex: setWidth }}
          >
            {isEveryLabelFull
              ? formatLabel(index + 1)
              : setWidth >= MIN_LABEL_WIDTHS.number && index + 1}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ labels: { flexDirection: 'row', marginTop: spacing.xs } });

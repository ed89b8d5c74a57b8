import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { strings } from '../../constants/strings';
import { type TextVariant, fixedColors, spacing } from '../../constants/theme';
import { useColors } from '../../contexts/ThemeContext';
import { SIDES, type Side } from '../../scoring';
import { Dot } from '../shared/Dot';
import { PressableScale } from '../ui/PressableScale';
import { Text } from '../ui/Text';

interface FirstServerChoiceProps {
  readonly firstServer: Side;
  readonly textVariant: TextVariant;
  readonly dotSize: number;
  readonly optionStyle: StyleProp<ViewStyle>;
  onSelect(side: Side): void;
}

export function FirstServerChoice({
  firstServer,
  textVariant,
  dotSize,
  optionStyle,
  onSelect,
}: FirstServerChoiceProps): ReactElement {
  const colors = useColors();
  return (
    <View
      role="radiogroup"
      aria-label={strings.setup.firstServer}
      style={[styles.options, { gap: dotSize / 2 }]}
    >
      {SIDES.map((side) => {
        const isSelected = side === firstServer;
        const fill = fixedColors.sideFills[side];
        const colorStyle = isSelected
          ? { backgroundColor: fill, borderColor: fill }
          : { backgroundColor: colors.surface, borderColor: colors.border };
        return (
          <PressableScale
            key={side}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(side)}
            style={[styles.option, { gap: dotSize / 2 }, colorStyle, optionStyle]}
          >
            {isSelected && <Dot size={dotSize} />}
            <Text
              variant={textVariant}
              color={isSelected ? fixedColors.onFill : colors.sides[side]}
            >
              {strings.sides[side]}
            </Text>
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap' },
  option: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
});

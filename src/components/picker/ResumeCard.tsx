import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sportNames } from '../../constants/sportStrings';
import { strings } from '../../constants/strings';
import { darkColors, fixedColors, palette, radius, spacing } from '../../constants/theme';
import { ThemeContext } from '../../contexts/ThemeContext';
import type { ResumeModel } from '../../hooks/screens/useSportPicker';
import type { Side } from '../../scoring';
import { type ScoreColumn, getLiveColumns } from '../../utils/scoreFormat';
import { Dot } from '../shared/Dot';
import { ElapsedTime } from '../shared/ElapsedTime';
import { type CellColors, ScoreTable } from '../shared/ScoreTable';
import { Icon } from '../ui/Icon';
import { PressableScale } from '../ui/PressableScale';
import { Text } from '../ui/Text';

function getCellColors({ kind }: ScoreColumn, side: Side): CellColors {
  if (kind === 'points') return { text: fixedColors.onFill, fill: fixedColors.sideFills[side] };
  return { text: kind === 'games' ? darkColors.text : darkColors.textSecondary };
}

export function ResumeCard({ match, accessibilityLabel, onPress }: ResumeModel): ReactElement {
  const renderMarks = (side: Side) => ({
    leading: <View style={[styles.sideBar, { backgroundColor: fixedColors.sideFills[side] }]} />,
    trailing: match.score.server === side && <Dot size={10} />,
  });

  return (
    <ThemeContext value={darkColors}>
      <PressableScale aria-label={accessibilityLabel} onPress={onPress} style={styles.card}>
        <View style={styles.titleLine}>
          <Text variant="caption" style={styles.title}>
            {sportNames[match.sport]} · <ElapsedTime match={match} />
          </Text>
          <Icon name="resume" color={darkColors.primary} />
          <Text variant="label" color={darkColors.primary}>
            {strings.picker.resume}
          </Text>
        </View>
        <ScoreTable
          columns={getLiveColumns(match)}
          labelColor={darkColors.text}
          renderMarks={renderMarks}
          getCellColors={getCellColors}
        />
      </PressableScale>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: palette.slate700,
    borderRadius: radius.card,
    backgroundColor: fixedColors.frame,
  },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  title: { flex: 1 },
  sideBar: { width: 4, height: 22, borderRadius: radius.full },
});

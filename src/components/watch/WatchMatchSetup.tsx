import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sportNames } from '../../constants/sportStrings';
import { strings } from '../../constants/strings';
import { MIN_TARGET_SIZE, radius, spacing } from '../../constants/theme';
import { useColors } from '../../contexts/ThemeContext';
import type { MatchSetupModel } from '../../hooks/screens/useMatchSetup';
import { FirstServerChoice } from '../setup/FirstServerChoice';
import { Banner } from '../ui/Banner';
import { Icon } from '../ui/Icon';
import { Chip, SwitchChip } from './ui/Chip';
import { PillButton } from './ui/PillButton';
import { WatchCaption, WatchScreen, WatchTitle } from './ui/WatchScreen';

export function WatchMatchSetup({ sport, workout, ...setup }: MatchSetupModel): ReactElement {
  const { primary } = useColors();
  const header = (
    <>
      <WatchTitle>{sportNames[sport]}</WatchTitle>
      <WatchCaption>{strings.setup.firstServer}</WatchCaption>
    </>
  );

  return (
    <WatchScreen header={header} onBack={setup.onBack}>
      <FirstServerChoice
        firstServer={setup.firstServer}
        textVariant="labelSmall"
        dotSize={10}
        optionStyle={styles.serverOption}
        onSelect={setup.onSelectFirstServer}
      />
      <View role="radiogroup" aria-label={strings.setup.format} style={styles.formats}>
        {setup.formats.map(({ value, label }) => {
          const isSelected = value === setup.bestOf;
          return (
            <Chip
              key={value}
              role="radio"
              aria-checked={isSelected}
              label={label}
              trailing={isSelected && <Icon name="confirm" size={18} color={primary} />}
              isHighlighted={isSelected}
              onPress={() => setup.onSelectBestOf(value)}
            />
          );
        })}
      </View>
      <SwitchChip
        label={strings.setup.recordWorkout}
        isOn={workout.isOn}
        onChange={workout.onChange}
      />
      {workout.warning ? (
        <Banner text={workout.warning} isCompact />
      ) : (
        <WatchCaption>{workout.description}</WatchCaption>
      )}
      <PillButton label={strings.setup.start} onPress={setup.onStart} />
    </WatchScreen>
  );
}

const styles = StyleSheet.create({
  serverOption: { minWidth: 56, minHeight: MIN_TARGET_SIZE, borderRadius: radius.sheet },
  formats: { gap: spacing.xs },
});

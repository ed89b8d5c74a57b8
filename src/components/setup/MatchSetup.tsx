import { type ReactElement, useEffect, useRef } from 'react';
import { type ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { sportNames } from '../../constants/sportStrings';
import { strings } from '../../constants/strings';
import { radius, spacing } from '../../constants/theme';
import { useColors } from '../../contexts/ThemeContext';
import type { MatchSetupModel } from '../../hooks/screens/useMatchSetup';
import { CourtPicture } from '../court/CourtPicture';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { SwitchRow } from '../ui/Row';
import { Screen, ScreenHeader, ScrollContent } from '../ui/Screen';
import { Section } from '../ui/Section';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Text } from '../ui/Text';
import { FirstServerChoice } from './FirstServerChoice';

/** The court takes what the controls leave of the window, within these bounds. */
const COURT_HEIGHT = { min: 72, max: 210, controls: 630 };

export function MatchSetup({ sport, workout, ...setup }: MatchSetupModel): ReactElement {
  const colors = useColors();
  const spareHeight = useWindowDimensions().height - COURT_HEIGHT.controls;
  const courtHeight = Math.min(Math.max(spareHeight, COURT_HEIGHT.min), COURT_HEIGHT.max);

  // On a short screen the warning takes the room of the toggle that it explains.
  const scrollView = useRef<ScrollView>(null);
  useEffect(() => {
    if (workout.warning) scrollView.current?.scrollToEnd();
  }, [workout.warning]);

  return (
    <Screen
      header={<ScreenHeader title={sportNames[sport]} onBack={setup.onBack} />}
      footer={
        <>
          {workout.warning && <Banner text={workout.warning} />}
          <Button label={strings.setup.start} onPress={setup.onStart} />
        </>
      }
    >
      <ScrollContent ref={scrollView}>
        <Card>
          <CourtPicture sport={sport} lineRatio={0.016} style={{ height: courtHeight }} />
          <Text variant="caption" isSecondary style={styles.rules}>
            {setup.ruleDescription}
          </Text>
        </Card>
        <Section title={strings.setup.firstServer}>
          <FirstServerChoice
            firstServer={setup.firstServer}
            textVariant="label"
            dotSize={20}
            optionStyle={styles.serverOption}
            onSelect={setup.onSelectFirstServer}
          />
        </Section>
        <Section title={strings.setup.format}>
          <SegmentedControl
            label={strings.setup.format}
            options={setup.formats}
            selectedValue={setup.bestOf}
            onSelect={setup.onSelectBestOf}
          />
        </Section>
        <Card>
          <SwitchRow
            leading={<Icon name="heartRate" size={26} color={colors.heartRate} />}
            title={strings.setup.recordWorkout}
            subtitle={workout.description}
            isOn={workout.isOn}
            onChange={workout.onChange}
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  rules: { padding: spacing.md },
  serverOption: { minWidth: '45%', minHeight: 72, borderWidth: 1, borderRadius: radius.card },
});

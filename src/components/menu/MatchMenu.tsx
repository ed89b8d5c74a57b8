import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sportNames } from '../../constants/sportStrings';
import { strings } from '../../constants/strings';
import { scoreboardColors, spacing } from '../../constants/theme';
import { ThemeContext } from '../../contexts/ThemeContext';
import type { MatchMenuModel } from '../../hooks/screens/useMatchMenu';
import { CourtThumbnail } from '../court/CourtPicture';
import { Button } from '../ui/Button';
import { BottomSheet } from '../ui/Overlay';
import { Text } from '../ui/Text';

export function MatchMenu({ sport, subtitle, actions, onBack }: MatchMenuModel): ReactElement {
  const header = (
    <View style={styles.header}>
      <CourtThumbnail sport={sport} />
      <View style={styles.titles}>
        <Text role="heading" variant="title">
          {sportNames[sport]}
        </Text>
        <Text variant="caption" isSecondary>
          {subtitle}
        </Text>
      </View>
    </View>
  );

  return (
    <ThemeContext value={scoreboardColors}>
      <BottomSheet label={strings.scoreboard.menu} header={header} onClose={onBack}>
        {actions.map(({ isDestructive, ...action }) => (
          <Button
            key={action.label}
            variant={isDestructive ? 'dangerMuted' : 'secondary'}
            {...action}
          />
        ))}
        <Button label={strings.back} onPress={onBack} />
      </BottomSheet>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});

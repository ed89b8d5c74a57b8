import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { strings } from '../../constants/strings';
import { spacing } from '../../constants/theme';
import { useColors } from '../../contexts/ThemeContext';
import type { SportPickerModel } from '../../hooks/screens/useSportPicker';
import { CourtThumbnail } from '../court/CourtPicture';
import { Card, RowGroup } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { Screen, ScrollContent } from '../ui/Screen';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { BrandMark } from './BrandMark';
import { ResumeCard } from './ResumeCard';

export function SportPicker({
  resume,
  sports,
  matchCount,
  onOpenHistory,
  onOpenSettings,
}: SportPickerModel): ReactElement {
  const colors = useColors();
  const chevron = <Icon name="forward" color={colors.textSecondary} />;
  const header = (
    <View style={styles.header}>
      <BrandMark />
      <Text role="heading" variant="brand" maxFontSizeMultiplier={1.5} style={styles.title}>
        {strings.appName}
      </Text>
      <IconButton icon="settings" label={strings.settings.title} onPress={onOpenSettings} />
    </View>
  );

  return (
    <Screen header={header}>
      <ScrollContent>
        {resume && <ResumeCard {...resume} />}
        <Section title={strings.picker.newMatch}>
          <RowGroup>
            {sports.map(({ sport, name, ruleSummary, isLastPlayed, onPress }) => (
              <Row
                key={sport}
                leading={<CourtThumbnail sport={sport} />}
                title={name}
                tag={isLastPlayed ? strings.picker.lastPlayed : undefined}
                subtitle={ruleSummary}
                trailing={chevron}
                onPress={onPress}
              />
            ))}
          </RowGroup>
        </Section>
        <Card>
          <Row
            leading={<Icon name="history" size={24} color={colors.primary} />}
            title={strings.history.title}
            trailing={
              <>
                {matchCount > 0 && (
                  <Text variant="caption" isSecondary>
                    {strings.picker.matchCount(matchCount)}
                  </Text>
                )}
                {chevron}
              </>
            }
            onPress={onOpenHistory}
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xs,
  },
  title: { flex: 1 },
});

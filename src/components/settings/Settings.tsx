import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { strings } from '../../constants/strings';
import { spacing } from '../../constants/theme';
import { useColors } from '../../contexts/ThemeContext';
import type { SettingsModel } from '../../hooks/screens/useSettings';
import { Card, RowGroup } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row, SwitchRow } from '../ui/Row';
import { Screen, ScreenHeader, ScrollContent } from '../ui/Screen';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

const texts = strings.settings;

export function Settings({
  toggles,
  healthAccess,
  privacyParagraphs,
  version,
  onBack,
}: SettingsModel): ReactElement {
  const colors = useColors();
  return (
    <Screen header={<ScreenHeader title={texts.title} onBack={onBack} />}>
      <ScrollContent>
        <Section title={texts.scoring}>
          <RowGroup>
            {toggles.map(({ icon, label, description, isOn, onChange }) => (
              <SwitchRow
                key={label}
                leading={<Icon name={icon} size={24} color={colors.primary} />}
                title={label}
                subtitle={description}
                isOn={isOn}
                onChange={onChange}
              />
            ))}
          </RowGroup>
        </Section>
        <Section title={texts.workouts}>
          <Card>
            <Row
              leading={<Icon name="heartRate" size={24} color={colors.heartRate} />}
              title={texts.healthAccess}
              subtitle={healthAccess.status}
              trailing={
                healthAccess.onPress && (
                  <Icon name="external" size={20} color={colors.textSecondary} />
                )
              }
              onPress={healthAccess.onPress}
            />
          </Card>
        </Section>
        <Section title={texts.privacy}>
          <Card style={styles.privacy}>
            <Icon name="privacy" size={24} color={colors.primary} />
            <View style={styles.paragraphs}>
              {privacyParagraphs.map((paragraph, index) => (
                <Text key={paragraph} isSecondary={index > 0}>
                  {paragraph}
                </Text>
              ))}
            </View>
          </Card>
        </Section>
        <Text variant="caption" isSecondary isCentered>
          {version}
        </Text>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  privacy: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  paragraphs: { flex: 1, gap: spacing.sm },
});

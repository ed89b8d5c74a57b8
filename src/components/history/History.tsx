import type { ReactElement, ReactNode } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { strings } from '../../constants/strings';
import { radius, spacing } from '../../constants/theme';
import { useColors } from '../../contexts/ThemeContext';
import type { HistoryModel } from '../../hooks/screens/useHistory';
import { Divider } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Screen, ScreenHeader } from '../ui/Screen';
import { Section } from '../ui/Section';
import { HistoryRow } from './HistoryRow';
import { getHistoryPlaceholder } from './getHistoryPlaceholder';

/** The part of its section's card that surrounds one row of the virtualized list. */
function CardSlice({
  isFirst,
  isLast,
  children,
}: {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}) {
  const { surface, border } = useColors();
  return (
    <View
      style={[
        styles.slice,
        { backgroundColor: surface, borderColor: border },
        isFirst && styles.firstSlice,
        isLast && styles.lastSlice,
      ]}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

export function History(history: HistoryModel): ReactElement {
  const { sections, rowControls } = history;
  const placeholder = getHistoryPlaceholder(history);

  return (
    <Screen header={<ScreenHeader title={strings.history.title} onBack={history.onBack} />}>
      {placeholder ? (
        <EmptyState {...placeholder} />
      ) : (
        <SectionList
          sections={sections ?? []}
          stickySectionHeadersEnabled={false}
          initialNumToRender={16}
          contentContainerStyle={styles.list}
          renderSectionHeader={({ section }) => <Section title={section.title} />}
          renderItem={({ item, index, section }) => (
            <CardSlice isFirst={index === 0} isLast={index === section.data.length - 1}>
              <HistoryRow entry={item} {...rowControls} />
            </CardSlice>
          )}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg },
  slice: { borderLeftWidth: 1, borderRightWidth: 1, overflow: 'hidden' },
  firstSlice: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastSlice: {
    marginBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
});

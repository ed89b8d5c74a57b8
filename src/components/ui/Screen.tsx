import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { strings } from '../../constants/strings';
import { MAX_CONTENT_WIDTH, spacing } from '../../constants/theme';
import { useColors } from '../../contexts/ThemeContext';
import { useMessageText } from '../../hooks/useMessage';
import { Banner } from './Banner';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface ChildrenProps {
  readonly children: ReactNode;
}

/** Fills the window with the background, and keeps its children safe and at a phone's width. */
export function SafeColumn({ children }: ChildrenProps): ReactElement {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const insetStyle = {
    paddingTop: top,
    paddingBottom: bottom,
    paddingLeft: left,
    paddingRight: right,
  };
  return (
    <View style={[styles.fill, insetStyle, { backgroundColor: useColors().background }]}>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

interface ScreenProps extends ChildrenProps {
  readonly header?: ReactNode;
  /** Stays at the bottom while the children scroll. */
  readonly footer?: ReactNode;
}

export function Screen({ header, footer, children }: ScreenProps): ReactElement {
  const message = useMessageText();
  return (
    <SafeColumn>
      {header}
      <View style={styles.fill}>{children}</View>
      {message && <Banner text={message} style={styles.message} />}
      {footer && <View style={styles.footer}>{footer}</View>}
    </SafeColumn>
  );
}

interface ScrollContentProps extends ChildrenProps {
  readonly ref?: Ref<ScrollView>;
}

export function ScrollContent({ ref, children }: ScrollContentProps): ReactElement {
  return (
    <ScrollView ref={ref} tabIndex={0} contentContainerStyle={styles.scrollContent}>
      {children}
    </ScrollView>
  );
}

interface ScreenHeaderProps {
  readonly title: string;
  onBack(): void;
}

export function ScreenHeader({ title, onBack }: ScreenHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <IconButton icon="back" label={strings.back} onPress={onBack} />
      <Text role="heading" variant="title" style={styles.fill}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  scrollContent: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  message: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});

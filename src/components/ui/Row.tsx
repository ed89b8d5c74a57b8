import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { PressableScale, type PressableScaleProps } from './PressableScale';
import { RowLeading } from './RowLeading';
import { SwitchIndicator } from './SwitchIndicator';
import { Tag } from './Tag';
import { Text } from './Text';

interface RowProps extends Omit<PressableScaleProps, 'children' | 'style'> {
  readonly leading: ReactNode;
  readonly title: string;
  readonly tag?: string;
  readonly subtitle?: string;
  readonly trailing?: ReactNode;
}

/** A list row; it is a button when it has `onPress`. */
export function Row({ leading, title, tag, subtitle, trailing, ...props }: RowProps): ReactElement {
  const content = (
    <>
      <RowLeading>{leading}</RowLeading>
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text variant="label" style={styles.title}>
            {title}
          </Text>
          {tag && <Tag label={tag} isHighlighted />}
        </View>
        {subtitle && (
          <Text variant="caption" isSecondary>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );
  if (!props.onPress) return <View style={styles.row}>{content}</View>;
  return (
    <PressableScale style={styles.row} {...props}>
      {content}
    </PressableScale>
  );
}

interface SwitchRowProps extends Pick<RowProps, 'leading' | 'title' | 'subtitle'> {
  readonly isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch. */
export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps): ReactElement {
  return (
    <Row
      role="switch"
      aria-checked={isOn}
      trailing={<SwitchIndicator isOn={isOn} />}
      onPress={() => onChange(!isOn)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 9,
  },
  texts: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
});

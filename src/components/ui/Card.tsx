import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, spacing } from '../../constants/theme';
import { useColors } from '../../contexts/ThemeContext';

export function Card({ style, ...props }: ViewProps): ReactElement {
  const { surface, border } = useColors();
  return (
    <View
      style={[styles.card, { backgroundColor: surface, borderColor: border }, style]}
      {...props}
    />
  );
}

export function Divider(): ReactElement {
  return <View style={[styles.divider, { backgroundColor: useColors().border }]} />;
}

/** A card of rows with a divider between each two. */
export function RowGroup({ children }: { readonly children: ReactNode }): ReactElement {
  return (
    <Card>
      {Children.map(children, (row, index) => (
        <Fragment>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radius.card, overflow: 'hidden' },
  divider: { height: 1, marginHorizontal: spacing.md },
});

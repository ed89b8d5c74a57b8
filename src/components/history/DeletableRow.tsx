import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { strings } from '../../constants/strings';
import { fixedColors, spacing } from '../../constants/theme';
import { useColors } from '../../contexts/ThemeContext';
import type { HistoryRowControls } from '../../hooks/screens/useHistory';
import type { HistoryEntry } from '../../services/match/history';
import { describeEntry } from '../../utils/historyFormat';
import { formatMetrics } from '../../utils/metricsFormat';
import { Icon } from '../ui/Icon';
import { PressableScale } from '../ui/PressableScale';
import { Text } from '../ui/Text';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: strings.history.delete }];
const OPEN_ROW_DRAG_OFFSET = 10;
/** A closed row never reaches this offset, which leaves a right swipe to the back gesture. */
const CLOSED_ROW_DRAG_OFFSET = 10_000;

export interface HistoryRowProps extends HistoryRowControls {
  readonly entry: HistoryEntry;
}

interface DeletableRowProps extends HistoryRowProps {
  readonly style: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

/** A left swipe reveals Delete; screen readers get it as an action of the row. */
export function DeletableRow({
  entry,
  dateContext,
  style,
  children,
  swipedEntryId,
  onSwipeOpen,
  onSwipeClose,
  onOpen,
  onDelete,
}: DeletableRowProps): ReactElement {
  const { surface } = useColors();
  const swipeable = useRef<SwipeableMethods>(null);
  const isSwiped = swipedEntryId === entry.id;
  const label = [describeEntry(entry, dateContext), entry.match && formatMetrics(entry.match)];

  useEffect(() => {
    const row = swipeable.current;
    if (isSwiped) return () => row?.close();
  }, [isSwiped]);

  const renderDeleteButton = () => (
    <View aria-hidden={!isSwiped} style={styles.deleteArea}>
      <PressableScale
        aria-label={strings.history.delete}
        disabled={!isSwiped}
        onPress={() => onDelete(entry)}
        style={styles.deleteButton}
      >
        <Icon name="delete" size={24} color={fixedColors.onFill} />
        <Text variant="tag" color={fixedColors.onFill}>
          {strings.history.delete}
        </Text>
      </PressableScale>
    </View>
  );

  return (
    <ReanimatedSwipeable
      ref={swipeable}
      overshootRight={false}
      dragOffsetFromLeftEdge={isSwiped ? OPEN_ROW_DRAG_OFFSET : CLOSED_ROW_DRAG_OFFSET}
      renderRightActions={renderDeleteButton}
      onSwipeableOpenStartDrag={() => onSwipeOpen(entry)}
      onSwipeableClose={() => onSwipeClose(entry)}
      childrenContainerStyle={{ backgroundColor: surface }}
    >
      <PressableScale
        aria-label={label.filter(Boolean).join('. ')}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => onDelete(entry)}
        onPress={isSwiped ? undefined : () => onOpen(entry)}
        style={style}
      >
        {children}
      </PressableScale>
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  deleteArea: { backgroundColor: fixedColors.dangerFill },
  deleteButton: {
    flex: 1,
    minWidth: 80,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
});

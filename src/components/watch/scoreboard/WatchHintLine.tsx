import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, fixedColors, spacing } from '../../../constants/theme';
import type { ScoreboardModel } from '../../../hooks/screens/useScoreboard';
import { useDateContext } from '../../../hooks/useDateContext';
import { HintTexts } from '../../scoreboard/HintTexts';
import { Text } from '../../ui/Text';

/** A button at the end of the line, with the margin around it that scores nothing. */
export const EDGE_CONTROL_SIZE = MIN_TARGET_SIZE + 2 * spacing.xs;
/** The longest text that leaves room for the clock on the smallest watch. */
const MAX_LENGTH_BESIDE_CLOCK = 11;

/** Wear OS shows the time without AM and PM. */
function Clock() {
  const { now, hourCycle } = useDateContext();
  return (
    <Text testID="clock" variant="tag" isSecondary allowFontScaling={false}>
      {format(now, hourCycle === 'h12' ? 'h:mm' : 'H:mm')}
    </Text>
  );
}

function Call({ call, fontSize }: { call: string; fontSize: number }) {
  return (
    <Text
      variant="score"
      allowFontScaling={false}
      style={{ flexShrink: 0, fontSize, lineHeight: fontSize * 1.2 }}
    >
      {call}
    </Text>
  );
}

type WatchHintLineProps = Pick<ScoreboardModel, 'hintLine' | 'serveChoice' | 'message'>;

/** The clock gives way first, then a message replaces the hints. The call always stays. */
export function WatchHintLine({
  hintLine: { call, texts },
  serveChoice,
  message,
}: WatchHintLineProps): ReactElement {
  if (message) {
    return (
      <View testID="hint-line" style={styles.messageLine}>
        {call && <Call call={call} fontSize={15} />}
        <Text
          variant="scoreTiny"
          color={fixedColors.warning}
          isCentered
          allowFontScaling={false}
          style={styles.message}
        >
          {message}
        </Text>
      </View>
    );
  }

  const textLength = texts.map(({ text }) => text).join('').length;
  const isShort = textLength <= MAX_LENGTH_BESIDE_CLOCK;
  const isShared = serveChoice !== null || (call !== null && texts.length > 0);
  const isLarge = !isShared && texts.length === 1 && texts[0]?.kind !== 'prompt';

  return (
    <View testID="hint-line" style={[styles.line, serveChoice && styles.lineWithChoice]}>
      <View style={styles.texts}>
        {call && <Call call={call} fontSize={isShared ? 17 : 26} />}
        {texts.length > 0 && (
          <HintTexts texts={texts} fontSize={isLarge ? 18 : 13} maxFontScale={1} isStacked />
        )}
      </View>
      {isShort && !isShared && <Clock />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    height: 34,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: EDGE_CONTROL_SIZE,
    paddingRight: 6,
  },
  lineWithChoice: { paddingRight: EDGE_CONTROL_SIZE },
  texts: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 5 },
  messageLine: {
    minHeight: 34,
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: EDGE_CONTROL_SIZE,
    paddingRight: 6,
  },
  message: { lineHeight: 15 },
});

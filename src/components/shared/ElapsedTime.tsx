import type { ReactElement } from 'react';
import { useNow } from '../../hooks/useNow';
import type { MatchDetail } from '../../services/match/matchDetail';
import { formatDuration, getPlayingMinutes } from '../../utils/duration';
import { Text, type TextProps } from '../ui/Text';

const TICK_INTERVAL_MS = 5_000;

interface ElapsedTimeProps extends TextProps {
  readonly match: MatchDetail;
}

/** A component of its own, so that a tick renders nothing else. */
export function ElapsedTime({ match, ...props }: ElapsedTimeProps): ReactElement {
  const now = useNow(TICK_INTERVAL_MS);
  return (
    <Text variant="caption" isSecondary {...props}>
      {formatDuration(getPlayingMinutes(match, now))}
    </Text>
  );
}

import { describeGameMatch } from './gameScoring';
import { getGameMatchHint, getSetMatchHint } from './hint';
import { type MatchState, applyEvents } from './matchState';
import { describeSetMatch } from './setScoring';
import type { ScoreState, ScoringEvent } from './types';

export function getScoreState(state: MatchState): ScoreState {
  if (state.structure === 'sets') {
    const score = describeSetMatch(state);
    return { hint: state.winner ? null : getSetMatchHint(state, score.phase), ...score };
  }
  const score = describeGameMatch(state);
  return { hint: state.winner ? null : getGameMatchHint(state, score.phase), ...score };
}

export function replayEvents(
  initialState: MatchState,
  events: readonly ScoringEvent[],
): ScoreState {
  return getScoreState(applyEvents(initialState, events));
}

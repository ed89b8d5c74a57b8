import { getGameScoreState } from './gameScoring';
import { getGameMatchHint, getSetMatchHint } from './hint';
import { type MatchState, applyEvents } from './matchState';
import { getSetScoreState } from './setScoring';
import type { ScoreState, ScoringEvent } from './types';

export function getScoreState(state: MatchState): ScoreState {
  if (state.structure === 'sets') {
    const score = getSetScoreState(state);
    return { hint: state.winner ? null : getSetMatchHint(state, score.phase), ...score };
  }
  const score = getGameScoreState(state);
  return { hint: state.winner ? null : getGameMatchHint(state, score.phase), ...score };
}

export function replayEvents(
  initialState: MatchState,
  events: readonly ScoringEvent[],
): ScoreState {
  return getScoreState(applyEvents(initialState, events));
}

import { type GameMatchState, getTiebreakCondition } from './gameScoring';
import type { MatchState } from './matchState';
import { createOpeningServe } from './serveRotation';
import { getOpponent, getOtherServeSide } from './sides';
import type { ServeChoice } from './types';

function canChooseServeSide({ rules, serve }: GameMatchState): boolean {
  return rules.serveSide === 'alternatingWithChoice' && serve.isFirstOfTurn;
}

function canChooseServer(state: GameMatchState): boolean {
  return getTiebreakCondition(state) !== null && !state.hasGameStarted;
}

/** Returns the event that selects the alternative to the current serve, while a choice is open. */
export function getServeChoice(state: MatchState): ServeChoice | null {
  if (state.structure === 'sets' || state.winner) return null;
  if (canChooseServeSide(state)) {
    return { kind: 'serveSideChoice', serveSide: getOtherServeSide(state.serve.alternatingSide) };
  }
  if (canChooseServer(state))
    return { kind: 'serverChoice', side: getOpponent(state.serve.server) };
  return null;
}

/** Returns `state` itself when `choice` is not open or selects the current serve. */
export function applyServeChoice(state: GameMatchState, choice: ServeChoice): GameMatchState {
  const { serve } = state;
  if (choice.kind === 'serveSideChoice') {
    if (!canChooseServeSide(state) || choice.serveSide === serve.alternatingSide) return state;
    return { ...state, serve: { ...serve, alternatingSide: choice.serveSide } };
  }
  if (!canChooseServer(state) || choice.side === serve.server) return state;
  return { ...state, serve: createOpeningServe(choice.side) };
}

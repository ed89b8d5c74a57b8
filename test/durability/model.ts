import {
  type ScoringEvent,
  applyEvent,
  applyEvents,
  createInitialState,
  selectRuleVersion,
} from '../../src/scoring';
import type { StartOptions } from '../../src/services/match/lifecycleCommands';
import { type StoredMatch, replayStoredMatch } from './snapshot';

/** Stands for the id of a new match, which only the app knows. */
export const NEW_MATCH_ID = 'new';

export type Action =
  | { readonly type: 'start'; readonly setup: StartOptions }
  | { readonly type: 'append'; readonly matchId: string; readonly event: ScoringEvent }
  | { readonly type: 'undo' | 'undoWin' | 'end' | 'dismiss' | 'delete'; readonly matchId: string };

function closeMatch(match: StoredMatch): StoredMatch {
  const status = match.status === 'active' ? 'abandoned' : match.status;
  return { ...match, status, isDismissed: true };
}

function applyStart(matches: readonly StoredMatch[], setup: StartOptions): readonly StoredMatch[] {
  const activeMatch = matches.find((match) => match.status === 'active');
  if (activeMatch && activeMatch.id !== setup.replacedMatchId) return matches;
  const newMatch: StoredMatch = {
    id: NEW_MATCH_ID,
    ruleVersion: selectRuleVersion(setup.sport, new Date()),
    bestOf: setup.bestOf,
    firstServer: setup.firstServer,
    status: 'active',
    isDismissed: false,
    events: [],
  };
  return [...matches.map(closeMatch), newMatch];
}

function applyAppend(match: StoredMatch, event: ScoringEvent): StoredMatch {
  const state = applyEvents(createInitialState(match), match.events);
  if (match.status !== 'active' || applyEvent(state, event) === state) return match;
  const scored = { ...match, events: [...match.events, event] };
  return { ...scored, status: replayStoredMatch(scored).winner ? 'finished' : 'active' };
}

/** Returns `null` for a deleted match. */
function applyToMatch(
  match: StoredMatch,
  action: Exclude<Action, { type: 'start' }>,
): StoredMatch | null {
  const isActive = match.status === 'active';
  const isJustWon = match.status === 'finished' && !match.isDismissed;
  const undone: StoredMatch = { ...match, status: 'active', events: match.events.slice(0, -1) };
  switch (action.type) {
    case 'append':
      return applyAppend(match, action.event);
    case 'undo':
      return isActive || isJustWon ? undone : match;
    case 'undoWin':
      return isJustWon ? undone : match;
    case 'end':
      return isActive ? { ...match, status: 'abandoned' } : match;
    case 'dismiss':
      return isActive ? match : closeMatch(match);
    case 'delete':
      return isActive ? match : null;
  }
}

/** The expected matches after `action`. No run reaches the number of matches that is pruned. */
export function applyAction(
  matches: readonly StoredMatch[],
  action: Action,
): readonly StoredMatch[] {
  if (action.type === 'start') return applyStart(matches, action.setup);
  return matches.flatMap((match) =>
    match.id === action.matchId ? (applyToMatch(match, action) ?? []) : match,
  );
}

/** `isWinExpired` says that any win lies more than the idle timeout in the past. */
export function applyLaunch(
  matches: readonly StoredMatch[],
  isWinExpired: boolean,
): readonly StoredMatch[] {
  return matches.map((match) => {
    const isRestored = match.status === 'active' || (match.status === 'finished' && !isWinExpired);
    return isRestored ? match : closeMatch(match);
  });
}

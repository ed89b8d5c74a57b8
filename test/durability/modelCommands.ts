import type { AsyncCommand } from 'fast-check';
import { MINUTE_MS, type StoreDriver, advanceTime } from '../storeDriver';
import { type Action, NEW_MATCH_ID, applyAction, applyLaunch } from './model';
import { type StoredMatch, expectConsistentScores, readStoredMatches } from './snapshot';

export interface Model {
  matches: readonly StoredMatch[];
}

export type Command = AsyncCommand<Model, StoreDriver>;

/** In place of a match id: the published match, or the oldest one in History. */
export type MatchAlias = 'current' | 'oldest';

function runAction(app: StoreDriver, action: Action): Promise<unknown> {
  const { matchState } = app;
  switch (action.type) {
    case 'start':
      return matchState.startMatch(action.setup);
    case 'append':
      return matchState.appendEvent(action.matchId, action.event);
    case 'undo':
      return matchState.undoEvent(action.matchId);
    case 'undoWin':
      return matchState.undoWin(action.matchId);
    case 'end':
      return matchState.abandonMatch(action.matchId);
    case 'dismiss':
      return matchState.dismissSummary(action.matchId);
    case 'delete':
      return app.stores.historyStore.getState().deleteMatch(action.matchId);
  }
}

function resolveAliases(actions: readonly Action[], model: Model, app: StoreDriver): Action[] {
  const resolveAlias = (alias: string | undefined) =>
    (alias === 'current' ? app.matchState.currentMatch : model.matches[0])?.id ?? 'missing';
  return actions.map((action) =>
    action.type === 'start'
      ? {
          ...action,
          setup: { ...action.setup, replacedMatchId: resolveAlias(action.setup.replacedMatchId) },
        }
      : { ...action, matchId: resolveAlias(action.matchId) },
  );
}

/** The stored matches equal one of `outcomes`, which then becomes the model. */
function expectOneOf(outcomes: Model['matches'][], model: Model, app: StoreDriver): void {
  const knownIds = new Set(model.matches.map((match) => match.id));
  const storedMatches = readStoredMatches(app.services.database);
  expect(outcomes).toContainEqual(
    storedMatches.map((match) => (knownIds.has(match.id) ? match : { ...match, id: NEW_MATCH_ID })),
  );
  expectConsistentScores(app);
  model.matches = storedMatches;
}

function createCommand(description: unknown[], run: Command['run']): Command {
  return { check: () => true, run, toString: () => JSON.stringify(description) };
}

/** Calls `actions` without waiting between them. All must apply, in order. */
export function createBurstCommand(actions: readonly Action[]): Command {
  return createCommand(['burst', actions], async (model, app) => {
    const resolvedActions = resolveAliases(actions, model, app);
    await Promise.all(resolvedActions.map((action) => runAction(app, action)));
    await advanceTime(100);

    expectOneOf([resolvedActions.reduce(applyAction, model.matches)], model, app);
  });
}

/** A burst in which one statement fails. At most one action may be missing, and only reported. */
export function createFailureCommand(actions: readonly Action[], statementIndex: number): Command {
  return createCommand(['failure', statementIndex, actions], async (model, app) => {
    const resolvedActions = resolveAliases(actions, model, app);
    let isFailureShown = false;
    const unsubscribe = app.stores.messageStore.subscribe(({ message }) => {
      isFailureShown ||= message !== null;
    });
    app.services.database.failStatementAt(statementIndex);
    await Promise.all(resolvedActions.map((action) => runAction(app, action)));
    await advanceTime(100);
    app.services.database.setFailure(null);
    unsubscribe();

    const incompleteSequences = resolvedActions.map((_action, failedIndex) =>
      resolvedActions.filter((_other, index) => index !== failedIndex),
    );
    const sequences = [resolvedActions, ...(isFailureShown ? incompleteSequences : [])];
    const outcomes = sequences.map((sequence) => sequence.reduce(applyAction, model.matches));
    expectOneOf(outcomes, model, app);
  });
}

/** A burst that a kill interrupts. The settled actions survive, and at most one more. */
export function createKillCommand(actions: readonly Action[], microtaskCount: number): Command {
  return createCommand(['kill', microtaskCount, actions], async (model, app) => {
    const resolvedActions = resolveAliases(actions, model, app);
    let settledCount = 0;
    for (const action of resolvedActions) {
      void runAction(app, action).then(() => (settledCount += 1));
    }
    for (let index = 0; index < microtaskCount; index += 1) await Promise.resolve();
    await app.relaunch();

    const outcomes = [settledCount, settledCount + 1].map((count) =>
      applyLaunch(resolvedActions.slice(0, count).reduce(applyAction, model.matches), false),
    );
    expectOneOf(outcomes, model, app);
  });
}

/** The only command that takes long enough to expire a Summary or to end an idle workout. */
export function createLateRelaunchCommand(): Command {
  return createCommand(['lateRelaunch'], async (model, app) => {
    jest.setSystemTime(Date.now() + 31 * MINUTE_MS);
    await app.relaunch();

    expectOneOf([applyLaunch(model.matches, true)], model, app);
  });
}

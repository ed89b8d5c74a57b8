import type { MessageCode } from '../../src/store/messageStore';
import { repeatRally } from '../rallies';
import { MINUTE_MS, START_TIME, StoreDriver, configureStoreTests } from '../storeDriver';
import { expectNextTapToCount, takeSnapshot } from './snapshot';

configureStoreTests();

type Step = (app: StoreDriver) => Promise<unknown>;

async function reachMatchPoint(app: StoreDriver): Promise<void> {
  await app.startMatch({ sport: 'squash' });
  await app.playEvents([...repeatRally('me', 10), ...repeatRally('opp', 1)]);
}

async function reachWin(app: StoreDriver): Promise<void> {
  await reachMatchPoint(app);
  await app.playEvents('m');
}

async function reachPause(app: StoreDriver): Promise<void> {
  await reachMatchPoint(app);
  await app.matchState.setWorkoutPaused(app.match.id, true);
}

async function reachIdleTimeout(app: StoreDriver): Promise<void> {
  jest.setSystemTime(START_TIME - 60 * MINUTE_MS);
  await reachMatchPoint(app);
}

async function reachFullHistory(app: StoreDriver): Promise<void> {
  await app.addEndedMatches(50);
  await reachWin(app);
}

const OPERATIONS: [name: string, failureCode: MessageCode, arrange: Step, act: Step][] = [
  ['start', 'matchNotStarted', (app) => app.addEndedMatches(1), (app) => app.startMatch()],
  ['start from a Summary', 'matchNotStarted', reachWin, (app) => app.startMatch()],
  [
    'abandon and start',
    'matchNotStarted',
    reachMatchPoint,
    (app) => app.startMatch({ replacedMatchId: app.match.id }),
  ],
  ['point', 'pointNotSaved', reachMatchPoint, (app) => app.playEvents('o')],
  ['point after a gap', 'pointNotSaved', reachIdleTimeout, (app) => app.playEvents('o')],
  [
    'serve choice',
    'changeNotSaved',
    reachMatchPoint,
    (app) => app.playEvents([{ kind: 'serveSideChoice', serveSide: 'left' }]),
  ],
  ['winning point', 'pointNotSaved', reachMatchPoint, (app) => app.playEvents('m')],
  ['undo', 'undoNotSaved', reachMatchPoint, (app) => app.undoEvent()],
  ['undo of a win', 'undoNotSaved', reachWin, (app) => app.undoWin()],
  ['end', 'matchNotEnded', reachMatchPoint, (app) => app.abandonMatch()],
  ['dismiss and prune', 'changeNotSaved', reachFullHistory, (app) => app.dismissSummary()],
  [
    'delete',
    'matchNotDeleted',
    (app) => reachWin(app).then(() => app.loadHistory()),
    (app) => app.stores.historyStore.getState().deleteMatch(app.match.id),
  ],
  [
    'settings',
    'changeNotSaved',
    reachMatchPoint,
    (app) => app.stores.settingsStore.getState().changeSettings({ keepScreenOn: false }),
  ],
  [
    'pause',
    'changeNotSaved',
    reachMatchPoint,
    (app) => app.matchState.setWorkoutPaused(app.match.id, true),
  ],
  [
    'resume',
    'changeNotSaved',
    reachPause,
    (app) => app.matchState.setWorkoutPaused(app.match.id, false),
  ],
];

describe.each(OPERATIONS)('%s, failing at each statement in turn', (_name, code, arrange, act) => {
  /** Workouts are on, which gives each operation its longest sequence of statements. */
  async function launchArranged(): Promise<StoreDriver> {
    jest.setSystemTime(START_TIME);
    const app = await StoreDriver.launch();
    await app.enableWorkouts();
    await arrange(app);
    jest.setSystemTime(START_TIME + MINUTE_MS);
    return app;
  }

  async function runWithoutFailure() {
    const app = await launchArranged();
    const before = takeSnapshot(app);
    const statements = await app.recordStatements(() => act(app));
    const after = takeSnapshot(app);
    expect(after).not.toEqual(before);
    expect([statements[0], statements.at(-1)]).toEqual(['BEGIN', 'COMMIT']);
    return { before, after, statements };
  }

  it('changes nothing and says so, until a retry succeeds', async () => {
    const { before, after, statements } = await runWithoutFailure();
    const app = await launchArranged();

    for (const [index, source] of statements.entries()) {
      app.stores.messageStore.getState().clearMessage();
      app.services.database.failStatementAt(index);
      await act(app);

      expect([source, app.messageCode, takeSnapshot(app)]).toEqual([source, code, before]);
    }

    await act(app);
    expect(takeSnapshot(app)).toEqual(after);
  });

  it('counts the next tap', async () => {
    const { statements } = await runWithoutFailure();

    for (const index of statements.keys()) {
      const app = await launchArranged();
      app.services.database.failStatementAt(index);
      await act(app);

      await expectNextTapToCount(app);
    }
  });
});

import { RALLIES_TO_SIX_ALL, buildRalliesToGames, repeatRally } from '../../test/rallies';
import { MINUTE_MS, StoreDriver, advanceTime, configureStoreTests } from '../../test/storeDriver';
import { SIDES } from '../scoring';

configureStoreTests();

let app: StoreDriver;

beforeEach(async () => {
  app = await StoreDriver.launch();
});

describe('a tap', () => {
  beforeEach(() => app.startMatch());

  it('applies in order with the taps and undos queued around it', async () => {
    await Promise.all([
      app.playEvents('mmo'),
      app.undoEvent(),
      app.undoEvent(),
      app.playEvents('oom'),
    ]);

    expect(app.match.events).toMatchObject(['me', 'opp', 'opp', 'me'].map((side) => ({ side })));
  });

  it('is published only after its commit', async () => {
    const precedingStatements: unknown[] = [];
    const { statements } = app.services.database;
    app.stores.matchStore.subscribe(() => precedingStatements.push(statements.at(-1)));

    await app.playEvents('m');

    expect(precedingStatements).toEqual(['COMMIT']);
  });

  it('plays its haptic only after its commit', async () => {
    const hapticCountsAtCommit: number[] = [];
    app.services.database.setFailure((source) => {
      if (source === 'COMMIT') hapticCountsAtCommit.push(app.services.playedHaptics.length);
      return false;
    });

    await app.playEvents('m');

    expect(hapticCountsAtCommit).toEqual([0]);
    expect(app.services.playedHaptics).toEqual(['point']);
  });

  it('plays no haptic when the setting is off', async () => {
    await app.stores.settingsStore.getState().changeSettings({ hapticsOn: false });

    await app.playEvents('m');

    expect(app.services.playedHaptics).toEqual([]);
  });

  it('is dropped when queued behind the winning one', async () => {
    await app.playEvents([...repeatRally('me', 11), ...repeatRally('opp', 2)]);

    expect(app.match).toMatchObject({ status: 'finished', winner: 'me' });
    expect(app.countRows('point_events')).toBe(11);
    expect(app.services.playedHaptics).toHaveLength(11);
  });

  it('is dropped when queued behind the replacement of its match', async () => {
    await Promise.all([app.startMatch({ replacedMatchId: app.match.id }), app.playEvents('m')]);

    expect(app.countRows('point_events')).toBe(0);
  });

  it('stores no serve choice that the rules do not offer', async () => {
    await app.playEvents([{ kind: 'serveSideChoice', serveSide: 'left' }]);

    expect(app.countRows('point_events')).toBe(0);
  });

  it('builds on the stored events when the published match is outdated', async () => {
    await app.playEvents('m');
    const outdatedMatch = app.match;
    await app.undoEvent();
    await app.playEvents('o');
    app.stores.matchStore.setState({ currentMatch: outdatedMatch });

    await app.playEvents('o');

    expect(app.match.score.points).toEqual({ me: 0, opp: 2 });
  });
});

describe('a tap whose write fails', () => {
  beforeEach(async () => {
    await app.startMatch();
    app.services.database.failStatementAt(1);
  });

  it('counts nothing, plays no haptic and shows its message', async () => {
    await app.playEvents('m');

    expect(app.match.score.points).toEqual({ me: 0, opp: 0 });
    expect(app.services.playedHaptics).toEqual([]);
    expect(app.messageCode).toBe('pointNotSaved');
  });

  it('keeps its message while a tap that was already queued succeeds', async () => {
    await app.playEvents('mo');

    expect(app.match.score.points).toEqual({ me: 0, opp: 1 });
    expect(app.messageCode).toBe('pointNotSaved');
  });

  it('has its message cleared by the retry', async () => {
    await app.playEvents('m');
    await app.playEvents('m');

    expect(app.messageCode).toBeNull();
  });
});

describe('undo', () => {
  beforeEach(() => app.startMatch({ sport: 'tennis', bestOf: 3 }));

  it.each([
    ['game', repeatRally('me', 4)],
    ['set', buildRalliesToGames(6, 4)],
    ['tiebreak', [...RALLIES_TO_SIX_ALL, ...repeatRally('opp', 7)]],
  ])('restores the score from before the last rally of a %s', async (_unit, rallies) => {
    await app.playEvents(rallies.slice(0, -1));
    const expectedScore = app.match.score;
    await app.playEvents(rallies.slice(-1));

    await app.undoEvent();

    expect(app.match.score).toEqual(expectedScore);
  });

  it('goes back to the start of the match after a relaunch', async () => {
    const initialScore = app.match.score;
    await app.playEvents([...RALLIES_TO_SIX_ALL, ...repeatRally('opp', 9)]);
    await app.relaunch();

    await Promise.all(app.match.events.map(() => app.undoEvent()));

    expect(app.match.score).toEqual(initialScore);
    expect(app.countRows('point_events')).toBe(0);
  });

  it('plays its own haptic', async () => {
    await app.playEvents('m');
    await app.undoEvent();

    expect(app.services.playedHaptics).toEqual(['point', 'undo']);
  });

  it('does nothing without events', async () => {
    const initialMatch = app.match;

    await app.undoEvent();

    expect(app.match).toBe(initialMatch);
    expect(app.services.playedHaptics).toEqual([]);
  });

  it('leaves an abandoned match unchanged', async () => {
    await app.playEvents('m');
    await app.abandonMatch();

    await app.undoEvent();

    expect(app.match).toMatchObject({ status: 'abandoned', events: [{ side: 'me' }] });
  });
});

describe('undo of a win', () => {
  beforeEach(() => app.startMatch());

  it.each(SIDES)('reopens a match won by %s', async (side) => {
    await app.playEvents(repeatRally(side, 11));

    await app.undoWin();

    expect(app.match).toMatchObject({ status: 'active', winner: null, endedAt: null });
    expect(app.match.score.points[side]).toBe(10);
  });

  it('removes one rally when pressed twice', async () => {
    await app.winMatch();

    await Promise.all([app.undoWin(), app.undoWin()]);

    expect(app.match.events).toHaveLength(10);
  });

  it('follows from an ordinary undo queued behind the winning tap', async () => {
    await Promise.all([app.winMatch(), app.undoEvent()]);

    expect(app.match.status).toBe('active');
  });

  it('works after a relaunch 30 minutes later', async () => {
    await app.winMatch();
    await advanceTime(30 * MINUTE_MS);
    await app.relaunch();

    await app.undoWin();

    expect(app.match.status).toBe('active');
  });

  it.each([
    ['the dismissal of the Summary', () => app.dismissSummary()],
    ['the start of another match', () => app.startMatch()],
    [
      'a relaunch past 30 minutes',
      () => advanceTime(30 * MINUTE_MS + 1).then(() => app.relaunch()),
    ],
  ])('is refused after %s', async (_cause, finalizeResult) => {
    await app.winMatch();
    const { id } = app.match;
    await finalizeResult();

    await app.matchState.undoWin(id);
    await app.matchState.undoEvent(id);

    expect(await app.loadHistory()).toMatchObject([{ id, match: { status: 'finished' } }]);
  });
});

import { RULE_VERSIONS } from '../../src/scoring';
import { FIXTURE_TIME, loadFixture } from '../fixtures/loadFixture';
import { StoreDriver, configureStoreTests } from '../storeDriver';
import { expectConsistentScores, expectNextTapToCount } from './snapshot';

configureStoreTests();

/** Newest first, as History lists them. */
const ENDED_MATCHES = [
  {
    id: 'pickleball',
    ruleVersion: 'pickleball-side-out',
    status: 'abandoned',
    winner: null,
    score: { points: { me: 1, opp: 1 }, server: 'me', serverNumber: 1, serveSide: 'right' },
  },
  {
    id: 'racquetball',
    ruleVersion: 'racquetball-side-out',
    status: 'finished',
    winner: 'opp',
    score: {
      sets: [
        { me: 15, opp: 0 },
        { me: 0, opp: 15 },
        { me: 0, opp: 11 },
      ],
    },
  },
  {
    id: 'tableTennis',
    ruleVersion: 'table-tennis',
    status: 'finished',
    winner: 'me',
    heartRateAvg: 136,
    calories: 70.5,
    score: { sets: [{ me: 12, opp: 10 }] },
  },
  {
    id: 'badminton15',
    ruleVersion: 'badminton-3x15',
    status: 'finished',
    winner: 'opp',
    score: { sets: [{ me: 20, opp: 21 }] },
  },
  {
    id: 'badminton21',
    ruleVersion: 'badminton-21',
    status: 'finished',
    winner: 'me',
    calories: null,
    score: { sets: [{ me: 30, opp: 29 }] },
  },
  {
    id: 'unplayed',
    ruleVersion: 'tennis',
    status: 'abandoned',
    winner: null,
    score: { points: { me: 0, opp: 0 }, sets: [], server: 'opp' },
  },
  {
    id: 'beach',
    ruleVersion: 'beach-tennis',
    status: 'finished',
    winner: 'opp',
    score: {
      sets: [
        { me: 6, opp: 0 },
        { me: 0, opp: 6 },
        { me: 0, opp: 1, tiebreak: { me: 8, opp: 10 } },
      ],
    },
  },
  {
    id: 'padel',
    ruleVersion: 'padel-star-point',
    status: 'abandoned',
    winner: null,
    score: { points: { me: 2, opp: 0 }, games: { me: 0, opp: 1 }, server: 'me' },
  },
  {
    id: 'tennis',
    ruleVersion: 'tennis',
    status: 'finished',
    winner: 'me',
    startedAt: Date.UTC(2026, 11, 27, 12),
    endedAt: Date.UTC(2026, 11, 27, 12, 44),
    heartRateAvg: 142,
    calories: 364,
    score: {
      sets: [
        { me: 7, opp: 6, tiebreak: { me: 7, opp: 5 } },
        { me: 6, opp: 0 },
      ],
    },
  },
];

let app: StoreDriver;

const loadEndedMatch = (id: string) => app.stores.historyStore.getState().loadEndedMatch(id);

beforeEach(async () => {
  jest.setSystemTime(FIXTURE_TIME);
  const databaseFile = await loadFixture();
  app = await StoreDriver.launch({ databaseFile, recorderBehavior: { permission: 'granted' } });
});

describe('a database of format version 1', () => {
  it('holds every rule version', () => {
    const ruleVersions = [app.match, ...ENDED_MATCHES].map((match) => match.ruleVersion);

    expect(new Set(ruleVersions)).toEqual(new Set(RULE_VERSIONS));
  });

  it('migrates to the schema of a new database', async () => {
    const readSchema = ({ services }: StoreDriver) =>
      services.database.query('SELECT name, sql FROM sqlite_schema ORDER BY name');

    expect(readSchema(app)).toEqual(readSchema(await StoreDriver.launch()));
  });

  it('lists its ended matches in History', async () => {
    expect(await app.loadHistory()).toMatchObject(ENDED_MATCHES.map((match) => ({ match })));
  });

  it.each(ENDED_MATCHES)('replays the match $id to its result', async (expectedMatch) => {
    expect(await loadEndedMatch(expectedMatch.id)).toMatchObject(expectedMatch);
  });

  it('has cached scores that equal a replay', () => {
    expectConsistentScores(app);
  });

  it('restores its active match with the paused workout', () => {
    expect(app.match).toMatchObject({
      id: 'squash',
      status: 'active',
      score: { points: { me: 0, opp: 2 }, games: { me: 1, opp: 0 }, serveSide: 'right' },
      workouts: [{ saveStatus: 'recording', pausedAt: Date.UTC(2027, 0, 9, 12, 8) }],
    });
  });

  it('counts the next tap', () => expectNextTapToCount(app));

  it('restores its settings', () => {
    expect(app.stores.settingsStore.getState().settings).toEqual({
      hapticsOn: false,
      keepScreenOn: true,
      recordWorkout: true,
      healthPermission: 'granted',
      lastSport: 'squash',
    });
  });

  it('keeps the pauses of a saved workout', async () => {
    const pause = { start: Date.UTC(2026, 11, 27, 12, 31), end: Date.UTC(2026, 11, 27, 12, 32) };

    expect(await loadEndedMatch('tennis')).toMatchObject({ workouts: [{ pauses: [pause] }] });
  });

  it('has only its failed and its pending workout saved at launch', async () => {
    await app.startSync();

    const savedWorkouts = [...app.services.workoutRecorder.savedWorkouts.values()];
    expect(savedWorkouts.map((workout) => workout.sport)).toEqual(['badminton', 'pickleball']);
  });
});

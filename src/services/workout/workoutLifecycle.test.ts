import type { PointEvent } from '../database/eventTable';
import type { Workout } from '../database/workoutTable';
import { IDLE_TIMEOUT_MS } from '../idleTimeout';
import {
  applyActivity,
  combineWorkoutMetrics,
  containsPlay,
  createWorkout,
  endIdleWorkout,
  setWorkoutPaused,
  toEndedWorkout,
} from './workoutLifecycle';

const RECORDING: Workout = { ...createWorkout('match', 1, 1_000), lastActivityAt: 5_000 };
const SAVED: Workout = { ...RECORDING, saveStatus: 'saved', syncVersion: 1 };
const IDLE_AT = RECORDING.lastActivityAt + IDLE_TIMEOUT_MS + 1;
const ACTIVE_MATCH = { id: 'match', status: 'active', recordWorkout: true } as const;
const FINISHED_MATCH = { ...ACTIVE_MATCH, status: 'finished' } as const;

describe('applyActivity', () => {
  it('extends the workout up to the idle timeout', () => {
    expect(applyActivity([RECORDING], ACTIVE_MATCH, IDLE_AT - 1)).toEqual([
      { ...RECORDING, lastActivityAt: IDLE_AT - 1 },
    ]);
  });

  it('never shortens the workout when the clock is set backwards', () => {
    expect(applyActivity([RECORDING], ACTIVE_MATCH, 0)).toEqual([RECORDING]);
  });

  it('marks the workout pending when the match ends', () => {
    expect(applyActivity([RECORDING], FINISHED_MATCH, 6_000)).toMatchObject([
      { saveStatus: 'pending', syncVersion: 1, lastActivityAt: 6_000 },
    ]);
  });

  it('reopens the saved workout when a win is undone', () => {
    expect(applyActivity([SAVED], ACTIVE_MATCH, 6_000)).toMatchObject([
      { seq: 1, saveStatus: 'recording' },
    ]);
  });

  it('raises the sync version when a reopened workout ends again', () => {
    const reopened = applyActivity([SAVED], ACTIVE_MATCH, 6_000);

    expect(applyActivity(reopened, FINISHED_MATCH, 7_000)).toMatchObject([{ syncVersion: 2 }]);
  });

  it('ends the workout before a gap and starts a further one', () => {
    expect(applyActivity([RECORDING], ACTIVE_MATCH, IDLE_AT)).toMatchObject([
      { seq: 1, saveStatus: 'pending', lastActivityAt: 5_000 },
      { seq: 2, saveStatus: 'recording', startedAt: IDLE_AT },
    ]);
  });

  it('neither starts nor saves a workout again when the match ends after a gap', () => {
    expect(applyActivity([SAVED], FINISHED_MATCH, IDLE_AT)).toEqual([SAVED]);
  });

  it.each([6_000, IDLE_AT])('records nothing at time %d after a failed start', (now) => {
    const workouts: Workout[] = [{ ...RECORDING, saveStatus: 'skipped' }];

    expect(applyActivity(workouts, { ...ACTIVE_MATCH, recordWorkout: false }, now)).toBe(workouts);
  });
});

describe('endIdleWorkout', () => {
  it('keeps recording up to the idle timeout', () => {
    expect(endIdleWorkout(RECORDING, IDLE_AT - 1)).toBe(RECORDING);
  });

  it('ends the workout at its last activity after the idle timeout', () => {
    const expected = { ...RECORDING, saveStatus: 'pending', syncVersion: 1 };

    expect(endIdleWorkout(RECORDING, IDLE_AT)).toEqual(expected);
  });
});

describe('setWorkoutPaused', () => {
  const paused = setWorkoutPaused(RECORDING, true, 2_000);

  it('stores the interval on resuming', () => {
    expect(setWorkoutPaused(paused, false, 3_000)).toMatchObject({
      pauses: [{ start: 2_000, end: 3_000 }],
      pausedAt: null,
    });
  });

  it('ignores a repeated pause', () => {
    expect(setWorkoutPaused(paused, true, 3_000)).toBe(paused);
  });

  it('keeps the pauses ascending when the clock is set backwards', () => {
    const pausedAgain = setWorkoutPaused(setWorkoutPaused(paused, false, 3_000), true, 500);

    expect(setWorkoutPaused(pausedAgain, false, 400).pauses).toEqual([
      { start: 2_000, end: 3_000 },
      { start: 3_000, end: 3_000 },
    ]);
  });
});

describe('containsPlay', () => {
  it.each<[boolean, string, PointEvent]>([
    [true, 'a rally at the start', { kind: 'point', side: 'me', at: 1_000 }],
    [true, 'a rally at the end', { kind: 'point', side: 'me', at: 5_000 }],
    [false, 'a rally before the start', { kind: 'point', side: 'me', at: 999 }],
    [false, 'a rally after the end', { kind: 'point', side: 'me', at: 5_001 }],
    [false, 'a serve choice', { kind: 'serverChoice', side: 'me', at: 2_000 }],
  ])('is %s for %s', (expected, _description, event) => {
    expect(containsPlay(RECORDING, [event])).toBe(expected);
  });

  it('is false for a workout without a duration', () => {
    const workout = createWorkout('match', 1, 1_000);

    expect(containsPlay(workout, [{ kind: 'point', side: 'me', at: 1_000 }])).toBe(false);
  });
});

describe('toEndedWorkout', () => {
  it('closes an open pause at the end', () => {
    const { pauses } = toEndedWorkout({ ...RECORDING, pausedAt: 4_000 }, 'id', 'squash');

    expect(pauses).toEqual([{ start: 4_000, end: 5_000 }]);
  });

  it('clips the pauses to the interval', () => {
    const workout = { ...RECORDING, pauses: [{ start: 4_000, end: 6_000 }], pausedAt: 7_000 };

    expect(toEndedWorkout(workout, 'id', 'squash').pauses).toEqual([{ start: 4_000, end: 5_000 }]);
  });

  it('passes on the metrics of the previous save', () => {
    const workout = { ...SAVED, measuredUntil: 4_000, heartRateAvg: 140, calories: 20 };

    expect(toEndedWorkout(workout, 'id', 'squash').previousMetrics).toEqual({
      heartRateAvg: 140,
      calories: 20,
    });
  });
});

describe('combineWorkoutMetrics', () => {
  it('weights heart rates by measured time outside the pauses, and adds calories', () => {
    const measured = { ...SAVED, measuredUntil: 5_000 };
    const workouts = [
      { ...measured, heartRateAvg: 150, calories: 40 },
      { ...measured, heartRateAvg: 100, calories: 5, pauses: [{ start: 1_000, end: 4_000 }] },
    ];

    expect(combineWorkoutMetrics(workouts)).toEqual({ heartRateAvg: 140, calories: 45 });
  });

  it('returns nulls while nothing is measured', () => {
    expect(combineWorkoutMetrics([RECORDING])).toEqual({ heartRateAvg: null, calories: null });
  });
});

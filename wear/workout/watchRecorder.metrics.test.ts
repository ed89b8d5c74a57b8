import type { EndedWorkout, WorkoutMetrics } from '../../src/services/workout/workoutRecorder';
import { createEndedWorkout, TestWatch, toTime } from '../test/testWatch';

const PLAY_TOTALS = { heartRateAvg: 150, calories: 100 };
const TOTALS_WITH_IDLE_TIME = { heartRateAvg: 90, calories: 160 };

let watch: TestWatch;
let workoutId: string;

function finishWorkout(
  endMinute: number,
  overrides?: Partial<EndedWorkout>,
): Promise<WorkoutMetrics> {
  return watch.recorder.finish(createEndedWorkout(workoutId, endMinute, overrides));
}

beforeEach(async () => {
  watch = new TestWatch();
  workoutId = await watch.recorder.start('tennis', toTime(0));
});

it('returns the rounded totals of the final update', async () => {
  await watch.reportEvent(10, PLAY_TOTALS);
  watch.setMinute(11);
  watch.device.finalTotals = { heartRateAvg: 151.6, calories: 110.2 };

  expect(await finishWorkout(11)).toEqual({ heartRateAvg: 152, calories: 110 });
});

it.each([null, 0, 0.4, NaN])('returns null for a total of %p', async (total) => {
  await watch.reportEvent(10, { heartRateAvg: total, calories: total });

  expect(await finishWorkout(10)).toEqual({ heartRateAvg: null, calories: null });
});

it('returns calories when no heart rate was measured', async () => {
  await watch.reportEvent(10, { heartRateAvg: null, calories: 80 });

  expect(await finishWorkout(10)).toEqual({ heartRateAvg: null, calories: 80 });
});

it('keeps the metrics for a retry when the exercise fails to end', async () => {
  await watch.reportEvent(10, PLAY_TOTALS);
  jest.spyOn(watch.healthServices, 'endExercise').mockRejectedValueOnce(new Error('Rejected'));
  await expect(finishWorkout(10)).rejects.toThrow('Rejected');
  watch.relaunchApp(60);

  expect(await finishWorkout(10)).toEqual(PLAY_TOTALS);
});

it("returns an earlier workout's own metrics while a later one is measured", async () => {
  await watch.reportEvent(10, PLAY_TOTALS);
  watch.setMinute(50);
  await watch.recorder.start('tennis', toTime(50));
  await watch.reportEvent(55, { heartRateAvg: 120, calories: 30 });

  expect(await finishWorkout(10)).toEqual(PLAY_TOTALS);
});

describe('a finish that is repeated because its result was not committed', () => {
  const FINAL_TOTALS = { heartRateAvg: 152, calories: 110 };

  beforeEach(async () => {
    await watch.reportEvent(10, PLAY_TOTALS);
    watch.device.finalTotals = FINAL_TOTALS;
    await finishWorkout(10);
  });

  it('returns the same metrics after a relaunch', async () => {
    watch.relaunchApp(60);

    expect(await finishWorkout(10)).toEqual(FINAL_TOTALS);
  });

  it('returns the same metrics after the next workout has started', async () => {
    await watch.recorder.start('tennis', toTime(11));
    watch.relaunchApp(60);

    expect(await finishWorkout(10)).toEqual(FINAL_TOTALS);
  });
});

describe('idle time', () => {
  beforeEach(() => watch.reportEvent(10, PLAY_TOTALS));

  it('is left out when the workout ends at its last event', async () => {
    watch.setMinute(41);
    watch.device.totals = TOTALS_WITH_IDLE_TIME;

    expect(await finishWorkout(10)).toEqual(PLAY_TOTALS);
  });

  it('is left out when the event after the gap is reported before finish', async () => {
    await watch.reportEvent(41, TOTALS_WITH_IDLE_TIME);

    expect(await finishWorkout(10)).toEqual(PLAY_TOTALS);
  });

  it('is left out when a relaunch reports the last event again', async () => {
    watch.relaunchApp(14);
    await watch.recorder.start('tennis', toTime(0));
    watch.device.totals = TOTALS_WITH_IDLE_TIME;
    await watch.recorder.reportActivity(toTime(10));
    watch.setMinute(41);

    expect(await finishWorkout(10)).toEqual(PLAY_TOTALS);
  });
});

describe('after process death', () => {
  beforeEach(async () => {
    await watch.reportEvent(10, PLAY_TOTALS);
    watch.relaunchApp(20);
  });

  it('returns the totals at the last event when the exercise is gone', async () => {
    watch.device.owner = 'none';

    expect(await finishWorkout(20)).toEqual(PLAY_TOTALS);
  });

  it('counts an adopted exercise once', async () => {
    await watch.recorder.start('tennis', toTime(0));
    await watch.reportEvent(30, { heartRateAvg: 140, calories: 250 });

    expect(await finishWorkout(30)).toEqual({ heartRateAvg: 140, calories: 250 });
  });

  it('combines the lost exercise with its replacement', async () => {
    watch.device.owner = 'none';
    await watch.recorder.start('tennis', toTime(0));
    await watch.reportEvent(40, { heartRateAvg: 120, calories: 150 });

    expect(await finishWorkout(40)).toEqual({ heartRateAvg: 130, calories: 250 });
  });
});

describe('after an undone win', () => {
  beforeEach(async () => {
    await watch.reportEvent(30, PLAY_TOTALS);
    await finishWorkout(30);
    await watch.recorder.start('tennis', toTime(0));
  });

  it('adds calories and weights heart rate by duration', async () => {
    await watch.reportEvent(40, { heartRateAvg: 110, calories: 20 });

    expect(await finishWorkout(40)).toEqual({
      heartRateAvg: 140,
      calories: 120,
    });
  });

  it('counts each exercise once when finish is repeated', async () => {
    await watch.reportEvent(40, { heartRateAvg: 110, calories: 20 });
    await finishWorkout(40);

    expect((await finishWorkout(40)).calories).toBe(120);
  });

  it('gives paused time no weight', async () => {
    await watch.reportEvent(40, { heartRateAvg: 110, calories: 20 });
    const pauses = [{ start: toTime(5), end: toTime(25) }];

    expect((await finishWorkout(40, { pauses })).heartRateAvg).toBe(130);
  });

  it('keeps the previous result when nothing more was measured', async () => {
    watch.setMinute(31);

    expect(await finishWorkout(31)).toEqual(PLAY_TOTALS);
  });
});

import { RecorderBusyError } from '../../src/services/workout/workoutRecorder';
import { createEndedWorkout, TestWatch, toTime } from '../test/testWatch';

const TOTALS = { heartRateAvg: 140, calories: 100 };

let watch: TestWatch;

beforeEach(() => {
  watch = new TestWatch();
});

describe('start', () => {
  it.each([
    ['tennis', 'TENNIS'],
    ['padel', 'TENNIS'],
    ['beachTennis', 'TENNIS'],
    ['badminton', 'BADMINTON'],
    ['squash', 'SQUASH'],
    ['tableTennis', 'TABLE_TENNIS'],
    ['pickleball', 'TENNIS'],
    ['racquetball', 'RACQUETBALL'],
  ] as const)('measures %s as %s', async (sport, expectedType) => {
    await watch.recorder.start(sport, toTime(0));

    expect(watch.device.startedTypes).toEqual([expectedType]);
  });

  it('measures a sport that the device does not support as a generic workout', async () => {
    watch.device.supportedTypes = ['TENNIS', 'WORKOUT'];

    await watch.recorder.start('squash', toTime(0));

    expect(watch.device.startedTypes).toEqual(['WORKOUT']);
  });

  it("rejects, and leaves another app's exercise running", async () => {
    watch.device.owner = 'otherApp';

    await expect(watch.recorder.start('tennis', toTime(0))).rejects.toThrow(RecorderBusyError);
    expect(watch.device.owner).toBe('otherApp');
  });

  it('starts no foreground service when the exercise fails to start', async () => {
    jest.spyOn(watch.healthServices, 'startExercise').mockRejectedValue(new Error('Rejected'));

    await expect(watch.recorder.start('tennis', toTime(0))).rejects.toThrow('Rejected');
    expect(watch.device.isServiceRunning).toBe(false);
  });

  it('ends the exercise when the foreground service fails to start', async () => {
    jest
      .spyOn(watch.healthServices, 'startForegroundService')
      .mockRejectedValue(new Error('Rejected'));

    await expect(watch.recorder.start('tennis', toTime(0))).rejects.toThrow('Rejected');
    expect(watch.device.owner).toBe('none');
  });

  it('adopts its exercise and restores the foreground service after a relaunch', async () => {
    await watch.recorder.start('tennis', toTime(0));
    watch.relaunchApp(2);

    await watch.recorder.start('tennis', toTime(0));

    expect(watch.device).toMatchObject({ startedTypes: ['TENNIS'], isServiceRunning: true });
  });

  it('replaces the exercise of an earlier workout', async () => {
    await watch.recorder.start('tennis', toTime(0));

    await watch.recorder.start('squash', toTime(1));

    expect(watch.device.startedTypes).toEqual(['TENNIS', 'SQUASH']);
  });

  it('waits for a finish that is in progress', async () => {
    const workoutId = await watch.recorder.start('tennis', toTime(0));

    await Promise.all([
      watch.recorder.finish(createEndedWorkout(workoutId, 10)),
      watch.recorder.start('tennis', toTime(0)),
    ]);

    expect(watch.device).toMatchObject({ owner: 'thisApp', startedTypes: ['TENNIS', 'TENNIS'] });
  });
});

describe('pause and resume', () => {
  it('stays paused after a repeated pause', async () => {
    await watch.recorder.start('tennis', toTime(0));

    await watch.recorder.pause();
    await watch.recorder.pause();

    expect(watch.device.isPaused).toBe(true);
  });

  it('resumes a paused exercise', async () => {
    await watch.recorder.start('tennis', toTime(0));
    await watch.recorder.pause();

    await watch.recorder.resume();

    expect(watch.device.isPaused).toBe(false);
  });

  it.each(['pause', 'resume'] as const)("skips %s on another app's exercise", async (method) => {
    watch.device.owner = 'otherApp';

    await expect(watch.recorder[method]()).resolves.toBeUndefined();
  });
});

describe('the scheduled end', () => {
  it('is 30 minutes after the start', async () => {
    await watch.recorder.start('tennis', toTime(0));

    expect(watch.device.scheduledEndAt).toBe(toTime(30));
  });

  it('moves to 30 minutes after each event', async () => {
    await watch.recorder.start('tennis', toTime(0));

    await watch.reportEvent(12, TOTALS);

    expect(watch.device.scheduledEndAt).toBe(toTime(42));
  });

  it('is not postponed by a relaunch', async () => {
    await watch.recorder.start('tennis', toTime(0));
    await watch.reportEvent(12, TOTALS);
    watch.relaunchApp(15);

    await watch.recorder.start('tennis', toTime(0));
    await watch.recorder.reportActivity(toTime(12));

    expect(watch.device.scheduledEndAt).toBe(toTime(42));
  });

  it('is not set without a workout', async () => {
    await watch.reportEvent(1, TOTALS);

    expect(watch.device.scheduledEndAt).toBeNull();
  });
});

describe('finish and discard', () => {
  it('ends the exercise at launch, with no start before it', async () => {
    const workoutId = await watch.recorder.start('tennis', toTime(0));
    watch.relaunchApp(12);

    await watch.recorder.finish(createEndedWorkout(workoutId, 10));

    expect(watch.device.owner).toBe('none');
  });

  it("leaves a later workout's exercise running", async () => {
    const earlierWorkoutId = await watch.recorder.start('tennis', toTime(0));
    await watch.recorder.start('tennis', toTime(50));

    await watch.recorder.finish(createEndedWorkout(earlierWorkoutId, 10));

    expect(watch.device.owner).toBe('thisApp');
  });

  it('ends the exercise on discard', async () => {
    await watch.recorder.start('tennis', toTime(0));

    await watch.recorder.discard();

    expect(watch.device.owner).toBe('none');
  });

  it('keeps no metrics on disk after discard', async () => {
    await watch.recorder.start('tennis', toTime(0));
    await watch.reportEvent(10, TOTALS);

    await watch.recorder.discard();

    expect([...watch.storedValues.values()].join()).not.toContain('heartRateAvg');
  });

  it("deletes a workout's metrics from disk when the second workout after it starts", async () => {
    const workoutId = await watch.recorder.start('tennis', toTime(0));
    await watch.recorder.finish(createEndedWorkout(workoutId, 10));

    await watch.recorder.start('tennis', toTime(20));
    await watch.recorder.start('tennis', toTime(30));

    expect([...watch.storedValues.values()].join()).not.toContain(workoutId);
  });
});

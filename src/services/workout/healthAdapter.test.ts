import { createHealthRecorder, type HealthAdapter } from './healthAdapter';
import { NO_METRICS } from './workoutMetrics';
import type { EndedWorkout } from './workoutRecorder';

const WORKOUT: EndedWorkout = {
  workoutId: 'squash-0',
  sport: 'squash',
  interval: { start: 0, end: 50_000 },
  pauses: [],
  syncVersion: 1,
  previousMetrics: { heartRateAvg: null, calories: null },
};
const PAUSED_WORKOUT: EndedWorkout = { ...WORKOUT, pauses: [{ start: 30_000, end: 40_000 }] };
const REOPENED_WORKOUT: EndedWorkout = {
  ...WORKOUT,
  syncVersion: 2,
  previousMetrics: { heartRateAvg: 135, calories: 280 },
};

function createRecorder() {
  const store: jest.Mocked<HealthAdapter> = {
    destination: 'appleHealth',
    getPermission: jest.fn(),
    requestPermission: jest.fn(),
    openSettings: jest.fn(),
    readAverageHeartRate: jest.fn().mockResolvedValue(140),
    readActiveCalories: jest.fn().mockResolvedValue(300),
    saveWorkout: jest.fn(),
  };
  return { store, recorder: createHealthRecorder(store) };
}

describe('start', () => {
  it('returns the same workoutId after a relaunch', async () => {
    const workoutId = await createRecorder().recorder.start('squash', 1000);

    expect(await createRecorder().recorder.start('squash', 1000)).toBe(workoutId);
  });

  it('returns another workoutId for another start time', async () => {
    const { recorder } = createRecorder();

    expect(await recorder.start('squash', 1000)).not.toBe(await recorder.start('squash', 2000));
  });
});

describe('finish', () => {
  it('saves the workout with the metrics that it returns', async () => {
    const { store, recorder } = createRecorder();

    const metrics = await recorder.finish(WORKOUT);

    expect(metrics).toEqual({ heartRateAvg: 140, calories: 300 });
    expect(store.saveWorkout.mock.calls).toEqual([[WORKOUT, metrics]]);
  });

  it('reads only the intervals outside a pause', async () => {
    const { store, recorder } = createRecorder();

    await recorder.finish(PAUSED_WORKOUT);

    const expectedCalls = [[{ start: 0, end: 30_000 }], [{ start: 40_000, end: 50_000 }]];
    expect(store.readAverageHeartRate.mock.calls).toEqual(expectedCalls);
    expect(store.readActiveCalories.mock.calls).toEqual(expectedCalls);
  });

  it('weights heart rate by duration and adds calories across a pause', async () => {
    const { store, recorder } = createRecorder();
    store.readAverageHeartRate.mockResolvedValueOnce(120).mockResolvedValueOnce(160);
    store.readActiveCalories.mockResolvedValueOnce(90).mockResolvedValueOnce(40);

    expect(await recorder.finish(PAUSED_WORKOUT)).toEqual({ heartRateAvg: 130, calories: 130 });
  });

  it('saves the workout when both reads fail', async () => {
    const { store, recorder } = createRecorder();
    store.readAverageHeartRate.mockRejectedValue(new Error('Read refused'));
    store.readActiveCalories.mockRejectedValue(new Error('Read refused'));

    await recorder.finish(WORKOUT);

    expect(store.saveWorkout).toHaveBeenCalledWith(WORKOUT, NO_METRICS);
  });

  it('keeps the calories when only the heart rate read fails', async () => {
    const { store, recorder } = createRecorder();
    store.readAverageHeartRate.mockRejectedValue(new Error('Read refused'));

    expect(await recorder.finish(WORKOUT)).toEqual({ heartRateAvg: null, calories: 300 });
  });

  it('returns no partial total when the read of one interval fails', async () => {
    const { store, recorder } = createRecorder();
    store.readActiveCalories.mockRejectedValueOnce(new Error('Store locked'));

    expect((await recorder.finish(PAUSED_WORKOUT)).calories).toBeNull();
  });

  it('does not add the calories of an earlier save', async () => {
    const { recorder } = createRecorder();

    expect((await recorder.finish(REOPENED_WORKOUT)).calories).toBe(300);
  });

  it('keeps the metrics of an earlier save when they can no longer be read', async () => {
    const { store, recorder } = createRecorder();
    store.readAverageHeartRate.mockResolvedValue(null);
    store.readActiveCalories.mockRejectedValue(new Error('Read refused'));

    expect(await recorder.finish(REOPENED_WORKOUT)).toEqual({ heartRateAvg: 135, calories: 280 });
  });

  it('rejects when the save fails', async () => {
    const { store, recorder } = createRecorder();
    store.saveWorkout.mockRejectedValue(new Error('Write refused'));

    await expect(recorder.finish(WORKOUT)).rejects.toThrow('Write refused');
  });
});

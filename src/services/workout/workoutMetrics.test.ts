import {
  type Measurement,
  NO_METRICS,
  combineMeasurements,
  getActiveDurationMs,
  getActiveIntervals,
} from './workoutMetrics';
import type { TimeInterval } from './workoutRecorder';

function createInterval(start: number, end: number): TimeInterval {
  return { start, end };
}

function createMeasurement(
  durationMs: number,
  heartRateAvg: number | null,
  calories: number | null,
): Measurement {
  return { durationMs, metrics: { heartRateAvg, calories } };
}

const INTERVAL = createInterval(100, 200);
const TWO_PAUSES = [createInterval(110, 120), createInterval(150, 180)];

describe('getActiveIntervals', () => {
  it.each([
    ['no pause', [], [INTERVAL]],
    [
      'two pauses',
      TWO_PAUSES,
      [createInterval(100, 110), createInterval(120, 150), createInterval(180, 200)],
    ],
    [
      'adjacent pauses',
      [createInterval(110, 120), createInterval(120, 130)],
      [createInterval(100, 110), createInterval(130, 200)],
    ],
    ['a pause at the start', [createInterval(100, 130)], [createInterval(130, 200)]],
    ['a pause at the end', [createInterval(170, 200)], [createInterval(100, 170)]],
    ['a pause across the start', [createInterval(50, 130)], [createInterval(130, 200)]],
    ['a pause across the end', [createInterval(170, 250)], [createInterval(100, 170)]],
    ['pauses before and after it', [createInterval(10, 20), createInterval(210, 220)], [INTERVAL]],
    ['a pause that covers it', [createInterval(50, 250)], []],
  ])('returns the active parts of an interval with %s', (_name, pauses, expected) => {
    expect(getActiveIntervals(INTERVAL, pauses)).toEqual(expected);
  });

  it.each([
    ['empty', createInterval(100, 100)],
    ['reversed', createInterval(200, 100)],
  ])('returns nothing for an interval that is %s', (_name, interval) => {
    expect(getActiveIntervals(interval, [])).toEqual([]);
  });
});

describe('getActiveDurationMs', () => {
  it.each([
    ['no pause', 100, []],
    ['two pauses', 60, TWO_PAUSES],
    ['a pause that lies partly outside', 70, [createInterval(50, 130)]],
    ['a pause that covers it', 0, [INTERVAL]],
  ])('gives an interval with %s a duration of %i', (_name, expected, pauses) => {
    expect(getActiveDurationMs(INTERVAL, pauses)).toBe(expected);
  });
});

describe('combineMeasurements', () => {
  it('weights heart rate by duration', () => {
    const measurements = [createMeasurement(3000, 100, null), createMeasurement(1000, 180, null)];

    expect(combineMeasurements(measurements).heartRateAvg).toBe(120);
  });

  it('rounds heart rate to the nearest integer', () => {
    const measurements = [createMeasurement(1000, 120, null), createMeasurement(2000, 121, null)];

    expect(combineMeasurements(measurements).heartRateAvg).toBe(121);
  });

  it('adds calories without rounding', () => {
    const measurements = [createMeasurement(1000, null, 10.5), createMeasurement(9000, null, 20)];

    expect(combineMeasurements(measurements).calories).toBe(30.5);
  });

  it('leaves a value that was not measured out of the result', () => {
    const measurements = [createMeasurement(1000, 140, null), createMeasurement(9000, null, 80)];

    expect(combineMeasurements(measurements)).toEqual({ heartRateAvg: 140, calories: 80 });
  });

  it('gives no heart rate for a total duration of 0', () => {
    expect(combineMeasurements([createMeasurement(0, 140, null)]).heartRateAvg).toBeNull();
  });

  it.each([
    ['no measurements', []],
    ['measurements without values', [{ durationMs: 1000, metrics: NO_METRICS }]],
  ])('returns null, not 0, for %s', (_name, measurements) => {
    expect(combineMeasurements(measurements)).toEqual({ heartRateAvg: null, calories: null });
  });
});

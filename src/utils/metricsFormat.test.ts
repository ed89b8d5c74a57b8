import { formatMetrics } from './metricsFormat';

describe('formatMetrics', () => {
  it.each([
    [142, 363.6, '142 bpm · 364 cal'],
    [142, null, '142 bpm'],
    [null, 80, '80 cal'],
    [null, null, ''],
  ])('formats heartRateAvg %s and calories %s as "%s"', (heartRateAvg, calories, expected) => {
    expect(formatMetrics({ heartRateAvg, calories })).toBe(expected);
  });
});

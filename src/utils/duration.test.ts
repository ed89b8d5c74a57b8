import { createMatch } from '../../test/app/createMatch';
import { formatDuration, getPlayingMinutes } from './duration';

const MINUTE_MS = 60_000;

describe('getPlayingMinutes', () => {
  // Times are minutes from the start of the match.
  it.each([
    { name: 'counts from the start without an event', times: [], until: 4, expected: 4 },
    { name: 'counts the time after the last event', times: [1, 20], until: 25, expected: 25 },
    { name: 'rounds down', times: [1], until: 1.99, expected: 1 },
    { name: 'counts a gap of exactly 30 minutes', times: [5, 35], until: 36, expected: 36 },
    { name: 'leaves out a longer gap', times: [5, 35.1, 40.1], until: 40.1, expected: 10 },
    { name: 'leaves out a long wait for the first event', times: [90], until: 92, expected: 2 },
    { name: 'leaves out a night before the end', times: [7], until: 1440, expected: 7 },
    { name: 'continues after the clock is set back', times: [10, -50], until: -45, expected: 15 },
    { name: 'is 0 for an end before the start', times: [], until: -5, expected: 0 },
  ])('$name', ({ times, until, expected }) => {
    const events = times.map(
      (time) => ({ kind: 'point', side: 'me', at: time * MINUTE_MS }) as const,
    );

    expect(getPlayingMinutes(createMatch({}, events), until * MINUTE_MS)).toBe(expected);
  });
});

describe('formatDuration', () => {
  it.each([
    [0, '<1 min'],
    [59, '59 min'],
    [60, '1 h 0 min'],
    [135, '2 h 15 min'],
  ])('formats %i minutes as "%s"', (minutes, expected) => {
    expect(formatDuration(minutes)).toBe(expected);
  });
});

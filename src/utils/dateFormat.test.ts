import { type DateContext, formatMatchDate, formatPeriod } from './dateFormat';

/** A date-time string without an offset is local time. */
const toTime = (dateTime: string) => new Date(dateTime).getTime();

/** A Thursday. */
const CONTEXT: DateContext = {
  now: toTime('2027-02-11T09:00'),
  locale: 'en-GB',
  hourCycle: 'h23',
  weekStartsOn: 1,
};

describe('formatMatchDate', () => {
  it.each([
    ['2027-02-11T00:05', /^Today, 0?0:05$/],
    ['2027-02-10T23:59', /^Yesterday, 23:59$/],
    ['2027-02-08T19:15', /^Mon, 19:15$/],
    ['2027-02-07T19:15', /^7 Feb$/],
    ['2026-12-28T19:15', /^28 Dec 2026$/],
  ])('formats %s as %s', (dateTime, expected) => {
    expect(formatMatchDate(toTime(dateTime), CONTEXT)).toMatch(expected);
  });

  it('shows the date of a match that is in the future after a change of the clock', () => {
    expect(formatMatchDate(toTime('2027-02-13T10:00'), CONTEXT)).toBe('13 Feb');
  });

  it.each([
    { locale: 'en-GB', hourCycle: 'h12', expected: /^Today, 6:05\spm$/ },
    { locale: 'en-US', hourCycle: 'h23', expected: /^Today, 18:05$/ },
    { locale: 'en-US', hourCycle: undefined, expected: /^Today, 6:05\sPM$/ },
    { locale: 'de-DE', hourCycle: undefined, expected: /^Today, 18:05$/ },
  ] as const)('follows hourCycle $hourCycle in $locale', ({ expected, ...conventions }) => {
    const context = { ...CONTEXT, ...conventions };

    expect(formatMatchDate(toTime('2027-02-11T18:05'), context)).toMatch(expected);
  });

  it('orders day and month as the locale does', () => {
    const context = { ...CONTEXT, locale: 'en-US' };

    expect(formatMatchDate(toTime('2026-12-28T10:00'), context)).toBe('Dec 28, 2026');
  });
});

describe('formatPeriod', () => {
  it.each([
    { weekStartsOn: 0, expected: 'This week' },
    { weekStartsOn: 1, expected: 'February 2027' },
  ] as const)('puts last Sunday in "$expected" with weekStartsOn $weekStartsOn', (row) => {
    const context = { ...CONTEXT, weekStartsOn: row.weekStartsOn };

    expect(formatPeriod(toTime('2027-02-07T10:00'), context)).toBe(row.expected);
  });
});

import { createMatch } from '../../test/app/createMatch';
import { buildRalliesToGames } from '../../test/rallies';
import type { HistoryEntry } from '../services/match/history';
import type { DateContext } from './dateFormat';
import { describeEntry, groupByPeriod } from './historyFormat';

const CONTEXT: DateContext = {
  now: new Date('2027-02-11T20:00').getTime(),
  locale: 'en-GB',
  hourCycle: 'h23',
  weekStartsOn: 1,
};

function createEntry(date: string): HistoryEntry {
  return { id: date, startedAt: new Date(`${date}T10:30`).getTime(), match: null };
}

function listSections(dates: string[]) {
  const sections = groupByPeriod(dates.map(createEntry), CONTEXT);
  return sections.map(({ title, data }) => [title, ...data.map(({ id }) => id)]);
}

describe('groupByPeriod', () => {
  it('groups this week, and then each month', () => {
    expect(listSections(['2027-02-11', '2027-02-08', '2027-02-02', '2026-02-20'])).toEqual([
      ['This week', '2027-02-11', '2027-02-08'],
      ['February 2027', '2027-02-02'],
      ['February 2026', '2026-02-20'],
    ]);
  });

  it('keeps the order of the entries when the clock was set back between them', () => {
    expect(listSections(['2027-02-11', '2027-01-05', '2027-02-10'])).toEqual([
      ['This week', '2027-02-11'],
      ['January 2027', '2027-01-05'],
      ['This week', '2027-02-10'],
    ]);
  });
});

describe('describeEntry', () => {
  it('names the sport, date, result and score', () => {
    const rallies = [...buildRalliesToGames(2, 6), ...buildRalliesToGames(4, 6)];
    const entry = { ...createEntry('2027-02-10'), match: createMatch({}, rallies) };

    expect(describeEntry(entry, CONTEXT)).toBe('Tennis, Yesterday, 10:30. Lost 2-6, 4-6');
  });

  it('gives only the date of an unreadable match', () => {
    expect(describeEntry(createEntry('2027-02-11'), CONTEXT)).toBe(
      'Unreadable match, Today, 10:30',
    );
  });
});

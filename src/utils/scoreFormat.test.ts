import { createMatch } from '../../test/app/createMatch';
import {
  RALLIES_TO_SIX_ALL,
  buildRalliesToGames,
  buildRalliesToPoints,
  parseRallies,
} from '../../test/rallies';
import {
  formatBestOf,
  formatColumns,
  formatPoints,
  formatScore,
  getCompletedColumns,
  getLiveColumns,
} from './scoreFormat';

const ONE_SET_ALL = [...buildRalliesToGames(6, 4), ...buildRalliesToGames(3, 6)];

describe('formatPoints', () => {
  it.each([
    { ruleVersion: 'tennis', me: 1, opp: 0, expected: { me: '15', opp: '0' } },
    { ruleVersion: 'tennis', me: 2, opp: 3, expected: { me: '30', opp: '40' } },
    { ruleVersion: 'tennis', me: 7, opp: 7, expected: { me: '40', opp: '40' } },
    { ruleVersion: 'tennis', me: 4, opp: 5, expected: { me: '40', opp: 'AD' } },
    { ruleVersion: 'padel-star-point', me: 5, opp: 5, expected: { me: '40', opp: '40' } },
    { ruleVersion: 'squash', me: 1, opp: 3, expected: { me: '1', opp: '3' } },
  ] as const)(
    'shows $me-$opp in $ruleVersion as $expected',
    ({ ruleVersion, me, opp, expected }) => {
      expect(formatPoints(createMatch({ ruleVersion }, buildRalliesToPoints(me, opp)))).toEqual(
        expected,
      );
    },
  );

  it('shows plain counts in a tiebreak', () => {
    const match = createMatch({}, [...RALLIES_TO_SIX_ALL, ...buildRalliesToPoints(3, 1)]);

    expect(formatPoints(match)).toEqual({ me: '3', opp: '1' });
  });
});

describe('formatScore', () => {
  it.each([
    ['a match without a rally', [], '0-0'],
    ['the first game', parseRallies('mmo'), '0-0 (30-15)'],
    ['a match between games', buildRalliesToGames(3, 2), '3-2'],
    ['a match between sets', ONE_SET_ALL, '6-4, 3-6'],
    ['a won match', [...ONE_SET_ALL, ...buildRalliesToGames(7, 5)], '6-4, 3-6, 7-5'],
  ])('formats %s in tennis', (_name, rallies, expected) => {
    expect(formatScore(createMatch({}, rallies))).toBe(expected);
  });

  it.each([
    [4, 2, '6-4, 3-6, [4-2]'],
    [10, 7, '6-4, 3-6, [10-7]'],
  ])('puts a match tiebreak at %i-%i in brackets', (me, opp, expected) => {
    const rallies = [...ONE_SET_ALL, ...buildRalliesToPoints(me, opp)];

    expect(formatScore(createMatch({ ruleVersion: 'beach-tennis' }, rallies))).toBe(expected);
  });

  it('lists the points of each game in a sport without sets', () => {
    const rallies = [...buildRalliesToPoints(11, 9), ...buildRalliesToPoints(0, 2)];

    expect(formatScore(createMatch({ ruleVersion: 'squash' }, rallies))).toBe('11-9, 0-2');
  });
});

describe('score columns', () => {
  it('keeps the points and the winner of a set that a tiebreak decided', () => {
    const match = createMatch({}, [...RALLIES_TO_SIX_ALL, ...buildRalliesToPoints(5, 7)]);

    expect(getCompletedColumns(match)).toMatchObject([
      { values: { me: '6', opp: '7' }, tiebreak: { me: 5, opp: 7 }, winner: 'opp' },
    ]);
  });

  it('includes the current set and game of an unfinished match at 0-0', () => {
    const match = createMatch({}, buildRalliesToGames(6, 4));

    expect(formatColumns(getLiveColumns(match))).toBe('6-4, 0-0 (0-0)');
  });
});

describe('formatBestOf', () => {
  it.each([
    ['beach-tennis', 1, 'Single set'],
    ['tennis', 5, 'Best of 5 sets'],
    ['squash', 1, 'Single game'],
    ['squash', 3, 'Best of 3'],
  ] as const)('formats %s with bestOf %i as "%s"', (ruleVersion, bestOf, expected) => {
    expect(formatBestOf(ruleVersion, bestOf)).toBe(expected);
  });
});

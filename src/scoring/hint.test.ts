import {
  RALLIES_TO_SIX_ALL,
  type Rally,
  buildRalliesToGames,
  buildRalliesToPoints,
  repeatRally,
  replayRallies,
} from '../../test/rallies';

const FIRST_SET_WON = buildRalliesToGames(6, 0);
const SET_SITUATIONS = {
  'game 1': [],
  'a game for the set': buildRalliesToGames(5, 0),
  'a game at 5-5': buildRalliesToGames(5, 5),
  'a game for the match': [...FIRST_SET_WON, ...buildRalliesToGames(5, 0)],
  'a tiebreak': RALLIES_TO_SIX_ALL,
  'a tiebreak with me a set up': [...FIRST_SET_WON, ...RALLIES_TO_SIX_ALL],
  'a match tiebreak': [...FIRST_SET_WON, ...buildRalliesToGames(0, 6)],
} satisfies Record<string, readonly Rally[]>;

describe('the hint in a set sport', () => {
  it.each([
    ['tennis', 'game 1', 0, 0, null],
    ['tennis', 'game 1', 2, 2, null],
    ['tennis', 'game 1', 3, 0, 'gamePoint'],
    ['tennis', 'game 1', 2, 3, 'gamePoint'],
    ['tennis', 'game 1', 3, 3, 'deuce'],
    ['tennis', 'game 1', 3, 4, 'advantage'],
    ['tennis', 'game 1', 5, 5, 'deuce'],
    ['tennis', 'a game at 5-5', 3, 0, 'gamePoint'],
    ['tennis', 'a game for the set', 3, 0, 'setPoint'],
    ['tennis', 'a game for the set', 0, 3, 'gamePoint'],
    ['tennis', 'a game for the set', 3, 3, 'deuce'],
    ['tennis', 'a game for the set', 4, 3, 'setPoint'],
    ['tennis', 'a game for the set', 3, 4, 'advantage'],
    ['tennis', 'a game for the match', 3, 0, 'matchPoint'],
    ['tennis', 'a game for the match', 4, 3, 'matchPoint'],
    ['tennis', 'a tiebreak', 0, 0, 'tiebreak'],
    ['tennis', 'a tiebreak', 3, 0, 'tiebreak'],
    ['tennis', 'a tiebreak', 3, 3, 'tiebreak'],
    ['tennis', 'a tiebreak', 6, 0, 'setPoint'],
    ['tennis', 'a tiebreak', 6, 6, 'tiebreak'],
    ['tennis', 'a tiebreak', 6, 7, 'setPoint'],
    ['tennis', 'a tiebreak with me a set up', 6, 5, 'matchPoint'],
    ['tennis', 'a tiebreak with me a set up', 5, 6, 'setPoint'],
    ['padel-star-point', 'game 1', 4, 4, 'deuce'],
    ['padel-star-point', 'game 1', 5, 4, 'advantage'],
    ['padel-star-point', 'game 1', 5, 5, 'starPoint'],
    ['padel-star-point', 'a game for the set', 5, 5, 'starPoint'],
    ['padel-star-point', 'a game for the match', 5, 5, 'starPoint'],
    ['padel-star-point', 'a tiebreak', 5, 5, 'tiebreak'],
    ['beach-tennis', 'game 1', 3, 2, 'gamePoint'],
    ['beach-tennis', 'game 1', 3, 3, 'decidingPoint'],
    ['beach-tennis', 'a game for the match', 3, 3, 'decidingPoint'],
    ['beach-tennis', 'a tiebreak', 3, 3, 'tiebreak'],
    ['beach-tennis', 'a match tiebreak', 0, 0, 'matchTiebreak'],
    ['beach-tennis', 'a match tiebreak', 3, 3, 'matchTiebreak'],
    ['beach-tennis', 'a match tiebreak', 6, 0, 'matchTiebreak'],
    ['beach-tennis', 'a match tiebreak', 8, 9, 'matchPoint'],
    ['beach-tennis', 'a match tiebreak', 9, 9, 'matchTiebreak'],
  ] as const)('%s, %s, at %i-%i is %s', (ruleVersion, situation, me, opp, hint) => {
    const rallies = [...SET_SITUATIONS[situation], ...buildRalliesToPoints(me, opp)];

    expect(replayRallies({ ruleVersion }, rallies).hint).toBe(hint);
  });
});

describe('the hint in a rally-scored sport', () => {
  it.each([
    ['badminton-21', 3, 19, 19, null],
    ['badminton-21', 3, 5, 20, 'gamePoint'],
    ['badminton-21', 3, 20, 20, 'winByTwo'],
    ['badminton-21', 3, 21, 20, 'gamePoint'],
    ['badminton-21', 3, 28, 28, 'winByTwo'],
    ['badminton-21', 3, 29, 29, 'gamePoint'],
    ['badminton-21', 1, 29, 29, 'matchPoint'],
    ['badminton-3x15', 3, 13, 13, null],
    ['badminton-3x15', 3, 14, 14, 'winByTwo'],
    ['badminton-3x15', 3, 20, 20, 'gamePoint'],
    ['squash', 5, 9, 9, null],
    ['squash', 5, 10, 9, 'gamePoint'],
    ['squash', 5, 10, 10, 'winByTwo'],
    ['squash', 1, 10, 9, 'matchPoint'],
    ['table-tennis', 5, 15, 15, 'winByTwo'],
    ['table-tennis', 5, 15, 16, 'gamePoint'],
  ] as const)('%s, best of %i, at %i-%i is %s', (ruleVersion, bestOf, me, opp, hint) => {
    expect(replayRallies({ ruleVersion, bestOf }, buildRalliesToPoints(me, opp)).hint).toBe(hint);
  });

  it.each([
    ['me', 'matchPoint'],
    ['opp', 'gamePoint'],
  ] as const)('with me a game up and %s at 10 is %s', (side, hint) => {
    const rallies = [...repeatRally('me', 11), ...repeatRally(side, 10)];

    expect(replayRallies({ ruleVersion: 'squash' }, rallies).hint).toBe(hint);
  });
});

describe('the hint in a side-out sport', () => {
  // I score first, and the opponent then wins a side out before scoring.
  it.each([
    ['pickleball-side-out', 3, 10, 3, null],
    ['pickleball-side-out', 1, 10, 3, null],
    ['pickleball-side-out', 3, 3, 10, 'gamePoint'],
    ['pickleball-side-out', 1, 3, 10, 'matchPoint'],
    ['pickleball-side-out', 3, 10, 10, 'winByTwo'],
    ['pickleball-side-out', 3, 10, 11, 'gamePoint'],
    ['racquetball-side-out', 3, 14, 3, null],
    ['racquetball-side-out', 3, 3, 14, 'gamePoint'],
    ['racquetball-side-out', 3, 14, 14, 'gamePoint'],
    ['racquetball-side-out', 1, 14, 14, 'matchPoint'],
  ] as const)(
    '%s, best of %i, at %i-%i with the opponent serving is %s',
    (ruleVersion, bestOf, me, opp, hint) => {
      const rallies = [...repeatRally('me', me), ...repeatRally('opp', opp + 1)];

      const score = replayRallies({ ruleVersion, bestOf }, rallies);

      expect(score).toMatchObject({ points: { me, opp }, server: 'opp', hint });
    },
  );

  it.each([
    [0, 'tiebreak'],
    [9, 'tiebreak'],
    [10, 'matchPoint'],
  ])('racquetball game 3 with the server at %i is %s', (pointCount, hint) => {
    const oneGameAll = [...repeatRally('me', 15), ...repeatRally('opp', 15)];
    const rallies = [...oneGameAll, ...repeatRally('me', pointCount)];

    expect(replayRallies({ ruleVersion: 'racquetball-side-out' }, rallies).hint).toBe(hint);
  });
});

import {
  RALLIES_TO_SIX_ALL,
  buildRalliesToGames,
  buildRalliesToPoints,
  parseRallies,
  repeatRally,
} from '../../test/rallies';
import {
  type MatchStatistics,
  type RuleVersion,
  type ScoringEvent,
  computeStatistics,
  createInitialState,
} from '.';

const NO_BREAK_POINTS = { breakPoints: 0, breakPointsWon: 0 };

function computeFor(ruleVersion: RuleVersion, events: readonly ScoringEvent[]): MatchStatistics {
  return computeStatistics(
    createInitialState({ ruleVersion, bestOf: 3, firstServer: 'me' }),
    events,
  );
}

describe('a set sport', () => {
  // I hold from 0-40, saving three break points, and then break with my second break point.
  const TWO_GAMES = parseRallies('ooommmmm mmmom');

  it('counts the rallies, serves, streaks and break points of each side', () => {
    expect(computeFor('tennis', TWO_GAMES).sides).toEqual({
      me: {
        ralliesWon: 9,
        ralliesServed: 8,
        ralliesWonOnServe: 5,
        longestStreak: 8,
        breakPoints: 2,
        breakPointsWon: 1,
      },
      opp: {
        ralliesWon: 4,
        ralliesServed: 5,
        ralliesWonOnServe: 1,
        longestStreak: 3,
        breakPoints: 3,
        breakPointsWon: 0,
      },
    });
  });

  it('gives my lead in rallies after each rally', () => {
    const { momentum } = computeFor('tennis', TWO_GAMES);

    expect(momentum).toEqual([-1, -2, -3, -2, -1, 0, 1, 2, 3, 4, 5, 4, 5]);
  });

  it.each([
    ["the receiver's advantage", 'tennis', 'mmmooo oo'],
    ['the deciding point', 'beach-tennis', 'mmmooo o'],
    ['the Star Point', 'padel-star-point', 'mmmooo mo mo o'],
  ] as const)('counts %s as a break point', (_name, ruleVersion, rallyCodes) => {
    const { sides } = computeFor(ruleVersion, parseRallies(rallyCodes));

    expect(sides.opp).toMatchObject({ breakPoints: 1, breakPointsWon: 1 });
  });

  it('counts a break point that wins the set', () => {
    expect(computeFor('tennis', buildRalliesToGames(6, 0)).sides.me.breakPointsWon).toBe(3);
  });

  it('counts no break point in a tiebreak', () => {
    // Every game is held to love, and the opponent serves at 6-0.
    const { sides } = computeFor('tennis', [...RALLIES_TO_SIX_ALL, ...repeatRally('me', 7)]);

    expect(sides).toMatchObject({ me: NO_BREAK_POINTS, opp: NO_BREAK_POINTS });
  });

  it('counts no break point in a match tiebreak', () => {
    const oneSetAll = [...buildRalliesToGames(6, 0), ...buildRalliesToGames(0, 6)];

    // The opponent serves at 9-0.
    const { sides } = computeFor('beach-tennis', [...oneSetAll, ...repeatRally('me', 10)]);

    expect(sides.me).toMatchObject({ breakPoints: 3, breakPointsWon: 3 });
  });

  it('divides the momentum by set, not by game', () => {
    expect(computeFor('tennis', repeatRally('me', 30)).setStartIndexes).toEqual([0, 24]);
  });
});

describe('a rally-scored sport', () => {
  it('counts the rallies, serves and streaks of each side', () => {
    // The servers are me, me, me, opp, opp, opp, me.
    expect(computeFor('badminton-21', parseRallies('mmooomo')).sides).toEqual({
      me: {
        ralliesWon: 3,
        ralliesServed: 4,
        ralliesWonOnServe: 2,
        longestStreak: 2,
        ...NO_BREAK_POINTS,
      },
      opp: {
        ralliesWon: 4,
        ralliesServed: 3,
        ralliesWonOnServe: 2,
        longestStreak: 3,
        ...NO_BREAK_POINTS,
      },
    });
  });

  it('counts no break point when the receiver wins a game', () => {
    const rallies = [...repeatRally('opp', 10), ...parseRallies('mo')];

    expect(computeFor('squash', rallies).sides.opp).toMatchObject(NO_BREAK_POINTS);
  });

  it('divides the momentum by game', () => {
    const rallies = [...buildRalliesToPoints(11, 2), ...repeatRally('opp', 12)];

    expect(computeFor('squash', rallies).setStartIndexes).toEqual([0, 13, 24]);
  });

  it('starts no division for a game without a rally', () => {
    expect(computeFor('squash', repeatRally('me', 11)).setStartIndexes).toEqual([0]);
  });

  it('does not count a serve choice as a rally or as the end of a streak', () => {
    const choice = { kind: 'serveSideChoice', serveSide: 'left' } as const;

    const statistics = computeFor('squash', [...parseRallies('o'), choice, ...parseRallies('o')]);

    expect(statistics).toEqual(computeFor('squash', parseRallies('oo')));
  });

  it('ignores rallies after the win', () => {
    const statistics = computeFor('squash', repeatRally('me', 25));

    expect(statistics).toEqual(computeFor('squash', repeatRally('me', 22)));
  });
});

describe('a side-out sport', () => {
  it('counts rallies that score no point', () => {
    // The servers are me, me, opp, opp, opp, opp, me. The score ends at 2-2.
    expect(computeFor('pickleball-side-out', parseRallies('momoomm')).sides).toEqual({
      me: {
        ralliesWon: 4,
        ralliesServed: 3,
        ralliesWonOnServe: 2,
        longestStreak: 2,
        ...NO_BREAK_POINTS,
      },
      opp: {
        ralliesWon: 3,
        ralliesServed: 4,
        ralliesWonOnServe: 2,
        longestStreak: 2,
        ...NO_BREAK_POINTS,
      },
    });
  });

  it('moves the momentum on a side out', () => {
    expect(computeFor('racquetball-side-out', parseRallies('omo')).momentum).toEqual([-1, 0, -1]);
  });

  it('credits the serve to the chosen server of racquetball game 3', () => {
    const oneGameAll = [...repeatRally('me', 15), ...repeatRally('opp', 15)];
    const choice = { kind: 'serverChoice', side: 'opp' } as const;

    const { sides } = computeFor('racquetball-side-out', [
      ...oneGameAll,
      choice,
      ...parseRallies('m'),
    ]);

    expect(sides).toMatchObject({ me: { ralliesServed: 15 }, opp: { ralliesServed: 16 } });
  });
});

it('has no momentum and no rally without events', () => {
  expect(computeFor('tennis', [])).toMatchObject({
    sides: { me: { ralliesWon: 0, longestStreak: 0 }, opp: { ralliesWon: 0, longestStreak: 0 } },
    momentum: [],
    setStartIndexes: [],
  });
});

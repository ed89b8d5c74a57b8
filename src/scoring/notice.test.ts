import {
  RALLIES_TO_SIX_ALL,
  type Rally,
  buildRalliesToGames,
  buildRalliesToPoints,
  parseRallies,
  repeatRally,
  replayEachEvent,
  replayRallies,
} from '../../test/rallies';
import type { MatchConfig, Notice } from '.';

/** Maps the 1-based number of each of `rallies` that causes a notice to that notice. */
function collectNotices(
  config: Partial<MatchConfig>,
  rallies: readonly Rally[],
  earlierRallies: readonly Rally[] = [],
): Record<string, Notice> {
  const scores = replayEachEvent(config, [...earlierRallies, ...rallies]).slice(-rallies.length);
  return Object.fromEntries(
    scores.flatMap(({ notice }, index) => (notice ? [[index + 1, notice]] : [])),
  );
}

describe.each(['tennis', 'padel-star-point', 'beach-tennis'] as const)('%s', (ruleVersion) => {
  it('switches ends after each odd game, until the next rally', () => {
    const notices = collectNotices({ ruleVersion }, buildRalliesToGames(3, 3));

    expect(notices).toEqual({ 4: 'switchEnds', 12: 'switchEnds', 20: 'switchEnds' });
  });

  it.each([
    [6, 1, 'switchEnds'],
    [6, 3, 'switchEnds'],
    [6, 4, null],
    [7, 5, null],
    [6, 6, null],
  ])('gives games of %i-%i the notice %s', (me, opp, notice) => {
    expect(replayRallies({ ruleVersion }, buildRalliesToGames(me, opp)).notice).toBe(notice);
  });

  it('switches ends after a set of 7-6', () => {
    const rallies = [...RALLIES_TO_SIX_ALL, ...buildRalliesToPoints(7, 1)];

    expect(replayRallies({ ruleVersion }, rallies).notice).toBe('switchEnds');
  });

  it.each([3, 4])('counts games anew after a set of 6-%i', (opp) => {
    const firstSet = buildRalliesToGames(6, opp);

    const notices = collectNotices({ ruleVersion }, buildRalliesToGames(1, 1), firstSet);

    expect(notices).toEqual({ 4: 'switchEnds' });
  });
});

describe('a tiebreak', () => {
  it.each(['tennis', 'padel-star-point'] as const)(
    'switches ends every 6 points in %s',
    (ruleVersion) => {
      const notices = collectNotices(
        { ruleVersion },
        buildRalliesToPoints(7, 7),
        RALLIES_TO_SIX_ALL,
      );

      expect(notices).toEqual({ 6: 'switchEnds', 12: 'switchEnds' });
    },
  );

  it.each([
    ['for a set', RALLIES_TO_SIX_ALL],
    ['for the match', [...buildRalliesToGames(6, 0), ...buildRalliesToGames(0, 6)]],
  ])('%s in beach tennis switches ends after point 1, then every 4', (_name, earlierRallies) => {
    const rallies = buildRalliesToPoints(6, 6);

    const notices = collectNotices({ ruleVersion: 'beach-tennis' }, rallies, earlierRallies);

    expect(notices).toEqual({ 1: 'switchEnds', 5: 'switchEnds', 9: 'switchEnds' });
  });

  it.each([
    [6, 0, 'setPoint'],
    [3, 3, 'tiebreak'],
  ])('at %i-%i has switchEnds together with the hint %s', (me, opp, hint) => {
    const score = replayRallies({}, [...RALLIES_TO_SIX_ALL, ...buildRalliesToPoints(me, opp)]);

    expect(score).toMatchObject({ hint, notice: 'switchEnds' });
  });
});

describe.each([
  { ruleVersion: 'badminton-21', target: 21, midGame: 11, midGameNotice: 'midGameInterval' },
  { ruleVersion: 'badminton-3x15', target: 15, midGame: 8, midGameNotice: 'midGameInterval' },
  { ruleVersion: 'table-tennis', target: 11, midGame: 5, midGameNotice: undefined },
  { ruleVersion: 'pickleball-side-out', target: 11, midGame: 6, midGameNotice: undefined },
] as const)('$ruleVersion', ({ ruleVersion, target, midGame, midGameNotice }) => {
  const wholeGame = repeatRally('me', target);
  const oneGameAll = [...wholeGame, ...repeatRally('opp', target)];

  it('switches ends only at the end of game 1', () => {
    const notices = collectNotices({ ruleVersion }, wholeGame);

    expect(notices).toEqual({ [midGame]: midGameNotice, [target]: 'switchEnds' });
  });

  it(`switches ends at ${midGame} in the last possible game`, () => {
    const notices = collectNotices({ ruleVersion }, wholeGame, oneGameAll);

    expect(notices).toEqual({ [midGame]: 'switchEnds' });
  });

  it(`switches ends at ${midGame} in a single game`, () => {
    const notices = collectNotices({ ruleVersion, bestOf: 1 }, wholeGame);

    expect(notices).toEqual({ [midGame]: 'switchEnds' });
  });

  it(`does not switch ends again while the leader stays at ${midGame} and is passed`, () => {
    const rallies = repeatRally('opp', midGame + 2);

    const notices = collectNotices({ ruleVersion, bestOf: 1 }, rallies, repeatRally('me', midGame));

    expect(Object.values(notices)).not.toContain('switchEnds');
  });
});

it('announces the badminton interval once a game', () => {
  const notices = collectNotices({ ruleVersion: 'badminton-21' }, buildRalliesToPoints(13, 13));

  expect(notices).toEqual({ 21: 'midGameInterval' });
});

it('does not switch ends during game 3 of a best of 5 in table tennis', () => {
  const oneGameAll = [...repeatRally('me', 11), ...repeatRally('opp', 11)];
  const config = { ruleVersion: 'table-tennis', bestOf: 5 } as const;

  expect(collectNotices(config, repeatRally('me', 10), oneGameAll)).toEqual({});
});

it.each([
  ['squash', 11],
  ['racquetball-side-out', 15],
] as const)('never switches ends in %s', (ruleVersion, target) => {
  const rallies = (['me', 'opp', 'me'] as const).flatMap((side) => repeatRally(side, target));

  expect(collectNotices({ ruleVersion }, rallies)).toEqual({});
});

it('announces each second server and side out in pickleball', () => {
  const notices = collectNotices({ ruleVersion: 'pickleball-side-out' }, parseRallies('momomm'));

  expect(notices).toEqual({ 2: 'sideOut', 3: 'secondServer', 5: 'sideOut' });
});

it('announces each side out in racquetball', () => {
  const notices = collectNotices({ ruleVersion: 'racquetball-side-out' }, parseRallies('momm'));

  expect(notices).toEqual({ 2: 'sideOut', 3: 'sideOut' });
});

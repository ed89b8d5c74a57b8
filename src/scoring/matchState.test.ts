import {
  RALLIES_TO_SIX_ALL,
  buildMatchRallies,
  repeatRally,
  replayRallies,
} from '../../test/rallies';
import { RULE_VERSIONS, applyEvent, applyEvents, createInitialState, hasSets } from '.';

describe('createInitialState', () => {
  it.each([
    ['tennis', 'right', null],
    ['padel-star-point', 'right', null],
    ['beach-tennis', null, null],
    ['badminton-21', 'right', null],
    ['badminton-3x15', 'right', null],
    ['squash', 'right', null],
    ['table-tennis', null, null],
    ['pickleball-side-out', 'right', 2],
    ['racquetball-side-out', null, null],
  ] as const)('starts %s at 0-0 with the first server', (ruleVersion, serveSide, serverNumber) => {
    expect(replayRallies({ ruleVersion, firstServer: 'opp' }, [])).toEqual({
      points: { me: 0, opp: 0 },
      games: { me: 0, opp: 0 },
      sets: [],
      server: 'opp',
      serveSide,
      serverNumber,
      phase: 'regular',
      deuceCount: 0,
      hint: null,
      notice: null,
      winner: null,
    });
  });

  it.each([0, 2, -1, 1.5, NaN, Infinity])('rejects a bestOf of %d', (bestOf) => {
    expect(() => createInitialState({ ruleVersion: 'tennis', bestOf, firstServer: 'me' })).toThrow(
      new RangeError(`bestOf must be a positive odd integer, got ${bestOf}`),
    );
  });
});

describe('the end of a match', () => {
  // In the side-out sports I serve first, so a second game starts with one rally to gain serve.
  it.each([
    ['tennis', 3, 48],
    ['tennis', 5, 72],
    ['padel-star-point', 3, 48],
    ['padel-star-point', 5, 72],
    ['beach-tennis', 3, 48],
    ['beach-tennis', 1, 24],
    ['badminton-21', 3, 42],
    ['badminton-21', 1, 21],
    ['badminton-3x15', 3, 30],
    ['badminton-3x15', 1, 15],
    ['squash', 5, 33],
    ['squash', 3, 22],
    ['squash', 1, 11],
    ['table-tennis', 5, 33],
    ['table-tennis', 3, 22],
    ['table-tennis', 1, 11],
    ['pickleball-side-out', 1, 11],
    ['pickleball-side-out', 3, 23],
    ['racquetball-side-out', 3, 31],
    ['racquetball-side-out', 1, 15],
  ] as const)('%s, best of %i, is won by %i rallies in a row', (ruleVersion, bestOf, count) => {
    const config = { ruleVersion, bestOf };

    expect(replayRallies(config, repeatRally('me', count - 1)).winner).toBeNull();
    expect(replayRallies(config, repeatRally('me', count)).winner).toBe('me');
  });

  it.each(['beach-tennis', 'racquetball-side-out'] as const)(
    '%s starts no deciding tiebreak after a 2-0 win',
    (ruleVersion) => {
      const score = replayRallies({ ruleVersion }, buildMatchRallies({ ruleVersion }, 'me'));

      expect(score.phase).toBe('regular');
    },
  );

  it.each(RULE_VERSIONS)('%s ignores a rally after the win', (ruleVersion) => {
    const config = { ruleVersion, bestOf: 3, firstServer: 'me' } as const;
    const wonState = applyEvents(createInitialState(config), buildMatchRallies(config, 'opp'));

    expect(applyEvent(wonState, { kind: 'point', side: 'me' })).toBe(wonState);
  });
});

it('returns to 0-0 with me serving from the right when the first tiebreak point is dropped', () => {
  const rallies = [...RALLIES_TO_SIX_ALL, ...repeatRally('opp', 1)];

  expect(replayRallies({}, rallies.slice(0, -1))).toMatchObject({
    points: { me: 0, opp: 0 },
    phase: 'tiebreak',
    server: 'me',
    serveSide: 'right',
  });
});

it('has sets only in tennis, padel and beach tennis', () => {
  expect(RULE_VERSIONS.filter(hasSets)).toEqual(['tennis', 'padel-star-point', 'beach-tennis']);
});

import { parseRallies, repeatRally, replayRallies } from '../../test/rallies';
import {
  type MatchConfig,
  type MatchState,
  RULE_VERSIONS,
  type ScoringEvent,
  applyEvent,
  applyEvents,
  createInitialState,
  getScoreState,
  getServeChoice,
} from '.';

const SQUASH: MatchConfig = { ruleVersion: 'squash', bestOf: 3, firstServer: 'me' };
const RACQUETBALL: MatchConfig = { ...SQUASH, ruleVersion: 'racquetball-side-out' };
const CHOOSE_LEFT: ScoringEvent = { kind: 'serveSideChoice', serveSide: 'left' };
const CHOOSE_RIGHT: ScoringEvent = { kind: 'serveSideChoice', serveSide: 'right' };
const CHOOSE_ME: ScoringEvent = { kind: 'serverChoice', side: 'me' };
const CHOOSE_OPPONENT: ScoringEvent = { kind: 'serverChoice', side: 'opp' };
const ALL_CHOICES = [CHOOSE_LEFT, CHOOSE_RIGHT, CHOOSE_ME, CHOOSE_OPPONENT];

function buildState(config: MatchConfig, events: readonly ScoringEvent[]): MatchState {
  return applyEvents(createInitialState(config), events);
}

function expectNoOpenChoice(state: MatchState): void {
  expect(getServeChoice(state)).toBeNull();
  for (const choice of ALL_CHOICES) expect(applyEvent(state, choice)).toBe(state);
}

describe('the squash box', () => {
  it.each([
    ['at the start of the match', []],
    ['on gaining serve', parseRallies('mo')],
    ['at the start of a game that the server won', repeatRally('me', 11)],
  ])('can be changed to the left %s', (_name, rallies) => {
    const state = buildState(SQUASH, rallies);

    expect(getServeChoice(state)).toEqual(CHOOSE_LEFT);
    expect(getScoreState(applyEvent(state, CHOOSE_LEFT))).toEqual({
      ...getScoreState(state),
      serveSide: 'left',
    });
  });

  it('can be changed back before the rally', () => {
    const state = buildState(SQUASH, [CHOOSE_LEFT]);

    expect(getServeChoice(state)).toEqual(CHOOSE_RIGHT);
    expect(getScoreState(applyEvent(state, CHOOSE_RIGHT)).serveSide).toBe('right');
  });

  it('alternates from the chosen box', () => {
    expect(replayRallies(SQUASH, [CHOOSE_LEFT, ...parseRallies('m')]).serveSide).toBe('right');
    expect(replayRallies(SQUASH, [CHOOSE_LEFT, ...parseRallies('mm')]).serveSide).toBe('left');
  });

  it('defaults to the right again for the next server', () => {
    const events = [CHOOSE_LEFT, ...parseRallies('mo')];

    expect(replayRallies(SQUASH, events).serveSide).toBe('right');
  });

  it.each([
    ['the box in use', CHOOSE_RIGHT],
    ['a server', CHOOSE_OPPONENT],
  ])('ignores a choice of %s', (_name, choice) => {
    const state = createInitialState(SQUASH);

    expect(applyEvent(state, choice)).toBe(state);
  });

  it.each([
    ['after the server won one rally', parseRallies('m')],
    ['after the server won two rallies', parseRallies('mm')],
    ['after the match is won', repeatRally('me', 22)],
  ])('is closed %s', (_name, rallies) => {
    expectNoOpenChoice(buildState(SQUASH, rallies));
  });
});

describe('the server of racquetball game 3', () => {
  const ONE_GAME_ALL = [...repeatRally('me', 15), ...repeatRally('opp', 15)];

  it('can be changed before the first rally', () => {
    const state = buildState(RACQUETBALL, ONE_GAME_ALL);

    expect(getServeChoice(state)).toEqual(CHOOSE_OPPONENT);
    expect(getScoreState(applyEvent(state, CHOOSE_OPPONENT))).toEqual({
      ...getScoreState(state),
      server: 'opp',
    });
  });

  it('can be changed back before the first rally', () => {
    const state = buildState(RACQUETBALL, [...ONE_GAME_ALL, CHOOSE_OPPONENT]);

    expect(getServeChoice(state)).toEqual(CHOOSE_ME);
    expect(getScoreState(applyEvent(state, CHOOSE_ME)).server).toBe('me');
  });

  it('scores with the first rally once chosen', () => {
    const events = [...ONE_GAME_ALL, CHOOSE_OPPONENT, ...parseRallies('o')];

    expect(replayRallies(RACQUETBALL, events).points).toEqual({ me: 0, opp: 1 });
  });

  it.each([
    ['the current server', CHOOSE_ME],
    ['a box', CHOOSE_LEFT],
  ])('ignores a choice of %s', (_name, choice) => {
    const state = buildState(RACQUETBALL, ONE_GAME_ALL);

    expect(applyEvent(state, choice)).toBe(state);
  });

  it.each([
    ['before game 2', repeatRally('me', 15)],
    ['after a point', [...ONE_GAME_ALL, ...parseRallies('m')]],
    ['after a side out that leaves 0-0', [...ONE_GAME_ALL, ...parseRallies('o')]],
    ['after a match won in two games', repeatRally('me', 31)],
  ])('is closed %s', (_name, rallies) => {
    expectNoOpenChoice(buildState(RACQUETBALL, rallies));
  });

  it('is no choice in a single game', () => {
    expectNoOpenChoice(createInitialState({ ...RACQUETBALL, bestOf: 1 }));
  });
});

it.each(RULE_VERSIONS.filter((ruleVersion) => ruleVersion !== 'squash'))(
  '%s starts with no open choice',
  (ruleVersion) => {
    expectNoOpenChoice(createInitialState({ ...SQUASH, ruleVersion }));
  },
);

it('opens no server choice before game 3 of another sport', () => {
  const oneGameAll = [...repeatRally('me', 11), ...repeatRally('opp', 11)];

  expectNoOpenChoice(buildState({ ...SQUASH, ruleVersion: 'pickleball-side-out' }, oneGameAll));
});

import { type Rally, parseRallies, repeatRally } from '../../test/rallies';
import { computeStatistics, createInitialState } from '../scoring';
import { getMomentumGeometry } from './momentumGeometry';

/** Each rally is 10 wide. The height is 60 between the paddings of 2. */
function getGeometry(rallies: readonly Rally[]) {
  const initialState = createInitialState({ ruleVersion: 'squash', bestOf: 5, firstServer: 'me' });
  return getMomentumGeometry(computeStatistics(initialState, rallies), 10 * rallies.length, 64);
}

describe('getMomentumGeometry', () => {
  it("finds each side's biggest lead", () => {
    expect(getGeometry(parseRallies('mmooo')).biggestLeads).toEqual({ me: 2, opp: 1 });
  });

  it('divides the height at the level line in proportion to those leads', () => {
    expect(getGeometry(parseRallies('mmooo')).gridPath).toBe('M0 42H50');
  });

  it('draws my lead above the level line, and the opponent’s below it', () => {
    const { paths } = getGeometry(parseRallies('moo'));

    expect(paths.me.line).toBe('M0.0 32.0L10.0 2.0M10.0 2.0L20.0 32.0');
    expect(paths.opp.line).toBe('M20.0 32.0L30.0 62.0');
  });

  it("closes each side's area along the level line", () => {
    const { paths } = getGeometry(parseRallies('moo'));

    expect(paths.me.area).toBe('M0.0 32.0L10.0 2.0L20.0 32.0L30.0 32.0V32Z');
    expect(paths.opp.area).toBe('M0.0 32.0L10.0 32.0L20.0 32.0L30.0 62.0V32Z');
  });

  it('draws a single rally over the whole chart', () => {
    const { paths } = getGeometry(parseRallies('o'));

    expect(paths.opp.line).toBe('M0.0 2.0L10.0 62.0');
    expect(paths.me.line).toBe('');
  });

  it('gives each game a width in proportion to its rallies, with a divider between', () => {
    const { setWidths, gridPath } = getGeometry(repeatRally('opp', 15));

    expect(setWidths).toEqual([110, 40]);
    expect(gridPath).toBe('M0 2H150M110 0V64');
  });

  it('adds no divider after a game that nothing follows', () => {
    expect(getGeometry(repeatRally('me', 11)).setWidths).toEqual([110]);
  });
});

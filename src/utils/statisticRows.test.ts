import { parseRallies } from '../../test/rallies';
import { computeStatistics, createInitialState } from '../scoring';
import { getStatisticRows } from './statisticRows';

describe('getStatisticRows', () => {
  it('rounds a serve rate, and shows a dash for a side that never served', () => {
    const initialState = createInitialState({
      ruleVersion: 'tennis',
      bestOf: 3,
      firstServer: 'me',
    });
    const { sides } = computeStatistics(initialState, parseRallies('mom'));

    expect(getStatisticRows(sides, 'tennis')).toContainEqual({
      label: 'Won on serve',
      values: { me: { text: '67%', weight: 67 }, opp: { text: '–', weight: 0 } },
    });
  });
});

import { parseSetupParams } from './routeParams';

describe('parseSetupParams', () => {
  it('reads a sport, a format and a first server', () => {
    const params = { sport: 'squash', bestOf: '3', firstServer: 'opp' };

    expect(parseSetupParams(params)).toEqual({ sport: 'squash', bestOf: 3, firstServer: 'opp' });
  });

  it.each([{}, { bestOf: '1' }, { bestOf: 'many', firstServer: 'umpire' }])(
    "uses the sport's defaults for %j",
    (params) => {
      const expected = { sport: 'tennis', bestOf: 3, firstServer: 'me' };

      expect(parseSetupParams({ sport: 'tennis', ...params })).toEqual(expected);
    },
  );

  it.each([undefined, 'curling', 'constructor'])('rejects the sport %s', (sport) => {
    expect(parseSetupParams({ sport })).toBeNull();
  });
});

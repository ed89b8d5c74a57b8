import {
  buildRalliesToPoints,
  parseRallies,
  repeatRally,
  replayEachEvent,
  replayRallies,
} from '../../test/rallies';
import { type RuleVersion, type ScoreState, getOpponent } from '.';

function listServes(ruleVersion: RuleVersion, rallyCodes: string): string[] {
  const scores = replayEachEvent({ ruleVersion }, parseRallies(rallyCodes));
  return scores.map(({ server, serveSide }) => `${server} ${serveSide}`);
}

describe.each(['badminton-21', 'badminton-3x15'] as const)('%s', (ruleVersion) => {
  it('has the rally winner serve, from the right on an even own score', () => {
    expect(listServes(ruleVersion, 'moomm')).toEqual([
      'me right',
      'me left',
      'opp left',
      'opp right',
      'me right',
      'me left',
    ]);
  });
});

describe('squash', () => {
  it('has the rally winner serve, from the right on gaining serve and then alternating', () => {
    expect(listServes('squash', 'mooomm')).toEqual([
      'me right',
      'me left',
      'opp right',
      'opp left',
      'opp right',
      'me right',
      'me left',
    ]);
  });
});

describe('table tennis', () => {
  const config = { ruleVersion: 'table-tennis' } as const;

  it('changes the server every 2 points, whoever wins them', () => {
    const scores = replayEachEvent(config, parseRallies('ooomom'));

    expect(scores.map((score) => score.server).join(' ')).toBe('me me opp opp me me opp');
  });

  it('keeps the server for a second serve at 10-9', () => {
    const scores = replayEachEvent(config, buildRalliesToPoints(10, 9)).slice(-2);

    expect(scores.map((score) => score.server)).toEqual(['opp', 'opp']);
  });

  it('changes the server after every point from 10-10', () => {
    const scores = replayEachEvent(config, buildRalliesToPoints(12, 12)).slice(20);

    expect(scores.map((score) => score.server).join(' ')).toBe('me opp me opp me');
  });

  it('fixes no serve side', () => {
    expect(listServes('table-tennis', 'mm')).toEqual(['me null', 'me null', 'opp null']);
  });
});

describe('pickleball', () => {
  const config = { ruleVersion: 'pickleball-side-out' } as const;

  function formatServe({ server, points, serverNumber, serveSide }: ScoreState): string {
    return `${server} ${points[server]}-${points[getOpponent(server)]}-${serverNumber} ${serveSide}`;
  }

  it('rotates from the opening server through both servers of the other team', () => {
    expect(replayEachEvent(config, parseRallies('momom')).map(formatServe)).toEqual([
      'me 0-0-2 right',
      'me 1-0-2 left',
      'opp 0-1-1 right',
      'opp 0-1-2 left',
      'opp 1-1-2 right',
      'me 1-1-1 right',
    ]);
  });

  it('has server 2 serve from the right after server 1 lost from the left', () => {
    expect(formatServe(replayRallies(config, parseRallies('oom')))).toBe('opp 1-0-2 right');
  });

  it('opens game 2 at 0-0-2 when server 1 won game 1', () => {
    expect(formatServe(replayRallies(config, repeatRally('opp', 12)))).toBe('opp 0-0-2 right');
  });
});

describe('racquetball', () => {
  it('has the rally winner serve, from no fixed side', () => {
    expect(listServes('racquetball-side-out', 'moom')).toEqual([
      'me null',
      'me null',
      'opp null',
      'opp null',
      'me null',
    ]);
  });
});

describe('the first serve of game 2', () => {
  it.each([
    ['badminton-21', 'me', 21, 'me', 'right'],
    ['badminton-21', 'opp', 21, 'opp', 'right'],
    ['badminton-3x15', 'me', 15, 'me', 'right'],
    ['badminton-3x15', 'opp', 15, 'opp', 'right'],
    ['squash', 'me', 11, 'me', 'right'],
    ['squash', 'opp', 11, 'opp', 'right'],
    ['table-tennis', 'me', 11, 'opp', null],
    ['table-tennis', 'opp', 11, 'opp', null],
    ['pickleball-side-out', 'me', 11, 'opp', 'right'],
    ['pickleball-side-out', 'opp', 12, 'opp', 'right'],
    ['racquetball-side-out', 'me', 15, 'opp', null],
    ['racquetball-side-out', 'opp', 16, 'opp', null],
  ] as const)(
    'in %s, after %s wins %i rallies, goes to %s',
    (ruleVersion, gameWinner, rallyCount, server, serveSide) => {
      const score = replayRallies({ ruleVersion }, repeatRally(gameWinner, rallyCount));

      expect(score.sets).toHaveLength(1);
      expect(score).toMatchObject({ points: { me: 0, opp: 0 }, server, serveSide });
    },
  );
});

describe('the first serve of game 3', () => {
  it.each(['table-tennis', 'pickleball-side-out'] as const)(
    'returns to the first server in %s',
    (ruleVersion) => {
      const rallies = [...repeatRally('me', 11), ...repeatRally('opp', 11)];

      const score = replayRallies({ ruleVersion }, rallies);

      expect(score).toMatchObject({ games: { me: 1, opp: 1 }, server: 'me' });
    },
  );

  it.each([
    { firstServer: 'me', sideWithMorePoints: 'opp' },
    { firstServer: 'opp', sideWithMorePoints: 'me' },
  ] as const)(
    'goes to $sideWithMorePoints in racquetball for more points over games 1 and 2',
    ({ firstServer, sideWithMorePoints }) => {
      // The first server loses game 1 by 15 points and wins game 2 by 12.
      const rallies = [...repeatRally(sideWithMorePoints, 19), ...repeatRally(firstServer, 16)];

      const score = replayRallies({ ruleVersion: 'racquetball-side-out', firstServer }, rallies);

      expect(score).toMatchObject({ phase: 'tiebreak', server: sideWithMorePoints });
    },
  );

  it('goes to the first server in racquetball for more points over games 1 and 2', () => {
    // 15-0, then 3-15.
    const rallies = [...repeatRally('me', 19), ...repeatRally('opp', 16)];

    const score = replayRallies({ ruleVersion: 'racquetball-side-out' }, rallies);

    expect(score).toMatchObject({ phase: 'tiebreak', server: 'me' });
  });

  it.each(['me', 'opp'] as const)(
    'goes to first server %s in racquetball when the points are level',
    (firstServer) => {
      const rallies = [
        ...repeatRally(firstServer, 15),
        ...repeatRally(getOpponent(firstServer), 15),
      ];

      const score = replayRallies({ ruleVersion: 'racquetball-side-out', firstServer }, rallies);

      expect(score).toMatchObject({ phase: 'tiebreak', server: firstServer });
    },
  );
});

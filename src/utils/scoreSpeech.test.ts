import { createMatch } from '../../test/app/createMatch';
import { buildRalliesToGames, buildRalliesToPoints, parseRallies } from '../../test/rallies';
import { describeScore, describeSide } from './scoreSpeech';

describe('describeSide', () => {
  it('spells out an advantage, and counts games and sets', () => {
    const rallies = [
      ...buildRalliesToGames(6, 0),
      ...buildRalliesToGames(2, 0),
      ...buildRalliesToPoints(4, 3),
    ];

    expect(describeSide(createMatch({}, rallies), 'me')).toBe(
      'Advantage, 2 games, 1 set, serving from the left',
    );
  });
});

describe('describeScore', () => {
  it("puts pickleball's call, with the server's score first, after both sides", () => {
    const match = createMatch({ ruleVersion: 'pickleball-side-out' }, parseRallies('mom'));

    expect(describeScore(match)).toBe(
      'Me 1, 0 games. Opponent 0, 0 games, serving from the left. 0-1-2. Second server',
    );
  });
});

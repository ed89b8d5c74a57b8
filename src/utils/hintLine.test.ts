import { createMatch } from '../../test/app/createMatch';
import { buildRalliesToPoints } from '../../test/rallies';
import { getHintLineContent } from './hintLine';

describe('getHintLineContent', () => {
  it.each([
    ['padel-star-point', 3, 3, 'Deuce'],
    ['padel-star-point', 4, 3, 'Advantage'],
    ['padel-star-point', 4, 4, 'Deuce 2'],
    ['padel-star-point', 4, 5, 'Advantage 2'],
    ['padel-star-point', 5, 5, 'Star Point'],
    ['tennis', 4, 4, 'Deuce'],
  ] as const)('words %s at %i-%i as "%s"', (ruleVersion, me, opp, text) => {
    const match = createMatch({ ruleVersion }, buildRalliesToPoints(me, opp));

    expect(getHintLineContent(match)).toEqual({ call: null, texts: [{ kind: 'hint', text }] });
  });

  it('keeps the first-rally prompt after a serve choice', () => {
    const choice = { kind: 'serveSideChoice', serveSide: 'left' } as const;

    const { texts } = getHintLineContent(createMatch({ ruleVersion: 'squash' }, [choice]));

    expect(texts).toEqual([{ kind: 'prompt', text: 'Tap whoever wins each rally' }]);
  });
});

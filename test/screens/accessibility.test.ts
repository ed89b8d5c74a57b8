import { AccessibilityInfo } from 'react-native';
import { failWrites } from '../app/faults';
import { FORM_FACTORS, launchApp } from '../app/launchApp';
import {
  confirmDialog,
  performAction,
  pressButton,
  startMatch,
  startShortMatch,
  waitForSummaryButtons,
} from '../app/player';
import { getHalf, getHeading } from '../app/queries';
import type { FakeServices } from '../fakes/services';
import { parseRallies } from '../rallies';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

/** `codes` is the notation of `parseRallies`. */
async function activateHalves(codes: string): Promise<void> {
  for (const { side } of parseRallies(codes)) await performAction(getHalf(side), 'activate');
}

describe.each(FORM_FACTORS)('a screen reader on the %s', (formFactor) => {
  let services: FakeServices;

  beforeEach(async () => {
    announce.mockClear();
    services = await launchApp({ formFactor });
  });

  it('scores, undoes and wins a whole match without a gesture', async () => {
    await startShortMatch();
    await activateHalves('mmmmm oo');
    await pressButton('Undo');
    await activateHalves('mmmmm');
    expect(announce).toHaveBeenLastCalledWith(expect.stringMatching(/Match point$/));

    await activateHalves('m');
    expect(announce).toHaveBeenLastCalledWith('You won, 11-1');

    await waitForSummaryButtons();
    await pressButton('Done');
    expect(getHeading('Rallydot')).toBeOnTheScreen();
  });

  it("ends a match through a half's menu action", async () => {
    await startMatch('Squash');
    await activateHalves('o');

    await performAction(getHalf('opp'), 'openMenu');
    await pressButton('End match');
    await confirmDialog('End match');

    expect(announce).toHaveBeenLastCalledWith('Abandoned, 0-1');
  });

  it("reads a side's score and serve as the value of its half", async () => {
    await startMatch('Tennis');

    await activateHalves('mmmm o');

    expect(getHalf('me')).toHaveAccessibilityValue({ text: '0, 1 game, 0 sets' });
    expect(getHalf('opp')).toHaveAccessibilityValue({
      text: '15, 0 games, 0 sets, serving from the left',
    });
  });

  it('hears each new score once, after an undo too', async () => {
    await startShortMatch();

    await activateHalves('mo');
    await pressButton('Undo');

    expect(announce.mock.calls.flat()).toEqual([
      'Me 0, 0 games, serving. Opponent 0, 0 games. Tap whoever wins each rally',
      'Me 1, 0 games, serving. Opponent 0, 0 games',
      'Me 1, 0 games. Opponent 1, 0 games, serving',
      'Me 1, 0 games, serving. Opponent 0, 0 games',
    ]);
  });

  it("hears pickleball's call and notice", async () => {
    await startMatch('Pickleball');

    await activateHalves('o');

    expect(announce).toHaveBeenLastCalledWith(expect.stringMatching(/\. 0-0-1\. Side out$/));
  });

  it('hears each point that was not saved', async () => {
    await startMatch('Tennis');
    failWrites(services);
    announce.mockClear();

    await activateHalves('mm');

    expect(announce.mock.calls.flat()).toEqual(Array(2).fill('Point not saved – tap again'));
  });
});

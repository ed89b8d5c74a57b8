import { screen } from '@testing-library/react-native';
import * as summaryHooks from '../../src/hooks/screens/useMatchSummary';
import * as scoreboardHooks from '../../src/hooks/screens/useScoreboard';
import * as pickerHooks from '../../src/hooks/screens/useSportPicker';
import * as messageHooks from '../../src/hooks/useMessage';
import { tapRallies } from '../app/gestures';
import { FORM_FACTORS, launchApp, relaunchApp } from '../app/launchApp';
import { playShortMatch, pressButton, resumeMatch, startMatch } from '../app/player';
import { getButton, getHeading, getPoints } from '../app/queries';

const RECOVERY_TITLE = 'Something went wrong';

function throwRenderError(): never {
  throw new Error('Injected render error');
}

describe.each(FORM_FACTORS)('a render error on the %s', (formFactor) => {
  // React logs each error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));

  async function failScoreboardAfterTap() {
    await launchApp({ formFactor });
    await startMatch('Squash');
    const hook = jest.spyOn(scoreboardHooks, 'useScoreboard').mockImplementation(throwRenderError);
    await tapRallies('m');
    return hook;
  }

  it('shows the recovery screen, and not the error', async () => {
    await failScoreboardAfterTap();

    expect(getHeading(RECOVERY_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText(/Injected/)).toBeNull();
  });

  it('loses no point', async () => {
    const hook = await failScoreboardAfterTap();
    hook.mockRestore();

    await pressButton('Choose a sport');
    await resumeMatch();

    expect(getPoints()).toBe('1-0');
  });

  it('leads home from a Scoreboard that keeps failing', async () => {
    await failScoreboardAfterTap();

    await pressButton('Choose a sport');

    expect(getButton(/^Resume Squash at 1-0/)).toBeOnTheScreen();
  });

  it('leads home from a Summary that keeps failing, although a launch reopens it', async () => {
    const services = await launchApp({ formFactor });
    jest.spyOn(summaryHooks, 'useMatchSummary').mockImplementation(throwRenderError);
    await playShortMatch();
    await relaunchApp(services);
    expect(getHeading(RECOVERY_TITLE)).toBeOnTheScreen();

    await pressButton('Choose a sport');

    expect(getHeading('Rallydot')).toBeOnTheScreen();
  });

  it.each([
    ['the Sport Picker', () => jest.spyOn(pickerHooks, 'useSportPicker')],
    ['the root layout', () => jest.spyOn(messageHooks, 'useMessageLifecycle')],
  ])('offers Try again when %s fails', async (_name, spyOnHook) => {
    const hook = spyOnHook().mockImplementation(throwRenderError);
    await launchApp({ formFactor });
    expect(getHeading(RECOVERY_TITLE)).toBeOnTheScreen();

    hook.mockRestore();
    await pressButton('Try again');

    expect(getHeading('Rallydot')).toBeOnTheScreen();
  });
});

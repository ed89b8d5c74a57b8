import { screen } from '@testing-library/react-native';
import * as themeContext from '../../src/contexts/ThemeContext';
import * as scoreboardHooks from '../../src/hooks/screens/useScoreboard';
import * as pickerHooks from '../../src/hooks/screens/useSportPicker';
import * as messageHooks from '../../src/hooks/useMessage';
import { tapRallies } from '../app/gestures';
import { FORM_FACTORS, MINUTE_MS, advanceTime, launchApp } from '../app/launchApp';
import { pressButton } from '../app/player';
import { launchWithWorkout } from '../app/workouts';

/** Each of these hooks is called once by each render of its component. */
function trackRenders() {
  const scoreboardHook = jest.spyOn(scoreboardHooks, 'useScoreboard');
  const pickerHook = jest.spyOn(pickerHooks, 'useSportPicker');
  const rootLayoutHook = jest.spyOn(messageHooks, 'useMessageLifecycle');
  return () => ({
    scoreboard: scoreboardHook.mock.calls.length,
    picker: pickerHook.mock.calls.length,
    rootLayout: rootLayoutHook.mock.calls.length,
  });
}

describe.each(FORM_FACTORS)('during a recorded match on the %s', (formFactor) => {
  beforeEach(async () => {
    await launchWithWorkout({ formFactor });
    await tapRallies('m');
  });

  it.each([
    ['a tap', () => tapRallies('o')],
    ['an undo', () => pressButton('Undo')],
  ])('%s renders the Scoreboard once, and nothing around it', async (_name, performEvent) => {
    const getRenderCounts = trackRenders();

    await performEvent();

    expect(getRenderCounts()).toEqual({ scoreboard: 1, picker: 0, rootLayout: 0 });
  });

  it('a passing minute renders no screen', async () => {
    const getRenderCounts = trackRenders();

    await advanceTime(MINUTE_MS);

    expect(getRenderCounts()).toEqual({ scoreboard: 0, picker: 0, rootLayout: 0 });
  });
});

describe.each([
  { formFactor: 'phone', nextText: '1 min' },
  { formFactor: 'watch', nextText: '10:01' },
] as const)('a tick of the time on the $formFactor', ({ formFactor, nextText }) => {
  it('renders one text', async () => {
    await launchApp({ formFactor, url: '/scoreboard', seed: (driver) => driver.startMatch() });
    await tapRallies('m');
    await advanceTime(MINUTE_MS - 1);
    // Every text and every themed container reads the colors when it renders.
    const colorsHook = jest.spyOn(themeContext, 'useColors');

    await advanceTime(1);

    expect(screen.getByText(nextText)).toBeOnTheScreen();
    expect(colorsHook).toHaveBeenCalledTimes(1);
  });
});

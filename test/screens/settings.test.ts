import { screen } from '@testing-library/react-native';
import { failWrites } from '../app/faults';
import { tapRallies } from '../app/gestures';
import { FORM_FACTORS, MINUTE_MS, advanceTime, launchApp, relaunchApp } from '../app/launchApp';
import {
  chooseMenuAction,
  endMatch,
  playShortMatch,
  pressButton,
  startMatch,
  toggleSwitch,
} from '../app/player';
import { getSwitch } from '../app/queries';
import type { FakeServices } from '../fakes/services';

const HAPTICS = 'Haptics';
const KEEP_SCREEN_ON = 'Keep screen on during matches';

let services: FakeServices;

async function turnSettingOff(name: string): Promise<void> {
  await pressButton('Settings');
  await toggleSwitch(name);
  await pressButton('Back');
}

describe.each(FORM_FACTORS)('Settings on the %s', (formFactor) => {
  beforeEach(async () => {
    services = await launchApp({ formFactor, url: '/settings' });
  });

  it.each([
    [HAPTICS, KEEP_SCREEN_ON],
    [KEEP_SCREEN_ON, HAPTICS],
  ])('keeps "%s" off and "%s" on after a relaunch', async (changedName, unchangedName) => {
    await toggleSwitch(changedName);

    await relaunchApp(services);
    await pressButton('Settings');

    expect(getSwitch(changedName)).not.toBeChecked();
    expect(getSwitch(unchangedName)).toBeChecked();
  });

  it('leaves a switch in position, and says so, when the change cannot be stored', async () => {
    failWrites(services);

    await toggleSwitch(HAPTICS);

    expect(getSwitch(HAPTICS)).toBeChecked();
    expect(screen.getByText('Change not saved – try again')).toBeOnTheScreen();
  });

  it('shows the privacy text and the version', () => {
    expect(screen.getByText(/no account, no ads and no tracking/)).toBeOnTheScreen();
    expect(screen.getByText(/^Version/)).toBeOnTheScreen();
  });
});

describe('haptics', () => {
  beforeEach(async () => {
    services = await launchApp();
  });

  it('plays one for each point, and a different one for an undo', async () => {
    await startMatch('Tennis');

    await tapRallies('mo');
    await pressButton('Undo');

    expect(services.playedHaptics).toEqual(['point', 'point', 'undo']);
  });

  it('plays none with the setting off', async () => {
    await turnSettingOff(HAPTICS);
    await startMatch('Tennis');

    await tapRallies('mo');
    await pressButton('Undo');

    expect(services.playedHaptics).toEqual([]);
  });
});

describe('keep-awake', () => {
  const isScreenKeptOn = () => services.heldKeepAwakeTags.size > 0;

  beforeEach(async () => {
    services = await launchApp();
  });

  it('is held from the moment that the Scoreboard opens', async () => {
    await pressButton('Tennis');
    expect(isScreenKeptOn()).toBe(false);

    await pressButton('Start');
    expect(isScreenKeptOn()).toBe(true);
  });

  it('is not held with the setting off', async () => {
    await turnSettingOff(KEEP_SCREEN_ON);

    await startMatch('Tennis');

    expect(isScreenKeptOn()).toBe(false);
  });

  it.each([
    ['left for later', () => chooseMenuAction('Resume later')],
    ['abandoned', endMatch],
  ])('is released when the match is %s', async (_name, leaveScoreboard) => {
    await startMatch('Tennis');

    await leaveScoreboard();

    expect(isScreenKeptOn()).toBe(false);
  });

  it('is released when the match is won', async () => {
    await playShortMatch();

    expect(isScreenKeptOn()).toBe(false);
  });

  it('is released 30 minutes after the last event', async () => {
    await startMatch('Tennis');
    await advanceTime(10 * MINUTE_MS);
    await tapRallies('m');

    await advanceTime(29 * MINUTE_MS);
    expect(isScreenKeptOn()).toBe(true);

    await advanceTime(MINUTE_MS);
    expect(isScreenKeptOn()).toBe(false);
  });

  it('is held again when play continues after that', async () => {
    await startMatch('Tennis');
    await advanceTime(31 * MINUTE_MS);

    await tapRallies('m');

    expect(isScreenKeptOn()).toBe(true);
  });
});

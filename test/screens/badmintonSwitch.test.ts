import { screen, within } from '@testing-library/react-native';
import { tapRallies } from '../app/gestures';
import { DAY_MS, MINUTE_MS, advanceTime, launchApp, relaunchApp } from '../app/launchApp';
import { pressButton, resumeMatch, startMatch, waitForSummaryButtons } from '../app/player';
import { getButton, getHeading, getPoints, getSummaryScore, getTally } from '../app/queries';
import { repeatRally } from '../rallies';

const MINUTE_BEFORE_SWITCH = new Date(2027, 0, 3, 23, 59);

describe('the badminton switch of 4 January 2027', () => {
  it("changes the Sport Picker's line at midnight", async () => {
    await launchApp({ now: MINUTE_BEFORE_SWITCH });
    expect(within(getButton('Badminton')).getByText('Games to 21')).toBeOnTheScreen();

    await advanceTime(MINUTE_MS);

    expect(within(getButton('Badminton')).getByText('Games to 15')).toBeOnTheScreen();
  });

  it('changes the rules that an open Setup describes', async () => {
    await launchApp({ now: MINUTE_BEFORE_SWITCH });
    await pressButton('Badminton');
    expect(screen.getByText(/Games to 21, won by 2/)).toBeOnTheScreen();

    await advanceTime(MINUTE_MS);

    expect(screen.getByText(/Games to 15, won by 2/)).toBeOnTheScreen();
  });

  it('plays to 15 when Setup opened before midnight and Start came after it', async () => {
    await launchApp({ now: MINUTE_BEFORE_SWITCH });
    await pressButton('Badminton');
    await advanceTime(MINUTE_MS);

    await pressButton('Start');
    await tapRallies(repeatRally('me', 15));

    expect(getTally('Games')).toBe('1-0');
  });

  it('plays every game to 21 in a match that spans midnight', async () => {
    await launchApp({ now: MINUTE_BEFORE_SWITCH });
    await startMatch('Badminton');
    await tapRallies(repeatRally('me', 14));

    await advanceTime(2 * MINUTE_MS);
    await tapRallies([...repeatRally('me', 7), ...repeatRally('opp', 20)]);

    expect([getPoints(), getTally('Games')]).toEqual(['0-20', '1-0']);
  });

  it('resumes, undoes and summarizes a 21-point match by its own rules', async () => {
    const services = await launchApp({ now: MINUTE_BEFORE_SWITCH });
    await startMatch('Badminton');
    await tapRallies(repeatRally('me', 21));

    await relaunchApp(services, DAY_MS);
    await resumeMatch();
    await pressButton('Undo');
    expect([getPoints(), getTally('Games')]).toEqual(['20-0', '0-0']);

    await tapRallies(repeatRally('me', 22));
    expect(getSummaryScore('21-0, 21-0')).toBeOnTheScreen();

    await waitForSummaryButtons();
    await pressButton('Done');
    await pressButton('History');
    await pressButton(/Won 21-0, 21-0/);
    expect(getSummaryScore('21-0, 21-0')).toBeOnTheScreen();
  });

  it('plays the rematch of a 21-point match to 15', async () => {
    await launchApp({ now: MINUTE_BEFORE_SWITCH });
    await startMatch('Badminton', 'Single game');
    await tapRallies(repeatRally('me', 21));
    await advanceTime(MINUTE_MS);

    await pressButton('Rematch');
    await pressButton('Start');
    await tapRallies(repeatRally('opp', 15));

    expect(getHeading('You lost')).toBeOnTheScreen();
    expect(getSummaryScore('0-15')).toBeOnTheScreen();
  });
});

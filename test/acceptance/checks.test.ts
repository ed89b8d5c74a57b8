import { screen } from '@testing-library/react-native';
import { swipeRowLeft, tapRallies } from '../app/gestures';
import { FORM_FACTORS, launchApp, relaunchApp } from '../app/launchApp';
import {
  confirmDialog,
  endMatch,
  playShortMatch,
  pressButton,
  resumeMatch,
  startMatch,
  toggleSwitch,
} from '../app/player';
import {
  getButton,
  getHeading,
  getHintLine,
  getPoints,
  getServeDot,
  getSwitch,
  getTally,
  queryHistoryRows,
} from '../app/queries';
import { buildRalliesToPoints, repeatRally } from '../rallies';

describe.each(FORM_FACTORS)('acceptance checks on the %s', (formFactor) => {
  it('1. shows "No matches yet" in the History of an empty app', async () => {
    await launchApp({ formFactor });

    await pressButton('History');

    expect(screen.getByText('No matches yet')).toBeOnTheScreen();
  });

  it('2. gives a tennis game for four taps, and moves the dot to the opponent', async () => {
    await launchApp({ formFactor });
    await startMatch('Tennis', 'Me');
    expect(getServeDot().side).toBe('me');

    for (const expectedPoints of ['15-0', '30-0', '40-0', '0-0']) {
      await tapRallies('m');
      expect(getPoints()).toBe(expectedPoints);
    }

    expect(getTally('Games')).toBe('1-0');
    expect(getServeDot().side).toBe('opp');
  });

  it('3. goes from 40-40 to "Advantage" and back to "Deuce"', async () => {
    await launchApp({ formFactor });
    await startMatch('Tennis');
    await tapRallies(buildRalliesToPoints(3, 3));

    await tapRallies('o');
    expect(getHintLine().getByText('Advantage')).toBeOnTheScreen();
    expect(getPoints()).toBe('40-AD');

    await tapRallies('m');
    expect(getHintLine().getByText('Deuce')).toBeOnTheScreen();
  });

  it('4. decides a padel game by the Star Point at the third deuce', async () => {
    await launchApp({ formFactor });
    await startMatch('Padel');

    await tapRallies(buildRalliesToPoints(5, 5));
    expect(getHintLine().getByText('Star Point')).toBeOnTheScreen();

    await tapRallies('o');
    expect(getTally('Games')).toBe('0-1');
  });

  it('5. returns to the start and disables Undo after three undos of three events', async () => {
    await launchApp({ formFactor });
    await startMatch('Tennis');
    await tapRallies('mom');

    for (const expectedPoints of ['15-15', '15-0', '0-0']) {
      await pressButton('Undo');
      expect(getPoints()).toBe(expectedPoints);
    }

    expect(getButton('Undo')).toBeDisabled();
  });

  it('6. plays badminton to 21 on 3 January 2027, and to 15 on 4 January', async () => {
    await launchApp({ formFactor, now: new Date(2027, 0, 3, 12) });
    await startMatch('Badminton');
    await tapRallies(repeatRally('me', 20));
    expect([getPoints(), getTally('Games')]).toEqual(['20-0', '0-0']);
    await tapRallies('m');
    expect(getTally('Games')).toBe('1-0');
    await endMatch();
    await pressButton('Done');

    jest.setSystemTime(new Date(2027, 0, 4, 12));
    await startMatch('Badminton');
    await tapRallies(repeatRally('me', 15));
    expect([getPoints(), getTally('Games')]).toEqual(['0-0', '1-0']);

    await tapRallies(buildRalliesToPoints(14, 15));
    expect(getPoints()).toBe('14-15');
    await tapRallies('o');
    expect(getTally('Games')).toBe('1-1');
  });

  it('7. changes the table tennis server after every point from 10-10', async () => {
    await launchApp({ formFactor });
    await startMatch('Table tennis');
    await tapRallies(buildRalliesToPoints(10, 10));

    const servers = [getServeDot().side];
    for (const rally of 'momo') {
      await tapRallies(rally);
      servers.push(getServeDot().side);
    }

    expect(servers).toEqual(['me', 'opp', 'me', 'opp', 'me']);
  });

  it("8. calls 0-0-2 in pickleball, then the other team's server 1 after a lost rally", async () => {
    await launchApp({ formFactor });
    await startMatch('Pickleball');
    expect(getHintLine().getByText('0-0-2')).toBeOnTheScreen();

    await tapRallies('o');

    expect(getHintLine().getByText('0-0-1')).toBeOnTheScreen();
    expect(getServeDot().side).toBe('opp');
  });

  it('9. offers a match at 3-2 for resume after a force-quit, and continues it', async () => {
    const services = await launchApp({ formFactor });
    await startMatch('Squash');
    await tapRallies('mmoom');

    await relaunchApp(services);
    expect(getButton('Resume Squash at 3-2. Me serving')).toBeOnTheScreen();

    await resumeMatch();
    await tapRallies('o');
    expect(getPoints()).toBe('3-3');
    expect(getServeDot().side).toBe('opp');
  });

  it('10. warns, scores and shows no heart rate when the health permission is denied', async () => {
    const warning = 'Workout not saved – allow access in Settings';
    await launchApp({ formFactor, recorderBehavior: { promptAnswer: 'denied' } });
    await pressButton('Tennis');
    await toggleSwitch('Record workout');
    expect(getSwitch('Record workout')).not.toBeChecked();

    await pressButton('Start');
    expect(screen.getByText(warning)).toBeOnTheScreen();

    await tapRallies('m');
    expect(getPoints()).toBe('15-0');

    await endMatch();
    expect(getHeading('Abandoned')).toBeOnTheScreen();
    expect(screen.queryByText(/bpm/)).toBeNull();
  });

  it('11. keeps a match deleted after a swipe, a confirmation and a relaunch', async () => {
    const services = await launchApp({ formFactor });
    await playShortMatch();
    await pressButton('Done');
    await pressButton('History');

    await swipeRowLeft(getButton(/Won 11-0/));
    await pressButton('Delete');
    expect(getHeading('Delete this match?')).toBeOnTheScreen();
    await confirmDialog('Delete');

    await relaunchApp(services);
    await pressButton('History');
    expect(queryHistoryRows()).toHaveLength(0);
    expect(screen.getByText('No matches yet')).toBeOnTheScreen();
  });

  it('12. wins a squash game at 11-9, and opens the Summary after three games', async () => {
    await launchApp({ formFactor });
    await startMatch('Squash');

    await tapRallies(buildRalliesToPoints(11, 9));
    expect([getPoints(), getTally('Games')]).toEqual(['0-0', '1-0']);

    await tapRallies(repeatRally('me', 22));
    expect(getHeading('You won')).toBeOnTheScreen();
  });
});

import { screen } from '@testing-library/react-native';
import * as historyQueries from '../../src/services/match/history';
import { clearFailures, failStatements, failWrites } from '../app/faults';
import { swipeRowLeft } from '../app/gestures';
import { DAY_MS, FORM_FACTORS, LAUNCH_TIME, launchApp } from '../app/launchApp';
import {
  confirmDialog,
  doublePressButton,
  performAction,
  pressButton,
  waitForConfirmButton,
} from '../app/player';
import {
  getButton,
  getHeading,
  getSummaryScore,
  queryButton,
  queryHistoryRows,
} from '../app/queries';
import type { FakeServices } from '../fakes/services';
import type { StoreDriver } from '../storeDriver';

const WON_ROW = 'Table tennis, Yesterday, 10:00. Won 11-0';
const ABANDONED_ROW = 'Squash, Today, 10:00. Abandoned 1-2';

/** Stores a won match, an abandoned match and an active match, in that order. */
async function seedMatches(driver: StoreDriver): Promise<void> {
  jest.setSystemTime(LAUNCH_TIME - DAY_MS);
  await driver.startMatch();
  await driver.winMatch();
  jest.setSystemTime(LAUNCH_TIME);
  await driver.startMatch({ sport: 'squash' });
  await driver.playEvents('moo');
  await driver.abandonMatch();
  await driver.startMatch({ sport: 'pickleball' });
}

function expectRows(...labels: (string | RegExp)[]): void {
  const rows = queryHistoryRows();
  expect(rows).toHaveLength(labels.length);
  labels.forEach((label, index) => expect(rows[index]).toHaveAccessibleName(label));
}

describe.each(FORM_FACTORS)('History on the %s', (formFactor) => {
  let services: FakeServices;

  beforeEach(async () => {
    services = await launchApp({ formFactor, seed: seedMatches });
  });

  it('lists the ended matches, newest first, without the active one', async () => {
    await pressButton('History');

    expectRows(ABANDONED_ROW, WON_ROW);
  });

  it('opens a Summary that can change nothing', async () => {
    await pressButton('History');

    await pressButton(WON_ROW);

    expect(getHeading('You won')).toBeOnTheScreen();
    expect(getSummaryScore('11-0')).toBeOnTheScreen();
    expect(queryButton(/Undo last point|Rematch|Done/)).toBeNull();
  });

  it('returns from a Summary to the list', async () => {
    await pressButton('History');
    await doublePressButton(WON_ROW);

    await pressButton('Back');

    expectRows(ABANDONED_ROW, WON_ROW);
  });

  it('deletes the swiped match, with its events, after a confirmation', async () => {
    await pressButton('History');
    expect(queryButton('Delete')).toBeNull();

    await swipeRowLeft(getButton(WON_ROW));
    await pressButton('Delete');
    expect(screen.getByText('Table tennis · 11-0')).toBeOnTheScreen();
    await confirmDialog('Delete');

    expectRows(ABANDONED_ROW);
    expect(services.database.query('SELECT id FROM point_events')).toHaveLength(3);
  });

  it("deletes a match through the row's accessibility action", async () => {
    await pressButton('History');

    await performAction(getButton(ABANDONED_ROW), 'delete');
    await waitForConfirmButton();
    await doublePressButton('Delete');

    expectRows(WON_ROW);
  });

  it('keeps the match when the deletion is cancelled', async () => {
    await pressButton('History');
    await performAction(getButton(WON_ROW), 'delete');

    await pressButton('Cancel');

    expectRows(ABANDONED_ROW, WON_ROW);
  });

  it('keeps the match, and says so, when the deletion cannot be stored', async () => {
    await pressButton('History');
    await performAction(getButton(WON_ROW), 'delete');
    failWrites(services);

    await confirmDialog('Delete');

    expectRows(ABANDONED_ROW, WON_ROW);
    expect(screen.getByText('Match not deleted – try again')).toBeOnTheScreen();
  });

  it('lists an unreadable match among the others, and offers to delete it', async () => {
    services.database.query("UPDATE matches SET rule_version = 'unknown' WHERE sport = 'squash'");

    await pressButton('History');
    expectRows('Unreadable match, Today, 10:00', WON_ROW);

    await pressButton('Unreadable match');
    await confirmDialog('Delete');
    expectRows(WON_ROW);
  });

  it('offers Try again when the list cannot be read', async () => {
    failStatements(services, /^\s*SELECT/);
    await pressButton('History');
    expect(getHeading('Couldn’t load this')).toBeOnTheScreen();

    clearFailures(services);
    await pressButton('Try again');

    expectRows(ABANDONED_ROW, WON_ROW);
  });

  it('offers Try again when a Summary cannot be read', async () => {
    await pressButton('History');
    failStatements(services, /^\s*SELECT/);
    await pressButton(WON_ROW);
    expect(getHeading('Couldn’t load this')).toBeOnTheScreen();

    clearFailures(services);
    await pressButton('Try again');

    expect(getHeading('You won')).toBeOnTheScreen();
  });
});

describe.each(FORM_FACTORS)('an empty History on the %s', (formFactor) => {
  it('leads to the Sport Picker', async () => {
    await launchApp({ formFactor, url: '/history' });

    await pressButton('Start a match');

    expect(getHeading('Rallydot')).toBeOnTheScreen();
  });

  it('does not say "No matches yet" while it loads', async () => {
    jest.spyOn(historyQueries, 'loadHistory').mockReturnValue(new Promise(() => {}));

    await launchApp({ formFactor, url: '/history' });

    expect(getHeading('History')).toBeOnTheScreen();
    expect(screen.queryByText('No matches yet')).toBeNull();
  });
});

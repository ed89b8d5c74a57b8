import { router } from 'expo-router';
import { FORM_FACTORS, launchApp, performInput } from '../app/launchApp';
import {
  confirmDialog,
  performAction,
  playShortMatch,
  pressButton,
  pressSystemBack,
} from '../app/player';
import { getButton, getHeading, getPoints } from '../app/queries';
import type { StoreDriver } from '../storeDriver';

function openLink(url: string): Promise<void> {
  return performInput(() => router.navigate(url));
}

async function seedActiveMatch(driver: StoreDriver): Promise<void> {
  await driver.startMatch();
  await driver.playEvents('mmo');
}

describe.each(FORM_FACTORS)('a link that leads nowhere, on the %s', (formFactor) => {
  it.each([
    ['/no-such-screen', 'Nothing here'],
    ['/setup/curling', 'Nothing here'],
    ['/history/no-such-match', 'Match not found'],
    ['/confirm-delete?matchId=no-such-match', 'Match not found'],
    ['/scoreboard', 'No match in progress'],
    ['/menu', 'No match in progress'],
    ['/summary', 'No match in progress'],
    ['/confirm-end', 'No match in progress'],
    ['/confirm-abandon?sport=tennis', 'No match in progress'],
  ])('explains %s, and offers the way home', async (url, title) => {
    await launchApp({ formFactor, url });
    expect(getHeading(title)).toBeOnTheScreen();

    await pressButton('Choose a sport');

    expect(getHeading('Rallydot')).toBeOnTheScreen();
    expect(router.canGoBack()).toBe(false);
  });
});

describe('a link', () => {
  it('to a deleted match says that it was not found', async () => {
    const services = await launchApp();
    await playShortMatch();
    const [match] = services.database.query<{ id: string }>('SELECT id FROM matches');
    await pressButton('Done');
    await pressButton('History');
    await performAction(getButton(/Won 11-0/), 'delete');
    await confirmDialog('Delete');

    await openLink(`/history/${match?.id}`);

    expect(getHeading('Match not found')).toBeOnTheScreen();
  });

  it('to the Scoreboard does not reopen a match whose Summary was dismissed', async () => {
    await launchApp();
    await playShortMatch();
    await pressButton('Done');

    await openLink('/scoreboard');

    expect(getHeading('No match in progress')).toBeOnTheScreen();
  });

  it.each(['/scoreboard', '/summary'])('to %s continues the active match', async (url) => {
    await launchApp({ url, seed: seedActiveMatch });
    expect(getPoints()).toBe('2-1');

    await pressSystemBack();

    expect(getHeading('Rallydot')).toBeOnTheScreen();
  });
});

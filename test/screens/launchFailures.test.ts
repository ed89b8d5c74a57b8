import { screen } from '@testing-library/react-native';
import { clearFailures, failStatements, silenceWarnings } from '../app/faults';
import { FORM_FACTORS, launchApp } from '../app/launchApp';
import { doublePressButton, pressButton } from '../app/player';
import { getButton, getHeading, queryButton } from '../app/queries';
import type { StoreDriver } from '../storeDriver';

// Outside the router, the safe area provider renders nothing until the device reports its insets.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

async function seedActiveMatch(driver: StoreDriver): Promise<void> {
  await driver.startMatch({ sport: 'squash' });
  await driver.playEvents('mmo');
}

describe.each(FORM_FACTORS)('a launch on the %s', (formFactor) => {
  function launchWithFailingDatabase() {
    return launchApp({
      formFactor,
      async seed(driver) {
        await seedActiveMatch(driver);
        failStatements(driver.services, /PRAGMA/);
      },
    });
  }

  it('explains a database that will not open, for as long as it will not', async () => {
    await launchWithFailingDatabase();

    await pressButton('Try again');

    expect(getHeading('Couldn’t open your matches')).toBeOnTheScreen();
    expect(screen.queryByText(/Injected failure/)).toBeNull();
  });

  it('finds the match intact when Try again opens the database', async () => {
    const services = await launchWithFailingDatabase();
    clearFailures(services);

    await doublePressButton('Try again');

    expect(getButton(/^Resume Squash at 2-1/)).toBeOnTheScreen();
  });

  it('asks for an update, and writes nothing, when the database is newer', async () => {
    silenceWarnings();
    let fileBeforeLaunch: Uint8Array | undefined;

    const services = await launchApp({
      formFactor,
      async seed(driver) {
        await seedActiveMatch(driver);
        driver.services.database.query('PRAGMA user_version = 99');
        fileBeforeLaunch = driver.services.database.exportFile();
      },
    });

    expect(getHeading('Update Rallydot')).toBeOnTheScreen();
    expect(services.database.exportFile()).toEqual(fileBeforeLaunch);
  });

  it('opens the Sport Picker, and says so, when the active match is unreadable', async () => {
    await launchApp({
      formFactor,
      async seed(driver) {
        await seedActiveMatch(driver);
        driver.services.database.query("UPDATE matches SET rule_version = 'unknown'");
      },
    });

    expect(screen.getByText(/match can’t be read/)).toBeOnTheScreen();
    expect(queryButton(/^Resume/)).toBeNull();
  });
});

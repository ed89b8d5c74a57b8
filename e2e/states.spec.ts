import { type Page, expect, test } from '@playwright/test';
import { SCREEN_STATES } from './catalog';
import { SCOREBOARD_STATES } from './catalog/scoreboardStates';
import { type ScreenState, openState } from './catalog/screenState';
import { findLayoutFaults, findWatchScoreboardFaults } from './layout/findFaults';
import {
  COLOR_SCHEMES,
  SMALLEST_PHONE,
  WATCH_DIAMETERS,
  getWatchScreen,
  waitUntilSettled,
} from './support/app';
import { findAxeViolations } from './support/findAxeViolations';

const [SMALL_WATCH, LARGE_WATCH] = WATCH_DIAMETERS;

let page: Page;

/** The tests of a group only inspect the page, so they share one launch. */
function openStateOnce(state: ScreenState, watchDiameter?: number): void {
  test.describe.configure({ mode: 'default' });
  test.beforeAll(async ({ browser }) => {
    page = await browser.newPage({ viewport: SMALLEST_PHONE });
    await openState(page, state, watchDiameter);
  });
  test.afterAll(() => page.close());
}

for (const state of SCREEN_STATES) {
  test.describe(`${state.name} on the smallest phone`, () => {
    openStateOnce(state);

    test('has nothing clipped, overlapping or too small', async () => {
      const topLayer = page.getByRole('main').or(page.getByRole('dialog')).last();

      expect(await findLayoutFaults(state.getLayoutRoot?.(page) ?? topLayer)).toEqual([]);
    });

    for (const colorScheme of COLOR_SCHEMES) {
      test(`has no axe violation in the ${colorScheme} theme`, async () => {
        await page.emulateMedia({ colorScheme });
        await waitUntilSettled(page);

        expect(await findAxeViolations(page)).toEqual([]);
      });
    }
  });

  test.describe(`${state.name} on the watch at ${SMALL_WATCH}`, () => {
    openStateOnce(state, SMALL_WATCH);

    if (SCOREBOARD_STATES.includes(state)) {
      test('stays inside the circle without overlap', async () => {
        expect(await findWatchScoreboardFaults(page)).toEqual([]);
      });
    } else {
      test('has nothing clipped, overlapping or too small', async () => {
        const root = state.getLayoutRoot?.(page) ?? getWatchScreen(page);

        expect(await findLayoutFaults(root)).toEqual([]);
      });
    }

    test('has no axe violation', async () => {
      expect(await findAxeViolations(page)).toEqual([]);
    });
  });
}

for (const state of SCOREBOARD_STATES) {
  test.describe(`${state.name} on the watch at ${LARGE_WATCH}`, () => {
    openStateOnce(state, LARGE_WATCH);

    test('stays inside the circle without overlap', async () => {
      expect(await findWatchScoreboardFaults(page)).toEqual([]);
    });
  });
}

import { expect, test } from '@playwright/test';
import { strings } from '../../src/constants/strings';
import { openMenu } from '../catalog/steps';
import {
  WATCH_DIAMETERS,
  getButton,
  getHalf,
  getHeading,
  getHistoryRows,
  getWatchScreen,
  launchApp,
} from '../support/app';
import { expectNothingScored, launchAtOneAll } from '../support/oneAllMatch';
import { dragFinger, getPoint, swipeRight } from '../support/touch';

const WATCH = { watch: WATCH_DIAMETERS[0] };
/** Three dp outside Undo, whose radius is 24 dp. */
const MISS_RADIUS = 27;
/** Above and below Undo, where a half would otherwise be. */
const MISS_ANGLES = [-90, -60, 60, 90].map((degrees) => (degrees * Math.PI) / 180);

test('a sleeve dragged across both halves scores nothing', async ({ page }) => {
  await launchAtOneAll(page, WATCH);
  await dragFinger(page, await getPoint(getHalf(page, 'me'), 0.4), { x: 30, y: 120 });
  await dragFinger(page, await getPoint(getHalf(page, 'opp'), 0.6), { x: -30, y: -120 });

  await expectNothingScored(page);
});

test('the margin around Undo scores nothing', async ({ page }) => {
  await launchAtOneAll(page, WATCH);
  const { x, y } = await getPoint(getButton(page, strings.scoreboard.undo));
  // The mouse, because Chromium moves a touch that misses a button onto it.
  for (const angle of MISS_ANGLES) {
    await page.mouse.click(x + MISS_RADIUS * Math.cos(angle), y + MISS_RADIUS * Math.sin(angle));
  }

  await expectNothingScored(page);
});

test('a right swipe stays on the Scoreboard and scores nothing', async ({ page }) => {
  await launchAtOneAll(page, WATCH);
  await swipeRight(getHalf(page, 'me'));

  await expectNothingScored(page);
});

test('a right swipe closes the menu', async ({ page }) => {
  await launchAtOneAll(page, WATCH);
  await openMenu(page);
  await swipeRight(getWatchScreen(page));

  await expectNothingScored(page);
});

for (const route of ['/setup/tennis', '/settings']) {
  test(`a right swipe on ${route} goes back to the Sport Picker`, async ({ page }) => {
    await launchApp(page, route, WATCH);
    await swipeRight(getWatchScreen(page));

    await expect(getHeading(page, strings.appName)).toBeVisible();
  });
}

test('a right swipe on a History row goes back to the Sport Picker', async ({ page }) => {
  await launchApp(page, '/history', { ...WATCH, sample: 'history' });
  await swipeRight(getHistoryRows(page).first());

  await expect(getHeading(page, strings.appName)).toBeVisible();
});

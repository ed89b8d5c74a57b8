import { type Locator, expect, test } from '@playwright/test';
import { strings } from '../../src/constants/strings';
import {
  FORM_FACTORS,
  WATCH_DIAMETERS,
  expectPoints,
  getButton,
  getHalf,
  getHeading,
  getResumeCard,
  launchApp,
} from '../support/app';
import { expectNothingScored, launchAtOneAll } from '../support/oneAllMatch';
import { type Point, getPoint, swipeLeft } from '../support/touch';

/** The second tap follows as soon as `nextControl`, of the next screen, has appeared. */
async function doubleTap(point: Point, nextControl: Locator): Promise<void> {
  const page = nextControl.page();
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.touchscreen.tap(point.x, point.y);
  await page.clock.runFor(200);
  await nextControl.waitFor();
  await page.touchscreen.tap(point.x, point.y);
  await page.clock.resume();
}

// A paused clock keeps the two taps close in the app's time, however slow the machine is.
test.beforeEach(({ page }) => page.clock.install());

for (const { name, options } of FORM_FACTORS) {
  test(`a double tap on Resume scores nothing on the ${name}`, async ({ page }) => {
    await launchApp(page, '/', { ...options, match: 'badminton', rallies: 'mo' });

    await doubleTap(await getPoint(getResumeCard(page), 0.5, 0.05), getHalf(page, 'me'));

    await expectNothingScored(page);
  });

  test(`a double tap on Undo last point keeps the match open on the ${name}`, async ({ page }) => {
    await launchApp(page, '/', { ...options, match: 'squash', bestOf: 1, rallies: 'o'.repeat(11) });
    const undoWin = getButton(page, strings.summary.undoWin);
    await expect(undoWin).toBeEnabled();

    await doubleTap(await getPoint(undoWin), getHalf(page, 'opp'));

    await getButton(page, strings.scoreboard.undo).tap();
    await expectPoints(page, '0', '9');
  });
}

test('a double tap on End match does not confirm it on the watch', async ({ page }) => {
  await launchAtOneAll(page, { watch: WATCH_DIAMETERS[0] });
  await swipeLeft(getHalf(page, 'me'));
  const endMatch = getButton(page, strings.menu.endMatch);

  await doubleTap(await getPoint(endMatch, 0.68), getHeading(page, strings.confirmations.endTitle));

  await getButton(page, strings.cancel).tap();
  await expectNothingScored(page);
});

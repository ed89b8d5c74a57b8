import path from 'node:path';
import { type Page, test } from '@playwright/test';
import { SCREEN_STATES } from '../catalog';
import { openState } from '../catalog/screenState';
import {
  COLOR_SCHEMES,
  SMALLEST_PHONE,
  WATCH_DIAMETERS,
  getWatchScreen,
  waitUntilSettled,
} from '../support/app';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const PHONE_SIZES = [SMALLEST_PHONE, { width: 390, height: 844 }, { width: 430, height: 932 }];
const WATCH_SCROLL_RATIO = 0.7;

function getOutputPath(deviceName: string, fileName: string): string {
  return path.join(OUTPUT_DIRECTORY, deviceName, `${fileName}.png`);
}

/** Scrolls the topmost list to `offset`, and resolves to whether it moved. */
function scrollList(page: Page, offset: number): Promise<boolean> {
  return page.evaluate((top) => {
    const list = [...document.querySelectorAll('div')].findLast(
      (element) => element.checkVisibility() && getComputedStyle(element).overflowY === 'auto',
    );
    if (!list) return false;
    const previousTop = list.scrollTop;
    list.scrollTop = top;
    return list.scrollTop !== previousTop;
  }, offset);
}

for (const state of SCREEN_STATES) {
  test(`${state.name} on the phone`, async ({ page }) => {
    await openState(page, state);
    for (const size of PHONE_SIZES) {
      await page.setViewportSize(size);
      for (const colorScheme of COLOR_SCHEMES) {
        await page.emulateMedia({ colorScheme });
        await waitUntilSettled(page);
        const deviceName = `${size.width}x${size.height}-${colorScheme}`;
        await page.screenshot({ path: getOutputPath(deviceName, state.name) });
      }
    }
  });

  for (const diameter of WATCH_DIAMETERS) {
    test(`${state.name} on the watch at ${diameter}`, async ({ page }) => {
      await openState(page, state, diameter);
      await scrollList(page, 0);
      let scrollCount = 0;
      do {
        const fileName = scrollCount === 0 ? state.name : `${state.name}.scroll${scrollCount}`;
        await getWatchScreen(page).screenshot({
          path: getOutputPath(`watch-${diameter}`, fileName),
        });
        scrollCount += 1;
      } while (await scrollList(page, Math.round(scrollCount * diameter * WATCH_SCROLL_RATIO)));
    });
  }
}

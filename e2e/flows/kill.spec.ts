// This proves that the app commits a point before it shows it, not how a phone's storage behaves.
import { type BrowserContext, type Page, expect, test } from '@playwright/test';
import type { Side } from '../../src/scoring';
import { launchApp } from '../support/app';
import { launchProfile } from '../support/launchProfile';
import { tapRallies } from '../support/touch';

/** A first game of squash at 10-10. Alternate rallies never end it, so its points count them. */
const MATCH = { match: 'squash', rallies: 'mo'.repeat(10) } as const;
/** Each launch is killed once it has shown this many more points. */
const POINT_COUNTS_BEFORE_KILL = [1, 4, 9, 14];
const TAPS_PER_LAUNCH = 200;

async function readPointCount(page: Page): Promise<number> {
  const texts = await page.getByTestId('points').allTextContents();
  return texts.reduce((sum, text) => sum + Number(text), 0);
}

/** The page reports each total in the microtask that follows its rendering. */
async function observePointCount(page: Page, onChange: (pointCount: number) => void) {
  await page.exposeFunction('reportPointCount', onChange);
  await page.evaluate(() => {
    const digits = [...document.querySelectorAll('[data-testid=points]')];
    const observer = new MutationObserver(() => {
      const pointCount = digits.reduce((sum, { textContent }) => sum + Number(textContent), 0);
      Reflect.get(window, 'reportPointCount')(pointCount);
    });
    for (const element of digits) {
      observer.observe(element, { subtree: true, childList: true, characterData: true });
    }
  });
}

async function getBrowserProcessId(context: BrowserContext): Promise<number> {
  const session = await context.browser()?.newBrowserCDPSession();
  const response = await session?.send('SystemInfo.getProcessInfo');
  const processId = response?.processInfo.find(({ type }) => type === 'browser')?.id;
  if (!processId) throw new Error('SystemInfo.getProcessInfo lists no browser process');
  return processId;
}

/** Taps until `killAtCount` points show, kills Chromium, and resolves to the last count shown. */
async function tapUntilKilled(page: Page, initialCount: number, killAtCount: number) {
  const processId = await getBrowserProcessId(page.context());
  const closeEvent = page.context().waitForEvent('close');
  let shownCount = initialCount;
  await observePointCount(page, (pointCount) => {
    // Playwright makes Chromium a process group's leader, so this kills its renderers too.
    if (shownCount < killAtCount && pointCount >= killAtCount) process.kill(-processId, 'SIGKILL');
    shownCount = pointCount;
  });

  const rallyWinners = Array.from({ length: TAPS_PER_LAUNCH }, (_, index): Side =>
    (initialCount + index) % 2 === 0 ? 'me' : 'opp',
  );
  await expect(tapRallies(page, rallyWinners)).rejects.toThrow(/closed|crashed/);
  await closeEvent;
  expect(shownCount).toBeGreaterThanOrEqual(killAtCount);
  return shownCount;
}

test('every point that was shown survives SIGKILL during rapid taps', async ({ launchOptions }) => {
  let page = await launchProfile(launchOptions);
  await launchApp(page, '/scoreboard', MATCH);
  for (const pointCount of POINT_COUNTS_BEFORE_KILL) {
    const initialCount = await readPointCount(page);
    const shownCount = await tapUntilKilled(page, initialCount, initialCount + pointCount);

    page = await launchProfile(launchOptions);
    await launchApp(page, '/scoreboard', {});
    expect(await readPointCount(page)).toBeGreaterThanOrEqual(shownCount);
  }
  await page.context().close();
});

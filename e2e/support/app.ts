import { type Locator, type Page, expect } from '@playwright/test';
import type { LaunchOptions } from '../../dev/launchOptions';
import { strings } from '../../src/constants/strings';
import type { Side } from '../../src/scoring';

export const SMALLEST_PHONE = { width: 320, height: 568 };
export const WATCH_DIAMETERS = [192, 227] as const;
export const COLOR_SCHEMES = ['light', 'dark'] as const;

/** The launch options that select each layout. */
export const FORM_FACTORS = [
  { name: 'phone', options: {} },
  { name: 'watch', options: { watch: WATCH_DIAMETERS[0] } },
] as const;

const IDLE_FRAME_COUNT = 3;

function buildLaunchUrl(route: string, options: LaunchOptions): string {
  const entries = Object.entries(options).map(([name, value]) => [name, String(value)]);
  return `${route}?${new URLSearchParams(entries)}`;
}

/** Resolves once the fonts have loaded and the DOM has not changed for `IDLE_FRAME_COUNT` frames. */
export async function waitUntilSettled(page: Page): Promise<void> {
  await page.evaluate(async (frameCount) => {
    let remainingFrameCount = frameCount;
    const observer = new MutationObserver(() => (remainingFrameCount = frameCount));
    observer.observe(document.body, {
      subtree: true,
      childList: true,
      attributes: true,
      characterData: true,
    });
    for (; remainingFrameCount > 0; remainingFrameCount -= 1) {
      await document.fonts.ready;
      await new Promise(requestAnimationFrame);
    }
    observer.disconnect();
  }, IDLE_FRAME_COUNT);
}

/** Every screen has a button or a switch, so the first one marks the end of the launch. */
export async function launchApp(page: Page, route: string, options: LaunchOptions): Promise<void> {
  await page.goto(buildLaunchUrl(route, options));
  await expect(page.getByRole('button').or(page.getByRole('switch')).first()).toBeVisible();
  await waitUntilSettled(page);
}

/** A string must match the whole name. */
export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getHeading(page: Page, name: string): Locator {
  return page.getByRole('heading', { name, exact: true });
}

export function getResumeCard(page: Page): Locator {
  return getButton(page, /^Resume .+ at /);
}

export function getHistoryRows(page: Page): Locator {
  return getButton(page, /\. (Won|Lost|Abandoned) /);
}

export function getHalf(page: Page, side: Side): Locator {
  return getButton(page, strings.scoreboard.rallyWonBy[side]);
}

export function getWatchScreen(page: Page): Locator {
  return page.getByTestId('watch-screen');
}

export async function expectPoints(page: Page, me: string, opp: string): Promise<void> {
  await expect(page.getByTestId('points')).toHaveText([me, opp]);
}

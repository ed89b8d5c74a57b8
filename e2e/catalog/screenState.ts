import { type Locator, type Page, expect } from '@playwright/test';
import type { LaunchOptions } from '../../dev/launchOptions';
import { launchApp, waitUntilSettled } from '../support/app';

export interface ScreenState {
  /** Also the name of its screenshots. */
  readonly name: string;
  readonly route: string;
  readonly options?: LaunchOptions;
  /** Visible texts or labels, on the phone and on the watch, that prove the state was reached. */
  readonly expectedTexts: readonly string[];
  runSteps?(page: Page): Promise<void>;
  /** Limits the layout checks, where the rest of the screen is clipped on purpose. */
  getLayoutRoot?(page: Page): Locator;
}

const LAUNCH_DATE = '2026-10-15T18:30';
const SUSPENDED_TIMEOUT_MS = 5_000;

/** Keeps a message or pending metrics on the screen, however long the inspection takes. */
async function suspendLongTimeouts(page: Page): Promise<void> {
  await page.addInitScript((minimumDelayMs) => {
    const { setTimeout } = window;
    Object.assign(window, {
      setTimeout: (handler: TimerHandler, delayMs = 0, ...args: unknown[]) =>
        delayMs < minimumDelayMs ? setTimeout(handler, delayMs, ...args) : 0,
    });
  }, SUSPENDED_TIMEOUT_MS);
}

/** Drives the app to `state`, on a watch if `watchDiameter` is given. */
export async function openState(
  page: Page,
  state: ScreenState,
  watchDiameter?: number,
): Promise<void> {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await suspendLongTimeouts(page);
  await launchApp(page, state.route, {
    date: LAUNCH_DATE,
    ...state.options,
    ...(watchDiameter && { watch: watchDiameter }),
  });
  await state.runSteps?.(page);
  for (const text of state.expectedTexts) {
    const matches = page.getByText(text).or(page.getByLabel(text));
    await expect(matches.filter({ visible: true }).first()).toBeVisible();
  }
  await waitUntilSettled(page);
}

import type { Page } from '@playwright/test';
import type { LaunchOptions } from '../../dev/launchOptions';
import { strings } from '../../src/constants/strings';
import { expectPoints, getButton, launchApp, waitUntilSettled } from './app';
import { playRallies } from './playMatch';

export async function launchAtOneAll(page: Page, options: LaunchOptions): Promise<void> {
  await launchApp(page, '/scoreboard', { ...options, match: 'badminton', rallies: 'mo' });
}

/**
 * Asserts that nothing was scored since `launchAtOneAll`, and that taps still count. Commands apply
 * in order, so Undo reaches 1-0 only if no rally is queued before it.
 */
export async function expectNothingScored(page: Page): Promise<void> {
  await getButton(page, strings.scoreboard.undo).tap();
  await expectPoints(page, '1', '0');
  await waitUntilSettled(page);
  await playRallies(page, 'mmo');
  await expectPoints(page, '3', '1');
}

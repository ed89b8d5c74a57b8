import { type Page, expect } from '@playwright/test';
import { strings } from '../../src/constants/strings';
import { getButton, getHalf, getHistoryRows, waitUntilSettled } from '../support/app';
import { swipeLeft } from '../support/touch';

/** The watch has no menu button, and the swipe works on both layouts. */
export async function openMenu(page: Page): Promise<void> {
  await swipeLeft(getHalf(page, 'me'));
  await expect(getButton(page, strings.menu.resumeLater)).toBeVisible();
}

async function waitForConfirmation(page: Page, confirmLabel: string): Promise<void> {
  await expect(getButton(page, strings.cancel)).toBeVisible();
  await expect(getButton(page, confirmLabel)).toBeEnabled();
}

export async function requestEnd(page: Page): Promise<void> {
  await openMenu(page);
  await getButton(page, strings.menu.endMatch).tap();
  await waitForConfirmation(page, strings.menu.endMatch);
}

async function endMatch(page: Page): Promise<void> {
  await requestEnd(page);
  await getButton(page, strings.menu.endMatch).tap();
}

export async function waitForSummary(page: Page): Promise<void> {
  await expect(getButton(page, strings.summary.done)).toBeEnabled();
}

export async function abandonMatch(page: Page): Promise<void> {
  await endMatch(page);
  await waitForSummary(page);
}

export async function swipeFirstRow(page: Page): Promise<void> {
  await swipeLeft(getHistoryRows(page).first());
  await expect(getButton(page, strings.history.delete)).toBeEnabled();
  await waitUntilSettled(page);
}

export async function requestDelete(page: Page): Promise<void> {
  await swipeFirstRow(page);
  await getButton(page, strings.history.delete).tap();
  await waitForConfirmation(page, strings.history.delete);
}

export async function deleteFirstRow(page: Page): Promise<void> {
  await requestDelete(page);
  await getButton(page, strings.history.delete).tap();
}

export async function pressStart(page: Page): Promise<void> {
  await getButton(page, strings.setup.start).tap();
}

export async function requestAbandon(page: Page): Promise<void> {
  await pressStart(page);
  await waitForConfirmation(page, strings.confirmations.abandon);
}

export async function toggleWorkout(page: Page): Promise<void> {
  await page.getByRole('switch', { name: strings.setup.recordWorkout }).tap();
}

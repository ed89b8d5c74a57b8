import { type Page, expect } from '@playwright/test';
import { sportNames } from '../../src/constants/sportStrings';
import type { Side, Sport } from '../../src/scoring';
import { parseRallies } from '../../test/rallies';
import { pressStart } from '../catalog/steps';
import { expectPoints, getButton, getHalf, waitUntilSettled } from './app';
import { tapRallies } from './touch';

export async function openSetup(page: Page, sport: Sport): Promise<void> {
  await getButton(page, new RegExp(`^${sportNames[sport]}`)).tap();
}

export async function startMatch(page: Page): Promise<void> {
  await pressStart(page);
  await expectPoints(page, '0', '0');
  await waitUntilSettled(page);
}

/** In `codes`, `m` is a rally won by me and `o` by the opponent. */
export async function playRallies(page: Page, codes: string): Promise<void> {
  const rallyWinners = parseRallies(codes).map(({ side }) => side);
  await tapRallies(page, rallyWinners);
}

export async function expectGames(page: Page, side: Side, gameCount: number): Promise<void> {
  await expect(getHalf(page, side)).toContainText(new RegExp(`Games\\s*${gameCount}`));
}

import { expect, test } from '@playwright/test';
import { strings } from '../../src/constants/strings';
import { SPORTS, type Sport } from '../../src/scoring';
import { waitForSummary } from '../catalog/steps';
import { getButton, getHistoryRows, launchApp } from '../support/app';
import { openSetup, playRallies, startMatch } from '../support/playMatch';

interface FullMatch {
  readonly rallies: string;
  readonly result: 'won' | 'lost';
  readonly score: string;
}

const winRallies = (count: number) => 'm'.repeat(count);
const loseRallies = (count: number) => 'o'.repeat(count);

/** In each sport's default format, with me serving first. */
const FULL_MATCHES: Readonly<Record<Sport, FullMatch>> = {
  tennis: { rallies: loseRallies(4) + winRallies(48), result: 'won', score: '6-1, 6-0' },
  padel: { rallies: `${'mo'.repeat(5)}m${loseRallies(48)}`, result: 'lost', score: '1-6, 0-6' },
  beachTennis: {
    rallies: winRallies(24) + loseRallies(25) + winRallies(10),
    result: 'won',
    score: '6-0, 0-6, [10-1]',
  },
  badminton: { rallies: loseRallies(2) + winRallies(42), result: 'won', score: '21-2, 21-0' },
  squash: { rallies: winRallies(9) + loseRallies(33), result: 'lost', score: '9-11, 0-11, 0-11' },
  tableTennis: {
    rallies: 'mo'.repeat(10) + winRallies(24),
    result: 'won',
    score: '12-10, 11-0, 11-0',
  },
  pickleball: { rallies: loseRallies(3) + winRallies(13), result: 'won', score: '11-2' },
  racquetball: {
    rallies: winRallies(15) + loseRallies(27),
    result: 'lost',
    score: '15-0, 0-15, 0-11',
  },
};

for (const sport of SPORTS) {
  test(`a match of ${sport} runs from the Sport Picker to its Summary and History`, async ({
    page,
  }) => {
    const { rallies, result, score } = FULL_MATCHES[sport];
    await launchApp(page, '/', { date: '2026-10-15T18:30' });
    await openSetup(page, sport);
    await startMatch(page);
    await playRallies(page, rallies);

    await waitForSummary(page);
    await expect(page.getByText(strings.summary.headlines[result])).toBeVisible();
    await getButton(page, strings.summary.done).tap();
    await getButton(page, /^History/).tap();
    await expect(getHistoryRows(page)).toContainText(score);
  });
}

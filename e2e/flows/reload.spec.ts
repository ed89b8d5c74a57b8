import { expect, test } from '@playwright/test';
import { strings } from '../../src/constants/strings';
import { deleteFirstRow, waitForSummary } from '../catalog/steps';
import {
  FORM_FACTORS,
  expectPoints,
  getButton,
  getHistoryRows,
  getResumeCard,
  launchApp,
  waitUntilSettled,
} from '../support/app';
import { openSetup, playRallies, startMatch } from '../support/playMatch';

for (const { name, options } of FORM_FACTORS) {
  test(`acceptance check 9 on the ${name}: a match at 3-2 resumes after a reload`, async ({
    page,
  }) => {
    await launchApp(page, '/', options);
    await openSetup(page, 'badminton');
    await startMatch(page);
    await playRallies(page, 'momom');
    await expectPoints(page, '3', '2');

    await launchApp(page, '/', options);
    await expect(getResumeCard(page)).toHaveAccessibleName(/Badminton at 3-2\./);
    await getResumeCard(page).tap();
    await expectPoints(page, '3', '2');
    await waitUntilSettled(page);
    await playRallies(page, 'm');

    await expectPoints(page, '4', '2');
  });

  test(`acceptance check 11 on the ${name}: a deleted match stays deleted after a reload`, async ({
    page,
  }) => {
    await launchApp(page, '/', { ...options, match: 'pickleball', rallies: 'm'.repeat(11) });
    await waitForSummary(page);
    await getButton(page, strings.summary.done).tap();
    await getButton(page, /^History/).tap();
    await expect(getHistoryRows(page)).toHaveAccessibleName(/^Pickleball.+Won 11-0/);
    await deleteFirstRow(page);
    await expect(page.getByText(strings.history.emptyTitle)).toBeVisible();

    await launchApp(page, '/history', options);

    await expect(page.getByText(strings.history.emptyTitle)).toBeVisible();
  });
}

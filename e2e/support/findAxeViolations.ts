import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { getHalf, getHistoryRows, getResumeCard } from './app';

/**
 * This rule expects a button's name to quote all of its visible text. A half, the Resume card and a
 * History row show a score table, which their name or value puts into a sentence instead.
 */
const LABEL_IN_NAME_RULE = 'label-content-name-mismatch';

async function isScoreButton(page: Page, selector: string): Promise<boolean> {
  const scoreButtons = getHalf(page, 'me')
    .or(getHalf(page, 'opp'))
    .or(getResumeCard(page))
    .or(getHistoryRows(page));
  return (await page.locator(selector).and(scoreButtons).count()) > 0;
}

/** Runs all of axe's default rules, and returns a line for each element that violates one. */
export async function findAxeViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    // Legacy mode opens no second page, which only cross-origin frames need.
    .setLegacyMode()
    .analyze();

  const lines: string[] = [];
  for (const { id, nodes } of violations) {
    for (const { target, html, failureSummary } of nodes) {
      if (id === LABEL_IN_NAME_RULE && (await isScoreButton(page, target.join()))) continue;
      lines.push(`${id}: ${failureSummary} ${html}`);
    }
  }
  return lines;
}

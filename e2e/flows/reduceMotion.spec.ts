import { type Page, expect, test } from '@playwright/test';
import { expectPoints, launchApp } from '../support/app';
import { playRallies } from '../support/playMatch';

/** Plays a rally that moves the serve dot across, and counts the positions that the dot takes. */
async function countDotPositions(page: Page): Promise<number> {
  await page.clock.install({ time: 0 });
  await launchApp(page, '/scoreboard', { match: 'tennis' });
  const positions = await page.getByTestId('serve-dot-right').evaluateHandle((dot) => {
    const transforms = new Set([dot.style.transform]);
    const observer = new MutationObserver(() => transforms.add(dot.style.transform));
    observer.observe(dot, { attributeFilter: ['style'] });
    return transforms;
  });
  // The paused clock runs every frame of the animation, however busy the machine is.
  await page.clock.pauseAt('1970-01-01T00:10:00Z');
  await playRallies(page, 'm');
  await expectPoints(page, '15', '0');
  await page.clock.runFor(1_000);
  return positions.evaluate((transforms) => transforms.size);
}

test('the serve dot slides to its position', async ({ page }) => {
  expect(await countDotPositions(page)).toBeGreaterThan(2);
});

test('the serve dot jumps to its position with Reduce Motion', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });

  expect(await countDotPositions(page)).toBe(2);
});

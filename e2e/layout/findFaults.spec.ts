// Each test breaks a correct Scoreboard with CSS, to prove that the layout tests can fail.
import { expect, test } from '@playwright/test';
import { getState } from '../catalog';
import { openState } from '../catalog/screenState';
import { SMALLEST_PHONE, WATCH_DIAMETERS } from '../support/app';
import { findLayoutFaults, findWatchScoreboardFaults } from './findFaults';

const STATE = getState('scoreboard-advantage');
const POINTS = '[data-testid=points]';
const DOT = '[data-testid^=serve-dot]';
const HINT = '[data-testid=hint-line] [dir=auto]';
const UNDO = '[aria-label=Undo]';

const PHONE_CASES = [
  {
    name: 'text outside the window',
    css: `${HINT} { translate: 200px }`,
    expectedFault: /^text "Advantage" is clipped$/,
  },
  {
    name: 'text cut by an ellipsis',
    css: `${HINT} { width: 60px; white-space: nowrap; overflow: hidden; text-overflow: ellipsis }`,
    expectedFault: /^text "Advantage" is clipped$/,
  },
  {
    name: 'a word that wraps',
    css: `${HINT} { width: 90px }`,
    expectedFault: /^text "Advantage" wraps inside a word$/,
  },
  {
    name: 'a small target',
    css: `${UNDO} { scale: 0.75 }`,
    expectedFault: /^control "Undo" is under 48 dp$/,
  },
  {
    name: 'overlapping controls',
    css: `${UNDO} { translate: 0 -40px }`,
    expectedFault: /^control "Rally won by opponent" overlaps control "Undo"$/,
  },
  {
    name: 'a serve dot on the digits',
    css: `${DOT} { transform: translateY(50px) !important }`,
    expectedFault: /^text "AD" overlaps dot/,
  },
];

const WATCH_CASES = [
  {
    name: 'digits in a corner of the square',
    css: `${POINTS} { translate: 62px 20px }`,
    expectedFault: /^text "AD" leaves the circle$/,
  },
  {
    name: 'a control in a corner of the square',
    css: `${UNDO} { translate: 0 -50px }`,
    expectedFault: /^control "Undo" leaves the circle$/,
  },
  {
    name: 'text under a control',
    css: `${HINT} { translate: -50px }`,
    expectedFault: /^text "Advantage" overlaps control "Undo"$/,
  },
  {
    name: 'digits on the small type',
    css: `${POINTS} { translate: 0 14px }`,
    expectedFault: /^text ".+" overlaps text "AD"$/,
  },
];

test.use({ viewport: SMALLEST_PHONE });

for (const { name, css, expectedFault } of PHONE_CASES) {
  test(`the phone check reports ${name}`, async ({ page }) => {
    await openState(page, STATE);
    await page.addStyleTag({ content: css });

    const faults = await findLayoutFaults(page.getByRole('main'));
    expect(faults).toContainEqual(expect.stringMatching(expectedFault));
  });
}

for (const { name, css, expectedFault } of WATCH_CASES) {
  test(`the watch check reports ${name}`, async ({ page }) => {
    await openState(page, STATE, WATCH_DIAMETERS[0]);
    await page.addStyleTag({ content: css });

    const faults = await findWatchScoreboardFaults(page);
    expect(faults).toContainEqual(expect.stringMatching(expectedFault));
  });
}

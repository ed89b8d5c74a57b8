import { type Page, expect, test } from '@playwright/test';
import { strings } from '../../src/constants/strings';
import { FORM_FACTORS, expectPoints, getButton, getHalf, launchApp } from '../support/app';
import { expectNothingScored, launchAtOneAll } from '../support/oneAllMatch';
import {
  type Point,
  dispatchTouch,
  dragFinger,
  getHalfCenters,
  getPoint,
  openTouchSession,
  swipeLeft,
} from '../support/touch';

async function expectMenu(page: Page): Promise<void> {
  await expect(getButton(page, strings.menu.resumeLater)).toBeVisible();
}

async function closeMenu(page: Page): Promise<void> {
  await getButton(page, strings.back).tap();
}

/** The fingers land one after another, and lift in the same order. */
async function tapWithFingers(page: Page, points: readonly Point[]): Promise<void> {
  const session = await openTouchSession(page);
  const touches = points.map((point, id) => ({ ...point, id }));
  await Promise.all([
    ...touches.map((_, index) => dispatchTouch(session, 'touchStart', touches.slice(0, index + 1))),
    ...touches.map((touch) => dispatchTouch(session, 'touchEnd', [touch])),
  ]);
}

for (const { name, options } of FORM_FACTORS) {
  test.describe(`on the ${name}`, () => {
    test('taps sent without any pause all count', async ({ page }) => {
      await launchApp(page, '/scoreboard', { ...options, match: 'squash' });
      const { me, opp } = await getHalfCenters(page);
      const session = await openTouchSession(page);
      const points = [...Array<Point>(10).fill(me), ...Array<Point>(10).fill(opp), me, opp, opp];

      await Promise.all(
        points.flatMap((point) => [
          dispatchTouch(session, 'touchStart', [{ ...point, id: 0 }]),
          dispatchTouch(session, 'touchEnd', []),
        ]),
      );

      await expectPoints(page, '11', '12');
    });

    test('both clicks of a double click count', async ({ page }) => {
      await launchAtOneAll(page, options);
      await getHalf(page, 'opp').dblclick();

      await expectPoints(page, '1', '3');
    });

    test('a drag within a half scores nothing', async ({ page }) => {
      await launchAtOneAll(page, options);
      await dragFinger(page, await getPoint(getHalf(page, 'me'), 0.3), { x: 80, y: 10 });

      await expectNothingScored(page);
    });

    test('a long press opens the menu and scores nothing', async ({ page }) => {
      await launchAtOneAll(page, options);
      const session = await openTouchSession(page);
      const point = await getPoint(getHalf(page, 'me'));
      await dispatchTouch(session, 'touchStart', [{ ...point, id: 0 }]);
      await expectMenu(page);
      await dispatchTouch(session, 'touchEnd', []);
      await closeMenu(page);

      await expectNothingScored(page);
    });

    test('a left swipe opens the menu and scores nothing', async ({ page }) => {
      await launchAtOneAll(page, options);
      await swipeLeft(getHalf(page, 'opp'));
      await expectMenu(page);
      await closeMenu(page);

      await expectNothingScored(page);
    });

    test('two fingers on one half score nothing', async ({ page }) => {
      await launchAtOneAll(page, options);
      const { me } = await getHalfCenters(page);
      await tapWithFingers(page, [me, { ...me, x: me.x + 30 }]);

      await expectNothingScored(page);
    });

    test('a finger on each half scores nothing', async ({ page }) => {
      await launchAtOneAll(page, options);
      const { me, opp } = await getHalfCenters(page);
      await tapWithFingers(page, [me, opp]);

      await expectNothingScored(page);
    });

    test('a second finger beside one that drags scores nothing', async ({ page }) => {
      await launchAtOneAll(page, options);
      const { me, opp } = await getHalfCenters(page);
      const session = await openTouchSession(page);
      const draggedTouch = { x: me.x + 40, y: me.y, id: 0 };
      await Promise.all([
        dispatchTouch(session, 'touchStart', [{ ...me, id: 0 }]),
        dispatchTouch(session, 'touchMove', [draggedTouch]),
        dispatchTouch(session, 'touchStart', [draggedTouch, { ...opp, id: 1 }]),
        dispatchTouch(session, 'touchEnd', []),
      ]);

      await expectNothingScored(page);
    });

    test('three fingers across both halves score nothing', async ({ page }) => {
      await launchAtOneAll(page, options);
      const { me, opp } = await getHalfCenters(page);
      await tapWithFingers(page, [me, { ...me, x: me.x + 30 }, opp]);

      await expectNothingScored(page);
    });
  });
}

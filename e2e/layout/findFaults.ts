import type { Locator, Page } from '@playwright/test';
import { strings } from '../../src/constants/strings';
import { getWatchScreen } from '../support/app';
import { type LayoutItem, measureLayout } from './measureLayout';
import { TOLERANCE_PX, getDistance, isInsideBox, isInsideCircle } from './shapes';

const MIN_TARGET_SIZE = 48;
const HALF_LABELS: readonly string[] = Object.values(strings.scoreboard.rallyWonBy);

function describeItem({ kind, name }: LayoutItem): string {
  return `${kind} "${name.trim()}"`;
}

function isHalf({ name }: LayoutItem): boolean {
  return HALF_LABELS.includes(name);
}

function listItemFaults(item: LayoutItem): string[] {
  const isClipped = item.shapes.some((shape) => !isInsideBox(shape, item.clipBox));
  const isUndersized =
    item.kind === 'control' &&
    item.shapes.some(
      ({ left, top, right, bottom }) =>
        Math.min(right - left, bottom - top) < MIN_TARGET_SIZE - TOLERANCE_PX,
    );
  return [
    isClipped && 'is clipped',
    isUndersized && `is under ${MIN_TARGET_SIZE} dp`,
    item.hasBrokenWord && 'wraps inside a word',
  ].flatMap((fault) => (fault ? [`${describeItem(item)} ${fault}`] : []));
}

function hasOverlap(first: LayoutItem, second: LayoutItem): boolean {
  // Glyphs of adjoining texts may share an edge. The serve dot may not.
  const minimumDistance = first.kind === 'dot' || second.kind === 'dot' ? 1 : -TOLERANCE_PX;
  return first.shapes.some((a) => second.shapes.some((b) => getDistance(a, b) < minimumDistance));
}

/** A scroll view clips its content, so only items of the same one can overlap. */
function listOverlaps(items: readonly LayoutItem[], isExempt: (item: LayoutItem) => boolean) {
  return items.flatMap((first, index) =>
    items
      .slice(index + 1)
      .filter(
        (second) =>
          !isExempt(first) &&
          !isExempt(second) &&
          second.scrollViewIndex === first.scrollViewIndex &&
          !second.ancestorIndexes.includes(index) &&
          hasOverlap(first, second),
      )
      .map((second) => `${describeItem(first)} overlaps ${describeItem(second)}`),
  );
}

/** Lists what is clipped, too small or overlapping in `root`. */
export async function findLayoutFaults(root: Locator): Promise<string[]> {
  const items = await measureLayout(root);
  return [...items.flatMap(listItemFaults), ...listOverlaps(items, () => false)];
}

/** Adds what leaves the circle. The halves fill the square, and lie under the edge controls. */
export async function findWatchScoreboardFaults(page: Page): Promise<string[]> {
  const box = await getWatchScreen(page).boundingBox();
  if (!box) throw new Error('The watch screen has no bounding box');
  const radius = box.width / 2;
  const circle = { x: box.x + radius, y: box.y + radius, radius };
  const items = await measureLayout(getWatchScreen(page));

  const circleFaults = items
    .filter((item) => !isHalf(item) && !item.shapes.every((shape) => isInsideCircle(shape, circle)))
    .map((item) => `${describeItem(item)} leaves the circle`);
  return [...circleFaults, ...items.flatMap(listItemFaults), ...listOverlaps(items, isHalf)];
}

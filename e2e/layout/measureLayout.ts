import type { Locator } from '@playwright/test';
import type { Box, Shape } from './shapes';

export interface LayoutItem {
  readonly kind: 'text' | 'control' | 'dot' | 'mark';
  readonly name: string;
  /** One for each glyph of a text, and the outline of anything else. */
  readonly shapes: readonly Shape[];
  /** The area that the window and the ancestors leave visible, at any scroll offset. */
  readonly clipBox: Box;
  /** Identifies the enclosing scroll view; -1 when there is none. */
  readonly scrollViewIndex: number;
  /** The indexes of the items that contain this one. */
  readonly ancestorIndexes: readonly number[];
  readonly hasBrokenWord: boolean;
}

/** Runs in the page, so it can use nothing else of this module. */
function collectItems(root: Element): LayoutItem[] {
  const selectors = {
    control: '[role=button], [role=radio], [role=switch]',
    dot: '[data-testid^=serve-dot]',
    mark: '[role=img]',
  };
  const items: LayoutItem[] = [];
  const scrollViews: Element[] = [];
  const canvas = document.createElement('canvas').getContext('2d') as CanvasRenderingContext2D;
  type Scope = Pick<LayoutItem, 'clipBox' | 'scrollViewIndex' | 'ancestorIndexes'>;

  /** A glyph is as wide as its advance and as tall as its ink, which its line box far exceeds. */
  function measureText(node: Text, parent: Element) {
    const { fontWeight, fontSize, fontFamily } = getComputedStyle(parent);
    canvas.font = `${fontWeight} ${fontSize} ${fontFamily}`;
    const range = document.createRange();
    const shapes: Shape[] = [];
    let hasBrokenWord = false;
    // A hyphen ends a word: Chromium may wrap inside 10-12, which Unicode's line breaking forbids.
    for (const word of node.data.matchAll(/[^\s-]+-?|-/gu)) {
      const lineTops = new Set<number>();
      for (const { 0: glyph, index } of word[0].matchAll(/./gu)) {
        range.setStart(node, word.index + index);
        range.setEnd(node, word.index + index + glyph.length);
        const rects = [...range.getClientRects()];
        const { left, right, top } = rects.at(-1) ?? range.getBoundingClientRect();
        const metrics = canvas.measureText(glyph);
        const baseline = top + metrics.fontBoundingBoxAscent;
        const bottom = baseline + metrics.actualBoundingBoxDescent;
        shapes.push({
          left,
          right,
          top: baseline - metrics.actualBoundingBoxAscent,
          bottom,
          radius: 0,
        });
        lineTops.add(top);
      }
      hasBrokenWord ||= lineTops.size > 1;
    }
    return { shapes, hasBrokenWord };
  }

  function measureOutline(element: Element): Shape {
    const { left, top, right, bottom, width, height } = element.getBoundingClientRect();
    const cornerRadius = parseFloat(getComputedStyle(element).borderTopLeftRadius);
    return { left, top, right, bottom, radius: Math.min(cornerRadius, width / 2, height / 2) };
  }

  function narrowScope(element: Element, scope: Scope): Scope {
    const { overflowX, overflowY } = getComputedStyle(element);
    if (overflowX === 'visible') return scope;
    const box = element.getBoundingClientRect();
    const clipBox = {
      left: Math.max(scope.clipBox.left, box.left),
      right: Math.min(scope.clipBox.right, box.right),
      top: Math.max(scope.clipBox.top, box.top),
      bottom: Math.min(scope.clipBox.bottom, box.bottom),
    };
    if (overflowY !== 'auto') return { ...scope, clipBox };
    clipBox.top -= element.scrollTop;
    clipBox.bottom += element.scrollHeight - element.clientHeight - element.scrollTop;
    return { ...scope, clipBox, scrollViewIndex: scrollViews.push(element) - 1 };
  }

  function visitElement(element: Element, parentScope: Scope): void {
    if (element.ariaHidden === 'true' || getComputedStyle(element).display === 'none') return;
    let scope = narrowScope(element, parentScope);
    for (const kind of ['control', 'dot', 'mark'] as const) {
      if (!element.matches(selectors[kind])) continue;
      const name = element.ariaLabel ?? element.getAttribute('data-testid') ?? element.textContent;
      const shapes = [measureOutline(element)];
      scope = { ...scope, ancestorIndexes: [...scope.ancestorIndexes, items.length] };
      items.push({ ...parentScope, kind, name, shapes, hasBrokenWord: false });
    }
    for (const child of element.childNodes) {
      if (child instanceof Element) visitElement(child, scope);
      if (child instanceof Text && child.data.trim()) {
        items.push({ ...scope, kind: 'text', name: child.data, ...measureText(child, element) });
      }
    }
  }

  const clipBox = { left: 0, top: 0, right: innerWidth, bottom: innerHeight };
  visitElement(root, { clipBox, scrollViewIndex: -1, ancestorIndexes: [] });
  return items;
}

/** Measures the texts, controls and marks in `root`, less what is hidden from screen readers. */
export async function measureLayout(root: Locator): Promise<LayoutItem[]> {
  const items = await root.evaluate(collectItems);
  if (items.length === 0) throw new Error(`${root} has nothing to measure`);
  return items;
}

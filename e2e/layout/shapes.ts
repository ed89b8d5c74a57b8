export interface Box {
  readonly left: number;
  readonly top: number;
  readonly right: number;
  readonly bottom: number;
}

/** A box with rounded corners. */
export interface Shape extends Box {
  readonly radius: number;
}

export interface Circle {
  readonly x: number;
  readonly y: number;
  readonly radius: number;
}

/** Absorbs the rounding of subpixel positions. */
export const TOLERANCE_PX = 0.5;

/** The box between the centers of the corner arcs. */
function getInnerBox({ left, top, right, bottom, radius }: Shape): Box {
  return { left: left + radius, top: top + radius, right: right - radius, bottom: bottom - radius };
}

/** Negative when the shapes overlap. */
export function getDistance(first: Shape, second: Shape): number {
  const a = getInnerBox(first);
  const b = getInnerBox(second);
  const xGap = Math.max(a.left - b.right, b.left - a.right);
  const yGap = Math.max(a.top - b.bottom, b.top - a.bottom);
  const innerDistance = xGap > 0 && yGap > 0 ? Math.hypot(xGap, yGap) : Math.max(xGap, yGap);
  return innerDistance - first.radius - second.radius;
}

export function isInsideBox(shape: Shape, box: Box): boolean {
  const excess = Math.max(
    box.left - shape.left,
    box.top - shape.top,
    shape.right - box.right,
    shape.bottom - box.bottom,
  );
  return excess <= TOLERANCE_PX;
}

export function isInsideCircle(shape: Shape, { x, y, radius }: Circle): boolean {
  const { left, top, right, bottom } = getInnerBox(shape);
  const farthestDistance = Math.hypot(Math.max(x - left, right - x), Math.max(y - top, bottom - y));
  return farthestDistance + shape.radius <= radius + TOLERANCE_PX;
}

import type { BySide, MatchStatistics } from '../scoring';

/** Keeps the stroke at the highest and lowest lead inside the chart. */
const VERTICAL_PADDING = 2;

export interface MomentumGeometry {
  /** SVG paths of the stretches in which each side leads. */
  readonly paths: BySide<{ readonly line: string; readonly area: string }>;
  /** The level line, and a divider between each two sets. */
  readonly gridPath: string;
  readonly setWidths: readonly number[];
  readonly biggestLeads: BySide<number>;
}

/** `momentum` must hold at least one rally. My lead points up. */
export function getMomentumGeometry(
  { momentum, setStartIndexes }: MatchStatistics,
  width: number,
  height: number,
): MomentumGeometry {
  const leads = [0, ...momentum];
  const biggestLeads = { me: Math.max(...leads), opp: Math.abs(Math.min(...leads)) };
  const leadHeight = (height - 2 * VERTICAL_PADDING) / (biggestLeads.me + biggestLeads.opp);
  const getX = (index: number) => (width * index) / momentum.length;
  const getY = (lead: number) => VERTICAL_PADDING + (biggestLeads.me - lead) * leadHeight;
  const formatPoint = (index: number, lead: number) =>
    `${getX(index).toFixed(1)} ${getY(lead).toFixed(1)}`;

  // The lead moves by one, so it changes sides only at a point on the level line.
  function createPaths(sign: 1 | -1) {
    const segments = momentum.map((lead, index) => {
      const previousLead = leads[index] ?? 0;
      const isLeading = sign * (previousLead + lead) > 0;
      return isLeading
        ? `M${formatPoint(index, previousLead)}L${formatPoint(index + 1, lead)}`
        : '';
    });
    const outline = leads.map((lead, index) => formatPoint(index, sign * lead > 0 ? lead : 0));
    return { line: segments.join(''), area: `M${outline.join('L')}V${getY(0)}Z` };
  }

  const dividers = setStartIndexes.slice(1).map((index) => `M${getX(index)} 0V${height}`);
  return {
    paths: { me: createPaths(1), opp: createPaths(-1) },
    gridPath: `M0 ${getY(0)}H${width}${dividers.join('')}`,
    setWidths: setStartIndexes.map((start, index) =>
      getX((setStartIndexes[index + 1] ?? momentum.length) - start),
    ),
    biggestLeads,
  };
}

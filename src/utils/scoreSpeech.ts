import { hintTexts } from '../constants/sportStrings';
import { strings } from '../constants/strings';
import { SIDES, type Side, countSetsWon, hasSets } from '../scoring';
import type { MatchDetail } from '../services/match/matchDetail';
import { getHintLineContent } from './hintLine';
import { formatPoints } from './scoreFormat';

/** For screen readers, for example "40, 5 games, 1 set, serving from the left". */
export function describeSide(match: MatchDetail, side: Side): string {
  const { games, sets, server, serveSide } = match.score;
  const points = formatPoints(match)[side];
  const parts = [
    points === strings.score.advantage ? hintTexts.advantage : points,
    strings.score.gameCount(games[side]),
  ];
  if (hasSets(match.ruleVersion)) parts.push(strings.score.setCount(countSetsWon(sets)[side]));
  if (server === side) {
    parts.push(serveSide ? strings.score.servingFrom(serveSide) : strings.score.serving);
  }
  return parts.join(', ');
}

export function describeScore(match: MatchDetail): string {
  const { call, texts } = getHintLineContent(match);
  const sides = SIDES.map((side) => `${strings.sides[side]} ${describeSide(match, side)}`);
  return [...sides, ...(call ? [call] : []), ...texts.map(({ text }) => text)].join('. ');
}

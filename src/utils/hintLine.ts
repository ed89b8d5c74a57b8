import { hintTexts, noticeTexts } from '../constants/sportStrings';
import { strings } from '../constants/strings';
import { type ScoreState, getOpponent, hasStarPoint } from '../scoring';
import type { MatchDetail } from '../services/match/matchDetail';

export interface HintText {
  readonly kind: 'prompt' | 'notice' | 'hint';
  readonly text: string;
}

export interface HintLineContent {
  /** Pickleball's server score, receiver score and server number. */
  readonly call: string | null;
  readonly texts: readonly HintText[];
}

function formatCall({ points, server, serverNumber }: ScoreState): string | null {
  return serverNumber && `${points[server]}-${points[getOpponent(server)]}-${serverNumber}`;
}

function formatHint({ ruleVersion, score: { hint, deuceCount } }: MatchDetail): string | null {
  if (!hint) return null;
  // Counting the deuces lets padel players see the Star Point coming.
  const isCounted =
    hasStarPoint(ruleVersion) && deuceCount > 1 && (hint === 'deuce' || hint === 'advantage');
  return isCounted ? `${hintTexts[hint]} ${deuceCount}` : hintTexts[hint];
}

export function getHintLineContent(match: MatchDetail): HintLineContent {
  const { score, events } = match;
  const hint = formatHint(match);
  const texts: HintText[] = [];
  if (!events.some((event) => event.kind === 'point')) {
    texts.push({ kind: 'prompt', text: strings.scoreboard.firstRallyPrompt });
  }
  if (score.notice) texts.push({ kind: 'notice', text: noticeTexts[score.notice] });
  if (hint) texts.push({ kind: 'hint', text: hint });
  return { call: formatCall(score), texts };
}

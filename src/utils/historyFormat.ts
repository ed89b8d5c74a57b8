import { sportNames } from '../constants/sportStrings';
import { strings } from '../constants/strings';
import type { HistoryEntry } from '../services/match/history';
import { type DateContext, formatMatchDate, formatPeriod } from './dateFormat';
import { formatScore, getMatchResult } from './scoreFormat';

export interface HistorySection {
  readonly title: string;
  readonly data: HistoryEntry[];
}

/** Groups consecutive entries, so that a changed clock cannot reorder History. */
export function groupByPeriod(
  entries: readonly HistoryEntry[],
  context: DateContext,
): HistorySection[] {
  const sections: HistorySection[] = [];
  for (const entry of entries) {
    const title = formatPeriod(entry.startedAt, context);
    const lastSection = sections.at(-1);
    if (lastSection?.title === title) lastSection.data.push(entry);
    else sections.push({ title, data: [entry] });
  }
  return sections;
}

/** For example "Padel, Yesterday, 10:30. Lost 6-7, 4-6". */
export function describeEntry({ match, startedAt }: HistoryEntry, context: DateContext): string {
  const date = formatMatchDate(startedAt, context);
  if (!match) return `${strings.history.unreadableMatch}, ${date}`;
  const result = strings.results[getMatchResult(match)];
  return `${sportNames[match.sport]}, ${date}. ${result} ${formatScore(match)}`;
}

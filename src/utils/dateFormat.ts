import type { Day } from 'date-fns';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { intlFormat } from 'date-fns/intlFormat';
import { isSameWeek } from 'date-fns/isSameWeek';
import { isSameYear } from 'date-fns/isSameYear';
import { strings } from '../constants/strings';

/** The device's conventions and the present time, as a Unix time in milliseconds. */
export interface DateContext {
  readonly now: number;
  readonly locale: string;
  /** `undefined` leaves the choice to `locale`. */
  readonly hourCycle: 'h12' | 'h23' | undefined;
  readonly weekStartsOn: Day;
}

function isThisWeek(time: number, { now, weekStartsOn }: DateContext): boolean {
  return isSameWeek(time, now, { weekStartsOn });
}

function formatTime(time: number, { locale, hourCycle }: DateContext): string {
  return intlFormat(time, { hour: 'numeric', minute: '2-digit', hourCycle }, { locale });
}

/** For example "Today, 18:05", "Thu, 19:15" or "28 Dec 2026". */
export function formatMatchDate(time: number, context: DateContext): string {
  const { now, locale } = context;
  const dayCount = differenceInCalendarDays(now, time);
  if (dayCount === 0) return `${strings.time.today}, ${formatTime(time, context)}`;
  if (dayCount === 1) return `${strings.time.yesterday}, ${formatTime(time, context)}`;
  if (dayCount > 0 && isThisWeek(time, context)) {
    return `${intlFormat(time, { weekday: 'short' }, { locale })}, ${formatTime(time, context)}`;
  }
  const year = isSameYear(time, now) ? undefined : 'numeric';
  return intlFormat(time, { day: 'numeric', month: 'short', year }, { locale });
}

/** Returns "This week", or else the month and year. */
export function formatPeriod(time: number, context: DateContext): string {
  if (isThisWeek(time, context)) return strings.time.thisWeek;
  return intlFormat(time, { month: 'long', year: 'numeric' }, { locale: context.locale });
}

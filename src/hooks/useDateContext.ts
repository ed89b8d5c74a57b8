import type { Day } from 'date-fns';
import { millisecondsInMinute } from 'date-fns/constants';
import { Weekday, useCalendars, useLocales } from 'expo-localization';
import type { DateContext } from '../utils/dateFormat';
import { useNow } from './useNow';

export function useDateContext(): DateContext {
  const [{ languageTag }] = useLocales();
  const [{ uses24hourClock, firstWeekday }] = useCalendars();
  const hourCycle = uses24hourClock ? 'h23' : 'h12';
  return {
    now: useNow(millisecondsInMinute),
    locale: languageTag,
    hourCycle: uses24hourClock === null ? undefined : hourCycle,
    // expo-localization counts Sunday as 1, and date-fns as 0.
    weekStartsOn: ((firstWeekday ?? Weekday.MONDAY) - 1) as Day,
  };
}

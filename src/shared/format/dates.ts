// formatInTimeZone would import all of date-fns.
import { toZonedTime } from 'date-fns-tz/toZonedTime';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { sk } from 'date-fns/locale/sk';
import { parseISO } from 'date-fns/parseISO';
import { getLanguage } from '../../locales/i18n';

const TIME_ZONE = 'Europe/Bratislava';
const CALENDAR_DATE = /^\d{4}-\d{2}-\d{2}$/;
const LOCALES = { en: enUS, sk };
const PATTERNS = {
  en: { date: 'd MMM yyyy', short: 'd MMM', long: 'd MMMM', longWithYear: 'd MMMM yyyy', month: 'LLLL yyyy' },
  sk: { date: 'd. M. yyyy', short: 'd. M.', long: 'd. MMMM', longWithYear: 'd. MMMM yyyy', month: 'LLLL yyyy' },
};

/** Returns the YYYY-MM-DD date in Bratislava. Here and below, value is such a date or an ISO 8601 timestamp. */
export function getLocalDate(value: string): string {
  return CALENDAR_DATE.test(value) ? value : format(toZonedTime(value, TIME_ZONE), 'yyyy-MM-dd');
}

export function getToday(): string {
  return getLocalDate(new Date().toISOString());
}

/** Returns the number of calendar days from today to value, negative for the past. */
export function getDaysFromToday(value: string): number {
  return differenceInCalendarDays(parseISO(getLocalDate(value)), parseISO(getToday()));
}

function isInCurrentYear(value: string): boolean {
  return getLocalDate(value).slice(0, 4) === getToday().slice(0, 4);
}

function formatWithPattern(value: string, patternName: keyof typeof PATTERNS.en): string {
  const language = getLanguage();
  return format(parseISO(getLocalDate(value)), PATTERNS[language][patternName], { locale: LOCALES[language] });
}

/** "22 Jan 2027" or "22. 1. 2027". */
export function formatDate(value: string): string {
  return formatWithPattern(value, 'date');
}

/** "22 Jan" or "22. 1.", with the year unless it is the current one. */
export function formatShortDate(value: string): string {
  return formatWithPattern(value, isInCurrentYear(value) ? 'short' : 'date');
}

/** "8 January" or "8. januára", with the year unless it is the current one. */
export function formatLongDate(value: string): string {
  return formatWithPattern(value, isInCurrentYear(value) ? 'long' : 'longWithYear');
}

/** "January 2027" or "január 2027". */
export function formatMonth(value: string): string {
  return formatWithPattern(value, 'month');
}

/** "9:38", in Bratislava. */
export function formatTime(timestamp: string): string {
  return format(toZonedTime(timestamp, TIME_ZONE), 'H:mm');
}

export function formatDateTime(timestamp: string): string {
  return `${formatDate(timestamp)}, ${formatTime(timestamp)}`;
}

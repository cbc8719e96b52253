import { formatInTimeZone } from 'date-fns-tz';

export const LOCAL_TIME_ZONE = 'Europe/Bratislava';

export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

/** Returns the calendar date of `instant` in Bratislava, as YYYY-MM-DD. */
export function getLocalDate(instant: Date): string {
  return formatInTimeZone(instant, LOCAL_TIME_ZONE, 'yyyy-MM-dd');
}

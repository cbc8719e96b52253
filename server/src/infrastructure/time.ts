export const LOCAL_TIME_ZONE = 'Europe/Bratislava';

// The Swedish locale writes dates as YYYY-MM-DD. A reused formatter is many times faster than date-fns-tz.
const localDateFormat = new Intl.DateTimeFormat('sv-SE', { timeZone: LOCAL_TIME_ZONE });

export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

/** Returns the calendar date of `instant` in Bratislava, as YYYY-MM-DD. */
export function getLocalDate(instant: Date): string {
  return localDateFormat.format(instant);
}

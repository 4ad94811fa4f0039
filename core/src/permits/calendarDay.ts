// A calendar day is a YYYY-MM-DD string, so days compare correctly as text.
import moment from 'moment';

const DAY_FORMAT = 'YYYY-MM-DD';

/** Creating a formatter is slow, and consecutive calls almost always use the same time zone. */
let cachedFormatter: { timeZone: string; formatter: Intl.DateTimeFormat } | null = null;

function getDayFormatter(timeZone: string): Intl.DateTimeFormat {
  if (cachedFormatter?.timeZone !== timeZone) {
    const options = { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' } as const;
    cachedFormatter = { timeZone, formatter: new Intl.DateTimeFormat('en-US', options) };
  }
  return cachedFormatter.formatter;
}

export function isValidTimeZone(timeZone: string): boolean {
  try {
    getDayFormatter(timeZone);
    return true;
  } catch {
    return false;
  }
}

/** Throws a RangeError when `timeZone` is not an IANA name. */
export function getCalendarDay(timeMs: number, timeZone: string): string {
  // `formatToParts` is incomplete in Hermes on iOS, so the fixed en-US layout is parsed instead.
  const usDate = getDayFormatter(timeZone).format(timeMs);
  return moment.utc(usDate, 'MM/DD/YYYY').format(DAY_FORMAT);
}

export function addDays(day: string, dayCount: number): string {
  return moment.utc(day, DAY_FORMAT).add(dayCount, 'days').format(DAY_FORMAT);
}

/** Negative when `toDay` is before `fromDay`. */
export function countDaysBetween(fromDay: string, toDay: string): number {
  return moment.utc(toDay, DAY_FORMAT).diff(moment.utc(fromDay, DAY_FORMAT), 'days');
}

/** Returns text such as "8 Jan 2027", which is unambiguous in every region. */
export function formatCalendarDay(day: string): string {
  return moment.utc(day, DAY_FORMAT).format('D MMM YYYY');
}

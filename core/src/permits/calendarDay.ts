// A calendar day is a YYYY-MM-DD string, so days compare correctly as text.
import moment from 'moment';

const DAY_FORMAT = 'YYYY-MM-DD';
const US_DATE = /^\D*(\d{2})\D+(\d{2})\D+(\d{4})\D*$/;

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
  return usDate.replace(US_DATE, '$3-$1-$2');
}

/** `Date.parse` reads a date-only string as UTC, and is much faster than moment's format parser. */
function parseDay(day: string): moment.Moment {
  return moment.utc(Date.parse(day));
}

export function addDays(day: string, dayCount: number): string {
  return parseDay(day).add(dayCount, 'days').format(DAY_FORMAT);
}

/** Negative when `toDay` is before `fromDay`. */
export function countDaysBetween(fromDay: string, toDay: string): number {
  return parseDay(toDay).diff(parseDay(fromDay), 'days');
}

/** Returns text such as "8 Jan 2027", which is unambiguous in every region. */
export function formatCalendarDay(day: string): string {
  return parseDay(day).format('D MMM YYYY');
}

import { countDaysBetween, getDayKey, parseDayKey, toEpochMs } from '@larkway/domain/time';
import { createTranslator } from './translate.js';

const LOCALE_TAGS = { en: 'en-US', es: 'es-US' };
const BYTES_PER_KB = 1024;
const BYTES_PER_MB = 1024 * 1024;
const NO_BREAK_SPACE = '\u00a0';
const RELATIVE_DAY_KEYS = { '-1': 'time.yesterday', '0': 'time.today', '1': 'time.tomorrow' };

const DAY_STYLES = {
  short: { month: 'short', day: 'numeric' },
  medium: { year: 'numeric', month: 'short', day: 'numeric' },
  long: { year: 'numeric', month: 'long', day: 'numeric' },
  monthDay: { month: 'long', day: 'numeric' },
  weekdayMonthDay: { weekday: 'long', month: 'long', day: 'numeric' },
  weekdayMonthDayShort: { weekday: 'short', month: 'short', day: 'numeric' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  month: { month: 'long' },
  monthShort: { month: 'short' },
  monthYear: { year: 'numeric', month: 'long' },
};

export const capitalizeText = (text) => text.charAt(0).toUpperCase() + text.slice(1);

/** Adds zero-width spaces, so that a long address wraps between its parts and not inside one. */
export const formatEmail = (email) => email.replace(/@|\.(?=.{4})/g, '\u200b$&');

/** Every format names its zone, because Hermes's Date keeps the old zone after the device's changes. */
export function createFormatter(language, { timeZone, uses24HourClock }) {
  const { t } = createTranslator(language);
  const localeTag = LOCALE_TAGS[language];
  const clockOptions = { timeZone, hourCycle: uses24HourClock ? 'h23' : 'h12' };

  // Constructing an Intl format is slow, so each is built once, on first use.
  const formats = new Map();
  function getFormat(name, Format, options) {
    if (!formats.has(name)) formats.set(name, new Format(localeTag, options));
    return formats.get(name);
  }
  const formatInstant = (name, options, instant) =>
    getFormat(name, Intl.DateTimeFormat, options).format(toEpochMs(instant));

  const formatDayKey = (dayKey, style = 'medium') =>
    formatInstant(style, { ...DAY_STYLES[style], timeZone: 'UTC' }, parseDayKey(dayKey));

  const formatTime = (instant) =>
    formatInstant('time', { ...clockOptions, hour: 'numeric', minute: '2-digit' }, instant).replace(
      /\s/g,
      NO_BREAK_SPACE
    );

  const formatDate = (instant, style) => formatDayKey(getDayKey(instant, timeZone), style);

  /** Returns "today", "tomorrow", "yesterday", a weekday within six days, or else the date. */
  function formatRelativeDay(instant, now) {
    const dayKey = getDayKey(instant, timeZone);
    const today = getDayKey(now, timeZone);
    const dayCount = countDaysBetween(today, dayKey);
    if (dayCount in RELATIVE_DAY_KEYS) return t(RELATIVE_DAY_KEYS[dayCount]);
    if (Math.abs(dayCount) < 7) return formatDayKey(dayKey, 'weekday');
    return formatDayKey(dayKey, dayKey.slice(0, 4) === today.slice(0, 4) ? 'short' : 'medium');
  }

  function formatMoney(dollars) {
    const digitCount = Number.isInteger(dollars) ? 0 : 2;
    return getFormat(`money${digitCount}`, Intl.NumberFormat, {
      style: 'currency',
      currency: 'USD',
      minimumFractionDigits: digitCount,
      maximumFractionDigits: digitCount,
    }).format(dollars);
  }

  return {
    timeZone,
    formatDayKey,
    formatTime,
    formatRelativeDay,
    formatMoney,
    formatDate,
    formatDateTime: (instant, style) => `${formatDate(instant, style)}, ${formatTime(instant)}`,
    formatHour: (instant) => formatInstant('hour', { ...clockOptions, hour: 'numeric' }, instant),
    formatRelativeDayTime: (instant, now) =>
      `${formatRelativeDay(instant, now)}, ${formatTime(instant)}`,
    formatBytes: (byteCount) =>
      byteCount < BYTES_PER_MB
        ? `${Math.ceil(byteCount / BYTES_PER_KB)}${NO_BREAK_SPACE}KB`
        : `${(byteCount / BYTES_PER_MB).toFixed(1)}${NO_BREAK_SPACE}MB`,
  };
}
